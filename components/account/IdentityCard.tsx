import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { User } from '@/types/api';
import { formatPhone } from '@/utils/phone';

export function IdentityCard({ user: { displayName, email, phone } }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('account.details.title')}
      onPress={() => router.push('/personal-details')}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-3.5 p-4">
        <Avatar name={displayName ?? email} size={56} />
        <View className="flex-1">
          <AppText size="lg" weight="semibold" color={displayName ? 'text' : 'primaryText'} numberOfLines={2}>
            {displayName ?? t('account.addName')}
          </AppText>
          <AppText size="xs" color="textMuted" numberOfLines={2}>
            {email}
          </AppText>
          {phone !== null && (
            <AppText size="xs" color="textMuted">
              {formatPhone(phone)}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Card>
    </Pressable>
  );
}

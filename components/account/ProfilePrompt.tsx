import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useStore } from '@/contexts/RuntimeContext';
import { useAccount } from '@/hooks/useAccount';

/** Offers, in the Wallet, to add a name and a phone. */
export function ProfilePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const user = useAccount()?.user;
  const isDismissed$ = useStore().preferences$.isProfilePromptDismissed;
  const isDismissed = useValue(isDismissed$);
  if (!user || user.displayName !== null || user.erasureDueAt !== null || isDismissed) return null;

  return (
    <Card className="flex-row items-center pl-4 pr-1">
      <View className="flex-1">
        <ListRow
          icon="person-add-outline"
          title={t('account.prompt.title')}
          subtitle={t('account.prompt.message')}
          trailing={false}
          onPress={() => router.push('/personal-details')}
        />
      </View>
      <IconButton
        name="close"
        size={20}
        color="textMuted"
        label={t('account.prompt.dismiss')}
        onPress={() => isDismissed$.set(true)}
      />
    </Card>
  );
}

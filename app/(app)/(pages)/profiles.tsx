import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InvitationRows } from '@/components/profiles/InvitationRows';
import { listProfileRows } from '@/components/profiles/profileRows';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { useSwitchProfile } from '@/hooks/profiles/useSwitchProfile';
import { useAccount } from '@/hooks/useAccount';

export default function ProfilePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const switchProfile = useSwitchProfile();
  const firstName = account?.user.displayName?.split(' ')[0];

  return (
    <Screen>
      <View className="mt-4 gap-5 rounded-ticket bg-primary p-5">
        <Logo size={44} />
        <View className="gap-1">
          <AppText role="heading" size="xl" weight="bold" color="onPrimary" numberOfLines={2}>
            {firstName
              ? t('profiles.picker.greeting', { firstName })
              : t('profiles.picker.greetingWithoutName')}
          </AppText>
          <AppText size="sm" color="onPrimary">
            {t('profiles.picker.introduction')}
          </AppText>
        </View>
      </View>
      <View className="gap-3">
        {listProfileRows(t, account).map(({ profileId, ...rowProps }) => (
          <Card key={profileId} className="px-4 py-1">
            <ListRow {...rowProps} onPress={() => switchProfile(profileId)} />
          </Card>
        ))}
        <InvitationRows />
      </View>
      <Button
        variant="text"
        icon="add"
        isCompact
        label={t('businesses.create.title')}
        onPress={() => router.push('/create-business')}
      />
      {account && <FooterNote>{t('profiles.picker.signedInAs', account.user)}</FooterNote>}
    </Screen>
  );
}

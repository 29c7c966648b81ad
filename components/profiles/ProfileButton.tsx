import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { useAccount } from '@/hooks/useAccount';

/** The avatar in the Wallet's header, which opens the profile switcher. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const user = useAccount()?.user;
  return (
    <Pressable
      role="button"
      aria-label={t('common.tabs.account')}
      onPress={() => router.push('/profiles')}
      className="active:opacity-70"
    >
      <Avatar name={user?.displayName ?? user?.email ?? ''} />
    </Pressable>
  );
}

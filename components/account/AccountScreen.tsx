import Constants from 'expo-constants';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterNote } from '@/components/ui/FooterNote';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { DeletionNotice } from './DeletionNotice';
import { IdentityCard } from './IdentityCard';
import { PreferencesSection } from './PreferencesSection';
import { PrivacySection } from './PrivacySection';
import { ProfilesSection } from './ProfilesSection';
import { SignOutSection } from './SignOutSection';

/** Account in either profile. `children` are the sections of the active profile. */
export function AccountScreen({
  header,
  children,
}: PropsWithChildren<{ header: ReactNode }>): ReactElement | null {
  const { t } = useTranslation();
  const user = useAccount()?.user;
  if (!user) return null;

  return (
    <Screen header={header}>
      <DeletionNotice />
      <IdentityCard user={user} />
      {children}
      <ProfilesSection />
      <PreferencesSection user={user} />
      <PrivacySection user={user} />
      <SignOutSection />
      <FooterNote>{t('account.version', { version: Constants.expoConfig?.version })}</FooterNote>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarButton } from './AvatarButton';
import { ProfileSwitcher } from './ProfileSwitcher';

/** The avatar in the Wallet's header, which opens the profile switcher. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <AvatarButton label={t('profiles.switchProfile')} onPress={() => setIsSwitcherOpen(true)} />
      {isSwitcherOpen && <ProfileSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}

import { useValue } from '@legendapp/state/react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listProfileRows } from '@/components/profiles/profileRows';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useStore } from '@/contexts/RuntimeContext';

export function ProfilesSection(): ReactElement {
  const { t } = useTranslation();
  const { account, profileId } = useValue(useStore().session$);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const profileRows = listProfileRows(t, account);
  const profileName = profileRows.find((row) => row.profileId === profileId)?.title;

  return (
    <Section title={t('account.profiles')}>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('profiles.switchProfile')}
          subtitle={
            profileRows.length > 1 ? t('account.activeProfile', { profileName }) : t('account.onlyProfile')
          }
          onPress={() => setIsSwitcherOpen(true)}
        />
      </RowGroup>
      {isSwitcherOpen && <ProfileSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </Section>
  );
}

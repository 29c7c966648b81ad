import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useStore } from '@/contexts/RuntimeContext';
import { useLeaveTeam } from '@/hooks/profiles/useOwnMembership';
import { useSwitchProfile } from '@/hooks/profiles/useSwitchProfile';
import { findActiveMembership } from '@/store/session';
import { InvitationRows } from './InvitationRows';
import { listProfileRows } from './profileRows';

export function ProfileSwitcher({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const session = useValue(store.session$);
  const membership = findActiveMembership(session);
  const switchProfile = useSwitchProfile();
  const leaving = useLeaveTeam();

  useEffect(() => {
    void store.refreshAccount();
  }, [store]);

  return (
    <Sheet title={t('profiles.switchProfile')} onClose={onClose}>
      <OptionGroup label={t('profiles.switchProfile')}>
        {listProfileRows(t, session.account).map(({ profileId, ...rowProps }) => (
          <OptionRow
            key={profileId}
            {...rowProps}
            isSelected={profileId === session.profileId}
            onSelect={() => {
              onClose();
              if (profileId !== session.profileId) switchProfile(profileId);
            }}
          />
        ))}
      </OptionGroup>
      <InvitationRows onOpen={onClose} />
      <Button
        variant="secondary"
        icon="add"
        isCompact
        label={t('businesses.create.title')}
        onPress={() => {
          onClose();
          router.push('/create-business');
        }}
      />
      <Banner tone="danger" message={leaving.errorMessage} />
      {membership?.role === 'representative' && (
        <Button
          variant="danger"
          icon="exit-outline"
          isCompact
          label={t('profiles.leave.action')}
          isLoading={leaving.isSubmitting}
          onPress={() => leaving.submit(membership)}
        />
      )}
    </Sheet>
  );
}

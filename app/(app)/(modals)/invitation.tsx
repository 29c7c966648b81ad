import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationForm } from '@/components/profiles/InvitationForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { listInvitations } from '@/store/session';
import { navigateBack } from '@/utils/navigation';

export default function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const invitation = listInvitations(useAccount()).find((membership) => membership.id === id);
  if (invitation) return <InvitationForm invitation={invitation} />;

  return (
    <Screen header={<Header navigation="close" title={t('profiles.invitation.title')} />}>
      <EmptyState
        icon="mail-open-outline"
        title={t('profiles.invitation.unavailable')}
        message={t('profiles.invitation.unavailableHint')}
        action={{ label: t('common.done'), onPress: navigateBack }}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { listInvitations } from '@/store/session';

/** The user's pending invitations. `onOpen` is called before one of them opens. */
export function InvitationRows({ onOpen }: { onOpen?(): void }): ReactElement | null {
  const { t } = useTranslation();
  const invitations = listInvitations(useAccount());
  if (invitations.length === 0) return null;
  return (
    <RowGroup>
      {invitations.map(({ id, businessName }) => (
        <ListRow
          key={id}
          icon="mail-unread-outline"
          tone="success"
          title={businessName}
          subtitle={t('profiles.invitation.rowHint')}
          onPress={() => {
            onOpen?.();
            router.push({ pathname: '/invitation', params: { id } });
          }}
        />
      ))}
    </RowGroup>
  );
}

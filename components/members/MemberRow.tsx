import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import type { TeamMember } from '@/types/api';
import { listGrantedPermissions } from './permissions';

export function MemberRow({ member, onPress }: { member: TeamMember; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const name = member.displayName ?? member.email;

  function describeAccess(): string {
    if (member.role === 'owner') return t('members.ownerAccess');
    if (member.status === 'revoked') return t('members.noAccess');
    const labels = listGrantedPermissions(member.permissions).map(({ permission }) =>
      t(`members.permissions.${permission}.label`),
    );
    return labels.join(' · ') || t('members.dashboardOnly');
  }

  return (
    <ListRow
      title={name}
      subtitle={describeAccess()}
      leading={member.status === 'active' ? <Avatar name={name} size={36} /> : undefined}
      icon={member.status === 'invited' ? 'mail-outline' : 'person-remove-outline'}
      tone={member.status === 'invited' ? 'primary' : 'neutral'}
      onPress={onPress}
    />
  );
}

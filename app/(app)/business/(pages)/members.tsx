import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '@/components/members/MemberRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useTeam } from '@/hooks/members/useTeam';
import type { TeamMember } from '@/types/api';

const STATUSES = ['active', 'invited', 'revoked'] as const;

function MemberSection({
  team,
  status,
}: {
  team: TeamMember[];
  status: TeamMember['status'];
}): ReactElement | null {
  const { t } = useTranslation();
  const members = team.filter((member) => member.status === status).reverse();
  if (members.length === 0) return null;
  return (
    <Section title={t(`members.sections.${status}`)}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={
              member.role === 'owner'
                ? undefined
                : () => router.push({ pathname: '/business/member-editor', params: { id: member.id } })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const teamQuery = useTeam();
  return (
    <Screen
      header={<Header title={t('members.title')} />}
      onRefresh={teamQuery.refresh}
      footer={
        <Button
          icon="person-add-outline"
          label={t('members.invite.title')}
          onPress={() => router.push('/business/member-editor')}
        />
      }
    >
      <QueryContent query={teamQuery} skeleton={<SkeletonRows rowCount={4} />}>
        {(team) => (
          <>
            {STATUSES.map((status) => (
              <MemberSection key={status} team={team} status={status} />
            ))}
            {team.length === 1 && (
              <EmptyState icon="people-outline" title={t('members.empty')} message={t('members.emptyHint')} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

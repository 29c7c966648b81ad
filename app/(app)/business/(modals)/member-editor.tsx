import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberForm } from '@/components/members/MemberForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useTeam } from '@/hooks/members/useTeam';
import { navigateBack } from '@/utils/navigation';

export default function MemberEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const team = useTeam();
  const member = team.data?.find((teamMember) => teamMember.id === id && teamMember.role !== 'owner');
  if (id === undefined || member) return <MemberForm member={member} />;

  return (
    <Screen header={<Header navigation="close" title={t('members.member')} />}>
      <QueryContent query={team} skeleton={<SkeletonRows />}>
        {() => (
          <EmptyState
            icon="person-outline"
            title={t('errors.codes.not_found')}
            action={{ label: t('common.done'), onPress: navigateBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

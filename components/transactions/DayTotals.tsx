import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TotalCard } from '@/components/ui/TotalCard';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { DaySummary, MemberSummary } from '@/types/api';
import { getActorName } from './transactionTexts';

const OTHER_SUBTOTALS = ['reversals', 'issues', 'cancellations'] as const;

function MemberTotals({ member, onPress }: { member: MemberSummary; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const subtotalNames = OTHER_SUBTOTALS.filter((name) => member[name].count > 0);
  return (
    <Pressable
      role="button"
      disabled={member.actorUserId === null}
      onPress={onPress}
      className="active:opacity-60"
    >
      <ListRow
        leading={
          member.actorName ? (
            <Avatar name={member.actorName} size={36} />
          ) : (
            <IconTile name="sync" tone="neutral" />
          )
        }
        title={getActorName(t, member)}
        subtitle={t('dashboard.uses', { count: member.redemptions.count })}
        value={formatMoney(member.redemptions.totalCents)}
      />
      {subtotalNames.length > 0 && (
        <View className="-mt-1 gap-1 pb-3 pl-12">
          {subtotalNames.map((name) => (
            <View key={name} className="flex-row gap-2">
              <AppText size="xs" color="textMuted" className="flex-1">
                {`${t(`transactions.day.${name}`)} (${member[name].count})`}
              </AppText>
              <AppText size="xs" weight="medium" color="textMuted">
                {formatMoney(member[name].totalCents)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Pressable>
  );
}

interface DayTotalsProps {
  summary: DaySummary;
  onSelectMember(member: MemberSummary): void;
}

/** The validated total, and for the owner each member's share of the day. */
export function DayTotals({ summary: { members }, onSelectMember }: DayTotalsProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useHasPermission('owner');
  const sumRedemptions = (field: 'count' | 'totalCents'): number =>
    members.reduce((sum, member) => sum + member.redemptions[field], 0);

  return (
    <>
      <TotalCard
        label={t(isOwner ? 'transactions.day.total' : 'transactions.day.ownTotal')}
        cents={sumRedemptions('totalCents')}
        caption={t('dashboard.uses', { count: sumRedemptions('count') })}
      />
      {isOwner && members.length > 0 && (
        <Section title={t('transactions.day.byMember')}>
          <RowGroup>
            {members.map((member) => (
              <MemberTotals key={member.actorUserId} member={member} onPress={() => onSelectMember(member)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

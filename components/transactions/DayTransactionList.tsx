import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useTransactions, type TransactionFilter } from '@/hooks/transactions/useTransactions';
import { useFormatters } from '@/hooks/useFormatters';
import type { Query } from '@/hooks/useQuery';
import type { BusinessTransaction, DaySummary, MemberSummary } from '@/types/api';
import { DayTotals } from './DayTotals';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';
import { getActorName, getBusinessKindLabel, getCustomerName } from './transactionTexts';

const TYPES = ['redeem', 'reversal', 'issue', 'cancel'] as const;

interface DayTransactionListProps {
  summary: DaySummary;
  summaryQuery: Query<DaySummary>;
}

/** A day's totals above its transactions, which the owner can limit to one member and one type. */
export function DayTransactionList({ summary, summaryQuery }: DayTransactionListProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOwner = useHasPermission('owner');
  const canOpenVouchers = useHasPermission('issue');
  const [type, setType] = useState<TransactionFilter['type']>();
  const [member, setMember] = useState<MemberSummary>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { localDate } = summary;
  const list = useTransactions({
    from: localDate,
    to: localDate,
    type,
    actorUserId: member?.actorUserId ?? undefined,
  });
  const selectedTransaction = list.data?.items.find(({ id }) => id === selectedId);
  const hasFilters = isOwner && summary.members.length > 0;

  async function refreshAll(): Promise<void> {
    await Promise.all([list.refresh(), summaryQuery.refresh()]);
  }

  function openVoucher({ voucherId }: BusinessTransaction): void {
    setSelectedId(null);
    router.push(`/business/vouchers/${voucherId}`);
  }

  function describeTransaction(transaction: BusinessTransaction): string {
    const parts = [formatTime(transaction.createdAt), getBusinessKindLabel(t, transaction)];
    return (isOwner ? [...parts, getActorName(t, transaction)] : parts).join(' · ');
  }

  const filters = hasFilters && (
    <Section
      title={
        member
          ? t('transactions.day.listOfMember', { name: getActorName(t, member) })
          : t('transactions.day.list')
      }
      action={member && { label: t('common.seeAll'), onPress: () => setMember(undefined) }}
    >
      <FilterChips
        options={[
          { value: undefined, label: t('common.all') },
          ...TYPES.map((value) => ({ value, label: t(`transactions.day.filters.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
    </Section>
  );
  const emptyKey = isOwner ? 'empty' : 'ownEmpty';

  return (
    <>
      <PagedList
        query={{
          ...list,
          error: list.error ?? summaryQuery.error,
          updatedAt: summaryQuery.updatedAt,
          refresh: refreshAll,
        }}
        header={
          <>
            <DayTotals summary={summary} onSelectMember={setMember} />
            {filters}
          </>
        }
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            title={getCustomerName(t, transaction.customer)}
            subtitle={describeTransaction(transaction)}
            onPress={() => setSelectedId(transaction.id)}
          />
        )}
        emptyState={
          hasFilters ? (
            <EmptyState icon="funnel-outline" title={t('transactions.day.noMatch')} />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t(`transactions.day.${emptyKey}`)}
              message={t(`transactions.day.${emptyKey}Hint`)}
            />
          )
        }
      />
      {selectedTransaction && (
        <TransactionSheet
          transaction={selectedTransaction}
          onOpenVoucher={canOpenVouchers ? () => openVoucher(selectedTransaction) : undefined}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

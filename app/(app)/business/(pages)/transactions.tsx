import { isValid } from 'date-fns/isValid';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayStepper } from '@/components/transactions/DayStepper';
import { DayTransactionList } from '@/components/transactions/DayTransactionList';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { ListScreen } from '@/components/ui/Screen';
import { SkeletonRows, SkeletonTotal } from '@/components/ui/Skeleton';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import { parseLocalDate } from '@/utils/dates';

function DaySkeleton(): ReactElement {
  return (
    <>
      <SkeletonTotal />
      <SkeletonRows />
    </>
  );
}

/** Shows `?date=`, or else today. A representative sees only today. */
export default function TransactionsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOwner = useHasPermission('owner');
  const params = useLocalSearchParams<{ date?: string }>();
  const date = isOwner && params.date && isValid(parseLocalDate(params.date)) ? params.date : undefined;
  const summary = useQuery({
    key: `day-summary:${date ?? 'today'}`,
    fetch: (api) => api.GET('/business/transactions/summary', { params: { query: { date } } }).then(getData),
  });
  const localDate = date ?? summary.data?.localDate;

  const header = (
    <>
      <Header title={t(isOwner ? 'transactions.day.title' : 'transactions.day.ownTitle')} />
      {isOwner && localDate !== undefined && (
        <View className="px-5 pb-2.5">
          <DayStepper
            localDate={localDate}
            isToday={summary.data?.isToday}
            onChange={(nextDate) => router.setParams({ date: nextDate })}
          />
        </View>
      )}
    </>
  );

  return (
    <ListScreen header={header}>
      {summary.data ? (
        <DayTransactionList key={localDate} summary={summary.data} summaryQuery={summary} />
      ) : (
        <View className="flex-1 overflow-hidden px-5 pt-1">
          <QueryPlaceholder query={summary} skeleton={<DaySkeleton />} />
        </View>
      )}
    </ListScreen>
  );
}

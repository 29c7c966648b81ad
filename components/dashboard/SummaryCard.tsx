import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Dashboard } from '@/types/api';
import { ValidatedTotal } from './ValidatedTotal';
import { WeekChart } from './WeekChart';

/** Today's total above the week's chart. Tapping a bar shows that day's total instead. */
export function SummaryCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOwner = useHasPermission('owner');
  const canValidate = useHasPermission('validate');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  // Whoever comes back from a debit expects today's total.
  useFocusEffect(useCallback(() => () => setSelectedDate(null), []));

  const day = dashboard.dailyTotals.find(({ localDate }) => localDate === selectedDate) ?? dashboard.today;
  const isToday = day.localDate === dashboard.today.localDate;
  const openDay = (): void =>
    router.push({ pathname: '/business/transactions', params: isToday ? {} : { date: day.localDate } });

  return (
    <View className="gap-1 rounded-ticket bg-surface-inverse p-5 pb-4">
      <ValidatedTotal
        label={
          isToday
            ? t('dashboard.validatedToday')
            : t('dashboard.validatedOn', { date: formatDate(day.localDate) })
        }
        totalCents={day.totalCents}
        redemptionCount={day.redemptionCount}
        onPress={isOwner || (canValidate && isToday) ? openDay : undefined}
      />
      <WeekChart
        dailyTotals={dashboard.dailyTotals}
        selectedDate={day.localDate}
        onSelect={setSelectedDate}
      />
    </View>
  );
}

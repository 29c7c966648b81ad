import { useState } from 'react';
import { getPresetPeriod, type Period, type PeriodChoice } from '@/components/reports/periods';
import { useQuery, type Query } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { Report } from '@/types/api';
import { convertToLocalDate } from '@/utils/dates';

interface Selection {
  choice: PeriodChoice;
  /** Undefined for this month, which the server determines. */
  period?: Period;
  /** The business's date in the last report seen; the phone's until there is one. */
  today: string;
}

export interface ReportState extends Selection {
  query: Query<Report>;
  selectChoice(choice: PeriodChoice): void;
  selectPeriod(period: Period): void;
}

export function useReport(): ReportState {
  const [selection, setSelection] = useState<Selection>(() => ({
    choice: 'thisMonth',
    today: convertToLocalDate(new Date()),
  }));
  const { period } = selection;
  const query = useQuery({
    key: `report:${period?.from}:${period?.to}`,
    fetch: (api) => api.GET('/business/report', { params: { query: period } }).then(getData),
  });
  const today = query.data?.today ?? selection.today;

  function getPeriod(choice: PeriodChoice): Period | undefined {
    if (choice === 'custom') return period ?? getPresetPeriod('thisMonth', today);
    return choice === 'thisMonth' ? undefined : getPresetPeriod(choice, today);
  }

  return {
    ...selection,
    query,
    selectChoice: (choice) => setSelection({ choice, period: getPeriod(choice), today }),
    selectPeriod: (customPeriod) => setSelection({ choice: 'custom', period: customPeriod, today }),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { FilterChips } from '@/components/ui/FilterChips';
import type { ReportState } from '@/hooks/reports/useReport';
import { PERIOD_CHOICES } from './periods';

/** Picking one end past the other moves the other along, so the period is always valid. */
export function PeriodPicker({
  choice,
  period,
  selectChoice,
  selectPeriod,
}: Omit<ReportState, 'query'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FilterChips
        options={PERIOD_CHOICES.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'custom' && period && (
        <>
          <DateField
            label={t('reports.from')}
            value={period.from}
            onChange={(from) => selectPeriod({ from, to: from > period.to ? from : period.to })}
          />
          <DateField
            label={t('reports.to')}
            value={period.to}
            onChange={(to) => selectPeriod({ from: to < period.from ? to : period.from, to })}
          />
        </>
      )}
    </>
  );
}

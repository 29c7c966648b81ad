import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import type { Report, ReportInterval } from '@/types/api';
import { formatPeriod } from './periods';

const SERIES = {
  issuedCents: { barClass: 'bg-primary' },
  validatedCents: { barClass: 'bg-success' },
};

/** One series on a scale of its own: a bulk issue would flatten the debits on a common one. */
function SeriesChart({ report, field }: { report: Report; field: keyof typeof SERIES }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const { intervals } = report;
  const peakCents = Math.max(...intervals.map((interval) => interval[field]));
  const totalCents = intervals.reduce((sumCents, interval) => sumCents + interval[field], 0);
  const peakText = t(`reports.chart.peak.${report.intervalUnit}`, { amount: formatMoney(peakCents) });
  const title = t(`reports.chart.${field}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${formatMoney(totalCents)}. ${peakText}`}
      className="py-4"
    >
      <View className="flex-row items-center gap-2">
        <View className={`size-2.5 rounded-full ${SERIES[field].barClass}`} />
        <AppText size="sm" weight="semibold" className="flex-1">
          {title}
        </AppText>
        <AppText size="sm" weight="semibold">
          {formatMoney(totalCents)}
        </AppText>
      </View>
      <AppText size="xs" color="textMuted">
        {peakText}
      </AppText>
      <View className="mb-1.5 mt-3 h-20 flex-row items-end justify-between gap-[3px]">
        {intervals.map((interval) => (
          <View
            key={interval.from}
            className={`min-h-[3px] max-w-14 flex-1 rounded ${interval[field] > 0 ? SERIES[field].barClass : 'bg-divider'}`}
            style={{ height: `${(100 * interval[field]) / Math.max(peakCents, 1)}%` }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {[...new Set([report.from, report.to])].map((localDate) => (
          <AppText key={localDate} size="xs" color="textMuted">
            {formatDate(localDate)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function IntervalRow({ interval }: { interval: ReportInterval }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const subtitle = t('reports.chart.intervalTotals', {
    issued: formatters.formatMoney(interval.issuedCents),
    validated: formatters.formatMoney(interval.validatedCents),
  });
  return <ListRow title={formatPeriod(formatters, interval)} subtitle={subtitle} />;
}

/** Issued and validated amounts over the period, as bars or as the same figures in text. */
export function ActivityChart({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const [isTableShown, setIsTableShown] = useState(false);
  const activeIntervals = report.intervals.filter(
    ({ issuedCents, validatedCents }) => issuedCents + validatedCents > 0,
  );
  if (activeIntervals.length === 0) return null;

  const action = {
    label: t(isTableShown ? 'reports.chart.showChart' : 'reports.chart.showTable'),
    onPress: () => setIsTableShown(!isTableShown),
  };
  return (
    <Section title={t(`reports.chart.title.${report.intervalUnit}`)} action={action}>
      {isTableShown ? (
        <RowGroup>
          {activeIntervals.map((interval) => (
            <IntervalRow key={interval.from} interval={interval} />
          ))}
        </RowGroup>
      ) : (
        <RowGroup>
          <SeriesChart report={report} field="issuedCents" />
          <SeriesChart report={report} field="validatedCents" />
        </RowGroup>
      )}
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TotalCard } from '@/components/ui/TotalCard';
import { useFormatters } from '@/hooks/useFormatters';
import type { Report, UpcomingExpiry } from '@/types/api';
import { ActivityChart } from './ActivityChart';
import { CampaignStatements } from './CampaignStatements';
import { ExportSection } from './ExportSection';
import { formatPeriod } from './periods';
import { StatementCard } from './StatementCard';

function UpcomingExpirySection({ balanceCents, voucherCount, lastDate }: UpcomingExpiry): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  return (
    <Section title={t('reports.upcomingExpiry.title')}>
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          tone={voucherCount > 0 ? 'primary' : 'neutral'}
          title={formatMoney(balanceCents)}
          subtitle={t('reports.upcomingExpiry.vouchers', { count: voucherCount, date: formatDate(lastDate) })}
        />
      </RowGroup>
    </Section>
  );
}

export function ReportContent({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { total, campaigns, to, today } = report;

  return (
    <>
      <TotalCard
        label={t('reports.outstanding')}
        cents={total.closingBalanceCents}
        caption={to < today ? t('reports.atEndOf', { date: formatters.formatDate(to) }) : t('reports.now')}
      />
      {campaigns.length === 0 ? (
        <Card>
          <EmptyState
            icon="bar-chart-outline"
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
          />
        </Card>
      ) : (
        <>
          <Section title={formatPeriod(formatters, report)}>
            <StatementCard statement={total} />
          </Section>
          <ActivityChart report={report} />
          <CampaignStatements statements={campaigns} />
        </>
      )}
      <UpcomingExpirySection {...report.upcomingExpiry} />
      <ExportSection period={report} />
    </>
  );
}

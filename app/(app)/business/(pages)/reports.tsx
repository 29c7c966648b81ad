import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '@/components/reports/PeriodPicker';
import { ReportContent } from '@/components/reports/ReportContent';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows, SkeletonTotal } from '@/components/ui/Skeleton';
import { useReport } from '@/hooks/reports/useReport';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, ...periodState } = useReport();
  const skeleton = (
    <>
      <SkeletonTotal />
      <SkeletonRows rowCount={6} />
    </>
  );

  return (
    <Screen header={<Header title={t('reports.title')} />} onRefresh={query.refresh}>
      <PeriodPicker {...periodState} />
      <QueryContent query={query} skeleton={skeleton}>
        {(report) => <ReportContent report={report} />}
      </QueryContent>
    </Screen>
  );
}

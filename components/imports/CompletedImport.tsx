import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Header } from '@/components/ui/Header';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import type { ReviewedList } from '@/hooks/imports/useBulkIssue';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportResult } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

export function CompletedImport({
  list: { campaign },
  result,
}: {
  list: ReviewedList;
  result: ImportResult;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Screen
      header={<Header navigation="close" />}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <ResultSummary
        outcome="success"
        title={t('imports.issued.title', { count: result.rowCount })}
        message={t('imports.issued.message')}
      />
      <RowGroup>
        <DetailRow label={t('imports.campaign')} value={campaign.name} />
        <DetailRow label={t('imports.issued.total')} value={formatMoney(result.totalCents)} />
      </RowGroup>
      {result.deferredMailCount > 0 && (
        <Banner
          icon="mail-outline"
          message={t('imports.deferredMails', { count: result.deferredMailCount })}
        />
      )}
    </Screen>
  );
}

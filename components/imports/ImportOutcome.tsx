import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Header } from '@/components/ui/Header';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import type { ReviewedList } from '@/hooks/imports/useBulkIssue';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ImportResult } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

interface PendingImportProps {
  list: ReviewedList;
  isSubmitting: boolean;
  onRetry(): void;
}

/** While the list is being issued, and after an attempt whose outcome is unknown. */
export function PendingImport({
  list: { preview },
  isSubmitting,
  onRetry,
}: PendingImportProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const state = isSubmitting ? 'issuing' : 'unknown';
  return (
    <Screen
      header={<Header navigation="close" />}
      footer={
        <>
          <SubmitStatus errorMessage={undefined} />
          <Button
            label={t(isSubmitting ? 'imports.issuing.action' : 'common.retry')}
            isLoading={isSubmitting}
            isDisabled={!isOnline}
            onPress={onRetry}
          />
        </>
      }
    >
      <ResultSummary
        outcome="pending"
        icon={isSubmitting ? 'paper-plane-outline' : 'help'}
        title={t(`imports.${state}.title`, { count: preview.rowCount })}
        message={t(`imports.${state}.message`)}
      />
      <RowGroup>
        <DetailRow
          label={t('imports.recipients')}
          value={t('imports.recipientCount', { count: preview.rowCount })}
        />
        <DetailRow label={t('imports.total')} value={formatMoney(preview.totalCents)} />
      </RowGroup>
    </Screen>
  );
}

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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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

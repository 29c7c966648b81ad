import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CompletedImport } from '@/components/imports/CompletedImport';
import { ImportReview } from '@/components/imports/ImportReview';
import { PendingImport } from '@/components/imports/PendingImport';
import { ProblemList } from '@/components/imports/ProblemList';
import { RecipientListForm, type RecipientListValues } from '@/components/imports/RecipientListForm';
import { useBulkIssue } from '@/hooks/imports/useBulkIssue';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { isOutcomeUnknown } from '@/services/api/errors';

export default function BulkIssueScreen(): ReactElement {
  const { t } = useTranslation();
  const { campaignId = null } = useLocalSearchParams<{ campaignId?: string }>();
  const form = useForm<RecipientListValues>({
    defaultValues: { campaignId, source: 'file', file: null, text: '' },
  });
  const hasList = useWatch({
    control: form.control,
    compute: ({ file, text }) => file !== null || text !== '',
  });
  const { reviewedList, result, review, issue, closeReview } = useBulkIssue();
  const isPending = issue.isSubmitting || (issue.error !== undefined && isOutcomeUnknown(issue.error));

  useDiscardGuard(
    hasList && !result,
    isPending ? t('imports.leavePending', { returnObjects: true }) : undefined,
  );

  if (!reviewedList) return <RecipientListForm form={form} review={review} />;
  if (result) return <CompletedImport list={reviewedList} result={result} />;

  const { errors } = reviewedList.preview;
  if (errors.length > 0) return <ProblemList problems={errors} onBack={closeReview} />;

  const issueList = (): Promise<void> => issue.submit(reviewedList);
  return isPending ? (
    <PendingImport list={reviewedList} isSubmitting={issue.isSubmitting} onRetry={issueList} />
  ) : (
    <ImportReview
      list={reviewedList}
      errorMessage={issue.errorMessage}
      onIssue={issueList}
      onBack={closeReview}
    />
  );
}

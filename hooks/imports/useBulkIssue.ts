import { useState } from 'react';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { ImportPreview, ImportResult, IssuableCampaign } from '@/types/api';

export interface RecipientList {
  campaign: IssuableCampaign;
  /** Pasted text, or a file's bytes, which the server decodes. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface ReviewedList extends RecipientList {
  preview: ImportPreview;
}

interface BulkIssue {
  reviewedList: ReviewedList | null;
  result: ImportResult | null;
  review: Submission<RecipientList>;
  issue: Submission<ReviewedList>;
  closeReview(): void;
}

/** Sends `content` as it is, in place of the client's JSON. */
function createCsvBody({ content }: RecipientList) {
  return { body: '', bodySerializer: () => content, headers: { 'Content-Type': 'text/csv' } };
}

export function useBulkIssue(): BulkIssue {
  const [reviewedList, setReviewedList] = useState<ReviewedList | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  const review = useSubmit(async ({ api }, list: RecipientList) => {
    const params = { path: { id: list.campaign.id }, query: { dryRun: 'true' } };
    const preview = await api
      .POST('/campaigns/{id}/imports', { params, ...createCsvBody(list) })
      .then(getData);
    // The route's type also covers the answer without `dryRun`.
    setReviewedList({ ...list, preview: preview as ImportPreview });
  });

  const issue = useSubmit(
    async ({ api, idempotencyKey }, list: ReviewedList) => {
      const params = {
        path: { id: list.campaign.id },
        query: { expectedTotalCents: list.preview.totalCents },
        header: { 'idempotency-key': idempotencyKey },
      };
      setResult(await api.POST('/campaigns/{id}/imports', { params, ...createCsvBody(list) }).then(getData));
    },
    {
      onError(error) {
        // The preview is out of date: the campaign's value has changed, or an earlier list was issued.
        if (reviewedList && hasErrorCode(error, 'invalid_state', 'idempotency_key_reused')) {
          void review.submit(reviewedList);
        }
      },
    },
  );

  return {
    reviewedList,
    result,
    review,
    issue,
    closeReview() {
      issue.clearError();
      setReviewedList(null);
    },
  };
}

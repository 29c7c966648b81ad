import { getData } from '@/services/api/client';
import { ApiError, hasErrorCode, isOutcomeUnknown } from '@/services/api/errors';
import type { RedemptionRequestInput } from '@/types/api';
import { useIsOnline } from '../useIsOnline';
import { useSubmit, type Submission } from '../useSubmit';
import type { Step } from './steps';
import { usePendingDebit } from './usePendingDebit';

/** The token stays valid after these, so the cashier corrects the amount without a new scan. */
function isCorrectable(error: unknown): boolean {
  return hasErrorCode(
    error,
    'amount_exceeds_balance',
    'amount_exceeds_max_per_use',
    'amount_exceeds_bill',
    'bill_required',
    'bill_below_min_spend',
  );
}

/** Sends one debit. `previousKey` is the idempotency key of an attempt that is being repeated. */
export function useDebit(
  onStepChange: (step: Step) => void,
  previousKey?: string,
): Submission<RedemptionRequestInput> {
  const isOnline = useIsOnline();
  const { savePendingDebit, removePendingDebit } = usePendingDebit();

  return useSubmit(async ({ api, idempotencyKey }, request: RedemptionRequestInput) => {
    // Not sent at all, so that its outcome is not in doubt.
    if (!isOnline) throw new ApiError('offline');

    const debit = { idempotencyKey: previousKey ?? idempotencyKey, request, sentAt: Date.now() };
    savePendingDebit(debit);
    try {
      const params = { header: { 'idempotency-key': debit.idempotencyKey } };
      onStepChange({
        name: 'receipt',
        receipt: await api.POST('/redeem', { params, body: request }).then(getData),
      });
    } catch (error) {
      if (isOutcomeUnknown(error)) return onStepChange({ name: 'unknown', debit });
      removePendingDebit();
      if (isCorrectable(error) && previousKey === undefined) throw error;
      onStepChange({ name: 'refusal', error });
    }
  });
}

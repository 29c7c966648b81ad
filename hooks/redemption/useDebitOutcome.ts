import { getData, REQUEST_TIMEOUT_MS } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';
import type { PendingDebit } from '@/store/pendingDebit';
import type { Receipt } from '@/types/api';
import { useQuery } from '../useQuery';

const POLL_INTERVAL_MS = 2000;
/** Until then the server may still be working on the debit, so a 404 proves nothing. */
const SETTLE_TIME_MS = REQUEST_TIMEOUT_MS + 5000;

type DebitOutcome = { status: 'unknown' | 'notDebited' } | { status: 'debited'; receipt: Receipt };

/** Looks the debit's idempotency key up until the screen closes. It never sends the debit. */
export function useDebitOutcome({ idempotencyKey, sentAt }: PendingDebit): {
  outcome: DebitOutcome;
  error: unknown;
} {
  const { data, error } = useQuery<DebitOutcome>({
    key: `debit:${idempotencyKey}:${sentAt}`,
    pollIntervalMs: POLL_INTERVAL_MS,
    async fetch(api) {
      // Absolute, because the phone's clock may have been set back since.
      const isSettled = Math.abs(Date.now() - sentAt) >= SETTLE_TIME_MS;
      try {
        const receipt = await api
          .GET('/redeem/{idempotencyKey}', { params: { path: { idempotencyKey } } })
          .then(getData);
        return { status: 'debited', receipt };
      } catch (lookupError) {
        if (!hasErrorCode(lookupError, 'not_found')) throw lookupError;
        return { status: isSettled ? 'notDebited' : 'unknown' };
      }
    },
  });
  return { outcome: data ?? { status: 'unknown' }, error };
}

import { useState } from 'react';
import { getData } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { Transaction, Voucher } from '@/types/api';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenActive } from '../useIsScreenActive';
import { useQuery } from '../useQuery';
import { useVoucherDetail } from '../wallet/useVoucherDetail';
import { usePresentToken, type DisplayedToken } from './usePresentToken';
import { useRaisedBrightness } from './useRaisedBrightness';

const POLL_INTERVAL_MS = 2000;

export interface Presentation {
  voucher: Voucher | undefined;
  code: string | null;
  displayedToken: DisplayedToken | null;
  /** Why there is no token. Undefined while one is on its way. */
  error: unknown;
  /** The debit made since the screen opened, unless the cashier has undone it. */
  debit: Transaction | undefined;
  refreshToken(): void;
}

export function usePresentation(voucherId: string): Presentation {
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const cachedVoucher = useVoucherDetail(voucherId).data;
  // Unlike the cached detail it holds the code, so it stays in memory.
  const liveQuery = useQuery({
    key: `presented-voucher:${voucherId}`,
    pollIntervalMs: POLL_INTERVAL_MS,
    isEnabled: isOnline,
    fetch: (api) => api.GET('/vouchers/{id}', { params: { path: { id: voucherId } } }).then(getData),
  });
  // What an earlier presentation left in memory can be older than the cached detail.
  const [initialUpdatedAt] = useState(liveQuery.updatedAt);
  const liveVoucher = liveQuery.updatedAt === initialUpdatedAt ? undefined : liveQuery.data;

  const [presentedAt, setPresentedAt] = useState<number | null>(null);
  const debit = liveVoucher?.transactions.find(
    ({ type, isReversed, createdAt }) =>
      type === 'redeem' && !isReversed && presentedAt !== null && Date.parse(createdAt) >= presentedAt,
  );
  const unavailableReason = liveVoucher?.unavailableReason;

  const { displayedToken, error, refresh } = usePresentToken(voucherId, {
    isEnabled: isScreenActive && isOnline && !debit && !unavailableReason,
    onCreated: (createdAt) => setPresentedAt((firstInstant) => firstInstant ?? createdAt),
  });
  useRaisedBrightness(isScreenActive && !debit);

  const blockingCode = isOnline ? unavailableReason : 'offline';
  return {
    voucher: liveVoucher ?? cachedVoucher,
    code: liveVoucher?.code ?? null,
    displayedToken,
    error: blockingCode ? new ApiError(blockingCode) : error,
    debit,
    refreshToken: refresh,
  };
}

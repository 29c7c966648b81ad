import { millisecondsInDay } from 'date-fns/constants';
import type { Voucher, WalletSummary } from '@/types/api';

export type WalletFilter = 'active' | 'used' | 'expired';

export interface WalletPage {
  items: Voucher[];
  nextCursor: string | null;
  summary: WalletSummary;
}

type WalletPages = Record<WalletFilter, WalletPage | undefined>;

/** Recomputes the fields that depend on time, for a cached voucher that the server cannot refresh. */
export function advanceVoucher<Item extends Voucher>(voucher: Item, now: number): Item {
  const { expiresAt, weekdays } = voucher.rules;
  const isValidToday = weekdays?.includes(new Date(now).getDay()) ?? true;
  if (voucher.status !== 'active' || expiresAt === null) return { ...voucher, isValidToday };

  // `expiresAt` ends a day in the business's time zone, so this counts that zone's days.
  const daysUntilExpiry = Math.floor((Date.parse(expiresAt) - now) / millisecondsInDay);
  const advancedVoucher = { ...voucher, isValidToday, daysUntilExpiry };
  return daysUntilExpiry < 0
    ? { ...advancedVoucher, status: 'expired', unavailableReason: 'voucher_expired' }
    : advancedVoucher;
}

/** Moves the active vouchers that have expired by `now` to the expired page, and out of the total. */
export function advanceWallet({ active, used, expired }: WalletPages, now: number): WalletPages {
  if (!active) return { active, used, expired };
  const vouchers = active.items.map((voucher) => advanceVoucher(voucher, now));
  const newlyExpired = vouchers.filter(({ status }) => status === 'expired');
  const expiredCents = newlyExpired.reduce((totalCents, voucher) => totalCents + voucher.balanceCents, 0);
  const summary = {
    ...active.summary,
    availableCents: active.summary.availableCents - expiredCents,
    activeCount: active.summary.activeCount - newlyExpired.length,
    expiredCount: active.summary.expiredCount + newlyExpired.length,
  };
  // The expired page can be newer than the active one, and hold some of them already.
  const otherExpired = expired?.items.filter(({ id }) => !newlyExpired.some((voucher) => voucher.id === id));

  return {
    active: { ...active, summary, items: vouchers.filter(({ status }) => status !== 'expired') },
    used,
    expired: expired && { ...expired, items: [...newlyExpired, ...(otherExpired ?? [])] },
  };
}

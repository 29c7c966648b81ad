// The redemption rules, as pure functions. This file imports nothing, so that the app's fake API
// can call it too. Each `find…` function returns the error code of the first broken rule, or null.

type Status = 'active' | 'used' | 'expired' | 'cancelled';

export interface VoucherState {
  businessId: string;
  status: Status;
  balanceCents: number;
  presentationAllowed: boolean;
  minSpendCents: number | null;
  maxPerUseCents: number | null;
  weekdays: number[] | null;
  expiresAt: Date | null;
}

export interface TokenState {
  expiresAt: Date;
  redeemableUntil: Date;
  usedAt: Date | null;
}

export interface Attempt {
  voucher: VoucherState;
  /** Null when the cashier typed the voucher code. */
  token: TokenState | null;
  /** The cashier's business. */
  businessId: string;
  now: Date;
  /** In the business's time zone; 0 is Sunday. */
  localWeekday: number;
}

export interface Debit {
  amountCents: number;
  billCents?: number | undefined;
}

export const TOKEN_LIFETIME_SECONDS = 60;
/** How long the cashier has to type the amount after the first scan. */
export const SCANNED_TOKEN_LIFETIME_SECONDS = 120;

export const PRESENTATION_ERRORS = [
  'voucher_used',
  'voucher_expired',
  'voucher_cancelled',
  'presentation_restricted',
] as const;
export type PresentationError = (typeof PRESENTATION_ERRORS)[number];
export type AttemptError = 'business_mismatch' | 'token_expired' | PresentationError | 'weekday_not_allowed';
export type AmountError =
  | 'bill_required'
  | 'bill_below_min_spend'
  | 'amount_exceeds_bill'
  | 'amount_exceeds_balance'
  | 'amount_exceeds_max_per_use';

export function getEffectiveStatus(voucher: Pick<VoucherState, 'status' | 'expiresAt'>, now: Date): Status {
  const isPastExpiry = voucher.expiresAt !== null && now > voucher.expiresAt;
  return voucher.status === 'active' && isPastExpiry ? 'expired' : voucher.status;
}

export function isWeekdayAllowed(voucher: Pick<VoucherState, 'weekdays'>, localWeekday: number): boolean {
  return voucher.weekdays === null || voucher.weekdays.includes(localWeekday);
}

/** Why the customer cannot show a QR code. The weekday rule does not prevent that. */
export function findPresentationError(voucher: VoucherState, now: Date): PresentationError | null {
  const status = getEffectiveStatus(voucher, now);
  if (status !== 'active') return `voucher_${status}`;
  return voucher.presentationAllowed ? null : 'presentation_restricted';
}

function findAttemptError(
  attempt: Attempt,
  tokenDeadline: 'expiresAt' | 'redeemableUntil',
): AttemptError | null {
  const { voucher, token, businessId, now, localWeekday } = attempt;
  if (voucher.businessId !== businessId) return 'business_mismatch';
  if (token && (token.usedAt !== null || now > token[tokenDeadline])) return 'token_expired';
  const presentationError = findPresentationError(voucher, now);
  if (presentationError) return presentationError;
  return isWeekdayAllowed(voucher, localWeekday) ? null : 'weekday_not_allowed';
}

function findAmountError(voucher: VoucherState, { amountCents, billCents }: Debit): AmountError | null {
  if (voucher.minSpendCents !== null) {
    if (billCents === undefined) return 'bill_required';
    if (billCents < voucher.minSpendCents) return 'bill_below_min_spend';
  }
  if (billCents !== undefined && amountCents > billCents) return 'amount_exceeds_bill';
  if (amountCents > voucher.balanceCents) return 'amount_exceeds_balance';
  if (voucher.maxPerUseCents !== null && amountCents > voucher.maxPerUseCents)
    return 'amount_exceeds_max_per_use';
  return null;
}

export function findPreviewError(attempt: Attempt): AttemptError | null {
  return findAttemptError(attempt, 'expiresAt');
}

export function findDebitError(attempt: Attempt, debit: Debit): AttemptError | AmountError | null {
  return findAttemptError(attempt, 'redeemableUntil') ?? findAmountError(attempt.voucher, debit);
}

// An in-memory statement of the ledger rules that shares no code with the server. Each operation
// returns the expected outcome, and changes the model only when that is `success`.

const SAO_PAULO_OFFSET_MS = -3 * 3_600_000;

export function getModelDate(timeMs) {
  return new Date(timeMs + SAO_PAULO_OFFSET_MS).toISOString().slice(0, 10);
}

export function getModelBalance(voucher) {
  const signs = { issue: 1, reversal: 1, redeem: -1, cancel: -1 };
  return voucher.rows.reduce((sum, { type, amountCents }) => sum + signs[type] * amountCents, 0);
}

function isPastExpiry(voucher, nowMs) {
  return voucher.expiresAtMs !== null && nowMs > voucher.expiresAtMs;
}

export function getModelStatus(voucher, nowMs) {
  if (voucher.isCancelled) return 'cancelled';
  if (getModelBalance(voucher) === 0) return 'used';
  return isPastExpiry(voucher, nowMs) ? 'expired' : 'active';
}

function appendRow(voucher, type, amountCents, nowMs) {
  if (amountCents === 0) return;
  const row = { type, amountCents, localDate: getModelDate(nowMs) };
  voucher.rows.push(row);
  row.balanceAfterCents = getModelBalance(voucher);
}

export function issueModelVoucher(fields, nowMs) {
  const voucher = { ...fields, isPresentable: true, isCancelled: false, rows: [] };
  appendRow(voucher, 'issue', fields.valueCents, nowMs);
  return voucher;
}

export function getPresentationOutcome(voucher, nowMs) {
  const status = getModelStatus(voucher, nowMs);
  if (status !== 'active') return `voucher_${status}`;
  return voucher.isPresentable ? 'success' : 'presentation_restricted';
}

/** `token` is undefined for a typed code. */
export function redeemModelVoucher(voucher, { token, amountCents }, nowMs) {
  if (token && (token.isUsed || nowMs > token.createdAtMs + 60_000)) return 'token_expired';
  const presentationOutcome = getPresentationOutcome(voucher, nowMs);
  if (presentationOutcome !== 'success') return presentationOutcome;
  const weekday = new Date(getModelDate(nowMs)).getUTCDay();
  if (voucher.weekdays && !voucher.weekdays.includes(weekday)) return 'weekday_not_allowed';
  if (amountCents > getModelBalance(voucher)) return 'amount_exceeds_balance';
  if (amountCents > (voucher.maxPerUseCents ?? Infinity)) return 'amount_exceeds_max_per_use';

  if (token) token.isUsed = true;
  appendRow(voucher, 'redeem', amountCents, nowMs);
  if (voucher.singleUse) appendRow(voucher, 'cancel', getModelBalance(voucher), nowMs);
  return 'success';
}

export function reverseModelDebit(debit, nowMs) {
  const { voucher, amountCents } = debit;
  if (debit.isReversed || debit.localDate !== getModelDate(nowMs)) return 'invalid_state';
  if (voucher.isCancelled) return 'voucher_cancelled';
  if (isPastExpiry(voucher, nowMs)) return 'voucher_expired';

  debit.isReversed = true;
  if (voucher.singleUse) appendRow(voucher, 'reversal', voucher.valueCents - amountCents, nowMs);
  appendRow(voucher, 'reversal', amountCents, nowMs);
  return 'success';
}

export function cancelModelVoucher(voucher, nowMs) {
  if (getModelStatus(voucher, nowMs) === 'expired') return 'voucher_expired';
  appendRow(voucher, 'cancel', getModelBalance(voucher), nowMs);
  voucher.isCancelled = true;
  return 'success';
}

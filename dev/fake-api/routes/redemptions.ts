import { addSeconds } from 'date-fns/addSeconds';
import {
  findDebitError,
  findPresentationError,
  findPreviewError,
  SCANNED_TOKEN_LIFETIME_SECONDS,
  TOKEN_LIFETIME_SECONDS,
  type Attempt,
} from '@/server/src/modules/redemptions/rules';
import type { PresentToken } from '@/types/api';
import { debitVoucher } from '../records';
import { defineRoute, FakeRefusal, requireRecord, type FakeRequest } from '../routing';
import { findVoucher, getVoucherState, serializeReceipt, serializeVoucher } from '../serializers';
import type { FakeState, StoredTransaction, StoredVoucher } from '../state';

export function createPresentToken(state: FakeState, voucherId: string): PresentToken {
  const token = state.generateId();
  const expiresAt = addSeconds(new Date(), TOKEN_LIFETIME_SECONDS);
  state.presentTokens.set(token, { voucherId, expiresAt, redeemableUntil: expiresAt, usedAt: null });
  return { token, expiresAt: expiresAt.toISOString(), expiresInSeconds: TOKEN_LIFETIME_SECONDS };
}

function resolveAttempt({ state, body, requireMember }: FakeRequest<{ token?: string; code?: string }>): {
  voucher: StoredVoucher;
  attempt: Attempt;
} {
  const { businessId } = requireMember('validate');
  const token = state.presentTokens.get(body.token ?? '') ?? null;
  const code = body.code?.replace(/[\s-]/g, '').toUpperCase();
  const voucher = state.vouchers.find((row) => row.id === token?.voucherId || row.code === code);
  if (!voucher) throw new FakeRefusal(code ? 'voucher_code_not_found' : 'token_expired');
  const now = new Date();
  return {
    voucher,
    attempt: { voucher: getVoucherState(voucher), token, businessId, now, localWeekday: now.getDay() },
  };
}

function findDebit(state: FakeState, idempotencyKey: string | null): StoredTransaction | undefined {
  return state.transactions.find(
    (row) => row.type === 'redeem' && idempotencyKey !== null && row.idempotencyKey === idempotencyKey,
  );
}

export const redemptionRoutes = [
  defineRoute('post', '/present-token', ({ state, body, requireUser }) => {
    const voucher = findVoucher(state, body.voucherId);
    const errorCode =
      voucher.customerUserId === requireUser().id
        ? findPresentationError(getVoucherState(voucher), new Date())
        : 'not_found';
    if (errorCode) throw new FakeRefusal(errorCode);
    return createPresentToken(state, voucher.id);
  }),

  defineRoute('post', '/redeem/preview', (request) => {
    const { voucher, attempt } = resolveAttempt(request);
    const errorCode = findPreviewError(attempt);
    if (errorCode) throw new FakeRefusal(errorCode);
    if (attempt.token)
      attempt.token.redeemableUntil = addSeconds(attempt.now, SCANNED_TOKEN_LIFETIME_SECONDS);
    return { voucher: serializeVoucher(request.state, voucher) };
  }),

  defineRoute('post', '/redeem', (request) => {
    const { state, body, idempotencyKey } = request;
    const previousDebit = findDebit(state, idempotencyKey);
    if (previousDebit && previousDebit.amountCents !== body.amountCents)
      throw new FakeRefusal('idempotency_key_reused');
    if (previousDebit) return serializeReceipt(state, previousDebit);

    const { voucher, attempt } = resolveAttempt(request);
    const errorCode = findDebitError(attempt, body);
    if (errorCode) throw new FakeRefusal(errorCode);
    if (attempt.token) attempt.token.usedAt = attempt.now;
    const fields = {
      amountCents: body.amountCents,
      billCents: body.billCents ?? null,
      actorUserId: request.requireUser().id,
      idempotencyKey,
    };
    return serializeReceipt(state, debitVoucher(state, voucher, fields));
  }),

  defineRoute('get', '/redeem/{idempotencyKey}', ({ state, pathParameter, requireMember }) => {
    requireMember();
    return serializeReceipt(state, requireRecord(findDebit(state, pathParameter)));
  }),
];

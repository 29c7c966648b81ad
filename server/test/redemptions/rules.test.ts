import { expect, test } from 'vitest';
import { findDebitError } from '../../src/modules/redemptions/rules.ts';

const NOW = new Date('2027-03-10T15:00:00Z');
const PAST = new Date('2027-03-10T14:00:00Z');

/** In the order of their errors. Each entry breaks one rule of a valid attempt. */
const VIOLATIONS = [
  ['business_mismatch', { voucher: { businessId: 'other-business' } }],
  ['token_expired', { token: { usedAt: PAST } }],
  ['voucher_expired', { voucher: { expiresAt: PAST } }],
  ['presentation_restricted', { voucher: { presentationAllowed: false } }],
  ['weekday_not_allowed', { voucher: { weekdays: [0] } }],
  ['bill_below_min_spend', { voucher: { minSpendCents: 9000 } }],
  ['amount_exceeds_bill', { debit: { billCents: 999 } }],
  ['amount_exceeds_balance', { voucher: { balanceCents: 999 } }],
  ['amount_exceeds_max_per_use', { voucher: { maxPerUseCents: 999 } }],
];

function findErrorWith(violations) {
  const applyViolations = (part, validFields) =>
    Object.assign(validFields, ...violations.map(([, changes]) => changes[part]));
  const voucher = applyViolations('voucher', {
    businessId: 'business',
    status: 'active',
    balanceCents: 5000,
    presentationAllowed: true,
    minSpendCents: null,
    maxPerUseCents: null,
    weekdays: null,
    expiresAt: null,
  });
  const token = applyViolations('token', { expiresAt: NOW, redeemableUntil: NOW, usedAt: null });
  const debit = applyViolations('debit', { amountCents: 1000, billCents: 2000 });
  return findDebitError({ voucher, token, businessId: 'business', now: NOW, localWeekday: 3 }, debit);
}

test('an attempt that breaks no rule has no error', () => {
  expect(findErrorWith([])).toBeNull();
});

test.each(VIOLATIONS.map(([code], index) => [code, index]))(
  '%s precedes the errors of all later rules',
  (expectedCode, index) => {
    expect(findErrorWith(VIOLATIONS.slice(index))).toBe(expectedCode);
  },
);

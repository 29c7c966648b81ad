import { randomUUID } from 'node:crypto';
import { asc, eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { transactions } from '../../src/db/schema/transactions.ts';
import { findLedgerDiscrepancies, findWrongPurchaseLinks } from '../../src/modules/ledger/audit.ts';
import { createMaintenanceTasks } from '../../src/modules/maintenance/tasks.ts';
import { getOutcome } from '../support/concurrency.ts';
import { createCampaign, createOwner, createUser, getSuccessBody } from '../support/scenarios.ts';
import { START_TIME, startTestServer } from '../support/server.ts';
import * as model from './ledger-model.ts';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 12);
const SEED = Number(process.env.MODEL_SEED ?? 1);

const server = await startTestServer();
const getNowMs = () => server.clock.getTime().getTime();
const seenOutcomes = new Set();

function checkOutcome(response, expectedOutcome) {
  expect(getOutcome(response)).toBe(expectedOutcome);
  seenOutcomes.add(expectedOutcome);
  return expectedOutcome === 'success';
}

/** Counts back from the newest item, so that small indexes build long histories. */
function pickItem(items, index) {
  return items.at(-1 - (index % items.length));
}

async function sendDebit(state, voucher, token, amountCents) {
  const body = { ...(token ? { token: token.text } : { code: voucher.code }), amountCents };
  const headers = { 'idempotency-key': randomUUID() };
  const response = await state.owner.post('/redeem', body, headers);
  if (!checkOutcome(response, model.redeemModelVoucher(voucher, { token, amountCents }, getNowMs()))) return;
  const localDate = model.getModelDate(getNowMs());
  state.debits.push({ id: response.body.transaction.id, voucher, amountCents, localDate, body, headers });
}

/** Each step runs on the server and on the model, and compares their outcomes. */
const STEPS = {
  async issue(state, { valueCents, lifetimeSeconds, ...rules }) {
    const { owner, campaign, customer } = state;
    const expiresAtMs = lifetimeSeconds && getNowMs() + lifetimeSeconds * 1000;
    const purchase = getSuccessBody(
      await owner.post('/purchases', {
        amountCents: valueCents,
        method: 'manual',
        tenderType: 'cash',
        isConfirmed: true,
      }),
    );
    const { id } = getSuccessBody(
      await owner.post('/vouchers', {
        campaignId: campaign.id,
        customerEmail: customer.email,
        purchaseId: purchase.id,
        valueCents,
        rules: { ...rules, expiresAt: expiresAtMs && new Date(expiresAtMs).toISOString() },
      }),
    );
    const { code } = getSuccessBody(await customer.get(`/vouchers/${id}`));
    const fields = { id, code, purchaseId: purchase.id, valueCents, expiresAtMs, ...rules };
    state.vouchers.push(model.issueModelVoucher(fields, getNowMs()));
  },
  async present(state, { index }) {
    const voucher = pickItem(state.vouchers, index);
    const response = await state.customer.post('/present-token', { voucherId: voucher.id });
    if (!checkOutcome(response, model.getPresentationOutcome(voucher, getNowMs()))) return;
    state.tokens.push({ text: response.body.token, voucher, createdAtMs: getNowMs(), isUsed: false });
  },
  async redeemToken(state, { index, amountCents }) {
    const token = pickItem(state.tokens, index);
    if (token) await sendDebit(state, token.voucher, token, amountCents);
  },
  redeemCode: (state, { index, amountCents }) =>
    sendDebit(state, pickItem(state.vouchers, index), undefined, amountCents),
  async replayDebit(state, { index }) {
    const debit = pickItem(state.debits, index);
    if (!debit) return;
    expect((await state.owner.post('/redeem', debit.body, debit.headers)).body.transaction.id).toBe(debit.id);
  },
  async reverse(state, { index }) {
    const debit = pickItem(state.debits, index);
    if (!debit) return;
    const response = await state.owner.post(`/business/transactions/${debit.id}/reverse`, {
      reason: 'other',
    });
    checkOutcome(response, model.reverseModelDebit(debit, getNowMs()));
  },
  async toggle(state, { index, presentationAllowed }) {
    const voucher = pickItem(state.vouchers, index);
    getSuccessBody(await state.owner.patch(`/business/vouchers/${voucher.id}`, { presentationAllowed }));
    voucher.isPresentable = presentationAllowed;
  },
  async cancel(state, { index }) {
    const voucher = pickItem(state.vouchers, index);
    const response = await state.owner.post(`/business/vouchers/${voucher.id}/cancel`);
    checkOutcome(response, model.cancelModelVoucher(voucher, getNowMs()));
  },
  async refund(state, { index }) {
    const voucher = pickItem(state.vouchers, index);
    // The purchase is refunded even when its voucher has expired and stays frozen.
    getSuccessBody(await state.owner.post(`/purchases/${voucher.purchaseId}/refund`));
    model.cancelModelVoucher(voucher, getNowMs());
  },
  advanceClock: (_state, { seconds }) => server.clock.advanceSeconds(seconds),
  runNightlyJob: () => createMaintenanceTasks(server.context).run_nightly_maintenance(),
};

function defineStep(weight, name, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), parameters: fc.record(fields) }) };
}

// Small amounts make a debit of exactly the balance, or of one cent more, likely.
const amountCents = fc.integer({ min: 1, max: 6 });
const index = fc.constantFrom(0, 0, 0, 1, 2);
const issueParameters = {
  valueCents: fc.integer({ min: 1, max: 15 }),
  singleUse: fc.constantFrom(false, false, true),
  maxPerUseCents: fc.constantFrom(null, null, 3),
  weekdays: fc.constantFrom(null, null, null, [3], [0, 4]),
  lifetimeSeconds: fc.constantFrom(null, null, 60, 86_400),
};
const stepArbitrary = fc.oneof(
  defineStep(3, 'issue', issueParameters),
  defineStep(4, 'present', { index }),
  defineStep(4, 'redeemToken', { index, amountCents }),
  defineStep(6, 'redeemCode', { index, amountCents }),
  defineStep(1, 'replayDebit', { index }),
  defineStep(4, 'reverse', { index }),
  defineStep(2, 'toggle', { index, presentationAllowed: fc.boolean() }),
  defineStep(1, 'cancel', { index }),
  defineStep(1, 'refund', { index }),
  defineStep(3, 'advanceClock', { seconds: fc.constantFrom(1, 60, 61, 43_199, 86_400) }),
  defineStep(1, 'runNightlyJob'),
);

/** A refused step leaves the model as it was, so this also shows that it changed nothing. */
async function expectServerToMatchModel({ owner, customer, debits, vouchers: modelVouchers }) {
  const [wallet, dashboard, ledgerRows] = await Promise.all([
    customer.get('/vouchers?limit=100'),
    owner.get('/dashboard'),
    server.database
      .select()
      .from(transactions)
      .where(eq(transactions.customerUserId, customer.id))
      .orderBy(asc(transactions.sequenceNumber)),
  ]);

  const serverVouchers = wallet.body.items.reverse().map((voucher) => ({
    ...voucher,
    rows: ledgerRows.filter(({ voucherId }) => voucherId === voucher.id),
  }));
  expect(serverVouchers).toMatchObject(
    modelVouchers.map((voucher) => ({
      status: model.getModelStatus(voucher, getNowMs()),
      balanceCents: model.getModelBalance(voucher),
      presentationAllowed: voucher.isPresentable,
      rows: voucher.rows,
    })),
  );

  const today = model.getModelDate(getNowMs());
  const validatedDebits = debits.filter(({ localDate, isReversed }) => localDate === today && !isReversed);
  expect(dashboard.body.today).toMatchObject({
    totalCents: validatedDebits.reduce((sum, debit) => sum + debit.amountCents, 0),
    redemptionCount: validatedDebits.length,
  });
}

async function runSteps(firstVoucherParameters, steps) {
  server.clock.setTime(START_TIME);
  const owner = await createOwner(server);
  const [campaign, customer] = [await createCampaign(owner), await createUser(server)];
  const state = { owner, campaign, customer, vouchers: [], tokens: [], debits: [] };

  await STEPS.issue(state, firstVoucherParameters);
  for (const { name, parameters } of steps) {
    await STEPS[name](state, parameters);
    await expectServerToMatchModel(state);
  }
  expect(await findLedgerDiscrepancies(server.database)).toEqual([]);
  expect(await findWrongPurchaseLinks(server.database)).toEqual([]);
}

test('random operations keep the server equal to the model', { timeout: RUN_COUNT * 30_000 }, async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  await fc.assert(fc.asyncProperty(fc.record(issueParameters), stepsArbitrary, runSteps), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });

  // Guards against generators that no longer reach the rules.
  expect([...seenOutcomes].sort()).toEqual([
    'amount_exceeds_balance',
    'amount_exceeds_max_per_use',
    'invalid_state',
    'presentation_restricted',
    'success',
    'token_expired',
    'voucher_cancelled',
    'voucher_expired',
    'voucher_used',
    'weekday_not_allowed',
  ]);
});

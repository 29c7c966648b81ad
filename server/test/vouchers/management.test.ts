import { describe, expect, test } from 'vitest';
import { createOwner, createRepresentative, createVoucherScenario } from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';

const server = await startTestServer();

async function createScenario(voucherFields) {
  const scenario = await createVoucherScenario(server, voucherFields);
  return { ...scenario, path: `/business/vouchers/${scenario.voucher.id}` };
}

test('the history names who did each step, newest first', async () => {
  const { owner, path, redeem } = await createScenario();
  await redeem(2000, { member: await createRepresentative(server, owner, ['validate']) });
  await owner.post(`${path}/cancel`);

  expect((await owner.get(path)).body.transactions).toMatchObject([
    { type: 'cancel', actorName: 'Helena Martins', amountCents: 3000, balanceAfterCents: 0 },
    { type: 'redeem', actorName: 'Caio Ribeiro', amountCents: 2000, balanceAfterCents: 3000 },
    { type: 'issue', actorName: 'Helena Martins', amountCents: 5000, balanceAfterCents: 5000 },
  ]);
});

test('another business can neither read, change nor cancel the voucher', async () => {
  const { path, readVoucher } = await createScenario();
  const otherOwner = await createOwner(server);

  const responses = [
    await otherOwner.get(path),
    await otherOwner.patch(path, { presentationAllowed: false }),
    await otherOwner.post(`${path}/cancel`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await readVoucher()).toMatchObject({ status: 'active', presentationAllowed: true });
});

describe('restricted presentation (acceptance check 6)', () => {
  test('the customer gets the reason, and neither the code nor a token', async () => {
    const { owner, customer, voucher, path, readVoucher } = await createScenario();

    await owner.patch(path, { presentationAllowed: false });

    expect(await readVoucher()).toMatchObject({ unavailableReason: 'presentation_restricted', code: null });
    const { body } = await customer.post('/present-token', { voucherId: voucher.id });
    expect(body.code).toBe('presentation_restricted');
  });

  test('manual code entry is rejected', async () => {
    const { owner, path, code } = await createScenario();

    await owner.patch(path, { presentationAllowed: false });

    expect((await owner.post('/redeem', { code, amountCents: 100 })).body.code).toBe(
      'presentation_restricted',
    );
  });

  test('a token that was already scanned is rejected', async () => {
    const { owner, path, createToken } = await createScenario();
    const token = await createToken();
    await owner.post('/redeem/preview', { token });

    await owner.patch(path, { presentationAllowed: false });

    expect((await owner.post('/redeem', { token, amountCents: 100 })).body.code).toBe(
      'presentation_restricted',
    );
  });

  test('allowing it again makes the voucher usable', async () => {
    const { owner, path, redeem } = await createScenario({ presentationAllowed: false });

    await owner.patch(path, { presentationAllowed: true });

    expect((await redeem(100)).status).toBe(201);
  });

  test('no other field can be changed', async () => {
    const { owner, path } = await createScenario();

    expect((await owner.patch(path, { presentationAllowed: true, status: 'active' })).status).toBe(400);
  });
});

describe('cancelling', () => {
  test('writes the remaining balance to the ledger', async () => {
    const { owner, path, redeem } = await createScenario();
    await redeem(2000);

    const { body } = await owner.post(`${path}/cancel`);

    expect(body).toMatchObject({ status: 'cancelled', balanceCents: 0, canCancel: false });
    expect(body.transactions[0]).toMatchObject({
      type: 'cancel',
      reason: 'cancelled_by_business',
      amountCents: 3000,
    });
  });

  test('a used voucher gets the status and no transaction', async () => {
    const { owner, path, redeem } = await createScenario();
    await redeem(5000);

    const { body } = await owner.post(`${path}/cancel`);

    expect(body).toMatchObject({
      status: 'cancelled',
      transactions: [{ type: 'redeem' }, { type: 'issue' }],
    });
  });

  test('parallel requests all succeed and write one transaction', async () => {
    const { owner, path, readVoucher } = await createScenario();

    const responses = await Promise.all([1, 2, 3].map(() => owner.post(`${path}/cancel`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await readVoucher()).transactions).toMatchObject([{ type: 'cancel' }, { type: 'issue' }]);
  });

  test('stops further debits', async () => {
    const { owner, path, code } = await createScenario();

    await owner.post(`${path}/cancel`);

    expect((await owner.post('/redeem', { code, amountCents: 100 })).body.code).toBe('voucher_cancelled');
  });

  test('an expired voucher is refused and keeps its balance', async () => {
    const { owner, path, readVoucher } = await createScenario({ rules: { expiryDate: '2027-03-10' } });
    server.clock.setTime('2027-03-11T03:00:00Z');

    const { body } = await owner.post(`${path}/cancel`);

    expect(body.code).toBe('voucher_expired');
    expect(await readVoucher()).toMatchObject({ status: 'expired', balanceCents: 5000 });
  });

  test('a representative with issue cancels a voucher that has no purchase', async () => {
    const { owner, path } = await createScenario();
    const representative = await createRepresentative(server, owner, ['issue']);

    expect((await representative.post(`${path}/cancel`)).body.status).toBe('cancelled');
  });
});

describe('a voucher that has a purchase', () => {
  async function createPaidVoucher() {
    const { owner, campaign, customer } = await createScenario();
    const purchase = await owner.post('/purchases', {
      amountCents: 5000,
      method: 'manual',
      tenderType: 'cash',
    });
    const fields = { campaignId: campaign.id, customerUserId: customer.id, purchaseId: purchase.body.id };
    const { body } = await owner.post('/vouchers', fields);
    return { owner, path: `/business/vouchers/${body.id}` };
  }

  test('cannot be cancelled by a representative', async () => {
    const { owner, path } = await createPaidVoucher();
    const representative = await createRepresentative(server, owner, ['issue', 'purchases']);

    expect((await representative.post(`${path}/cancel`)).body.details.reason).toBe('voucher_has_purchase');
    expect((await representative.get(path)).body).toMatchObject({ status: 'active', canCancel: false });
  });

  test('can be cancelled by the owner', async () => {
    const { owner, path } = await createPaidVoucher();

    expect((await owner.post(`${path}/cancel`)).body.status).toBe('cancelled');
  });
});

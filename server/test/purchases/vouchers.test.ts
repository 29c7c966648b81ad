import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/users.ts';
import { vouchers } from '../../src/db/schema/vouchers.ts';
import { recordCancellations } from '../../src/modules/ledger/cancel.ts';
import { createCampaign, createRepresentative, createUser } from '../support/scenarios.ts';
import { CASH, createPurchaseScenario, createSaleScenario, startServerWithProvider } from './scenario.ts';

const server = await startServerWithProvider();

function eraseUser({ id }) {
  return server.database
    .update(users)
    .set({ email: null, displayName: null, erasedAt: new Date() })
    .where(eq(users.id, id));
}

function cancelVoucher(purchase, reason) {
  const cancellation = { reason, actorUserId: null, now: server.clock.getTime() };
  return recordCancellations(server.database, eq(vouchers.purchaseId, purchase.id), cancellation);
}

async function createClosedCampaignScenario() {
  const scenario = await createPurchaseScenario(server);
  await scenario.owner.patch(`/campaigns/${scenario.campaign.id}`, { status: 'closed' });
  await scenario.notify('approved');
  return scenario;
}

test('a gift goes to its recipient, with its own value', async () => {
  const { owner, campaign, newPurchase, readLedger } = await createSaleScenario(server);
  const recipient = await createUser(server);
  const autoIssue = { campaignId: campaign.id, valueCents: 12_000, recipientEmail: recipient.email };

  await owner.post('/purchases', { ...newPurchase, ...CASH, isConfirmed: true, autoIssue });

  expect((await recipient.get('/vouchers')).body.items).toMatchObject([{ balanceCents: 12_000 }]);
  expect(await readLedger()).toEqual([]);
});

test('auto-issue needs a recipient', async () => {
  const { owner, newPurchase } = await createSaleScenario(server);

  const { body } = await owner.post('/purchases', { ...newPurchase, customerEmail: undefined });

  expect(body.details.field).toBe('autoIssue.recipientEmail');
});

test('auto-issue needs the issue permission', async () => {
  const { owner, newPurchase } = await createSaleScenario(server);
  const representative = await createRepresentative(server, owner, ['purchases']);

  expect((await representative.post('/purchases', newPurchase)).body.code).toBe('permission_denied');
});

test('auto-issue from a campaign that is not issuing is refused at creation', async () => {
  const { owner, campaign, newPurchase } = await createSaleScenario(server);
  await owner.patch(`/campaigns/${campaign.id}`, { status: 'closed' });

  expect((await owner.post('/purchases', newPurchase)).body.code).toBe('campaign_not_issuing');
});

test('a purchase without auto-issue confirms and needs no voucher', async () => {
  const { notify, readPurchase } = await createPurchaseScenario(server, { autoIssue: undefined });

  await notify('approved');

  expect(await readPurchase()).toMatchObject({
    status: 'confirmed',
    voucherId: null,
    isVoucherPending: false,
  });
});

test('a payment after its campaign closed is confirmed and shows on the dashboard', async () => {
  const { owner, purchase } = await createClosedCampaignScenario();

  const { body } = await owner.get('/dashboard');

  expect(body.pendingPurchases).toMatchObject([
    { id: purchase.id, status: 'confirmed', isVoucherPending: true },
  ]);
});

test('linking a voucher ends isVoucherPending', async () => {
  const { owner, linkVoucher, listPurchases } = await createClosedCampaignScenario();

  await linkVoucher({ campaignId: (await createCampaign(owner)).id });

  expect(await listPurchases('?voucher=pending')).toEqual([]);
});

test('a refund ends isVoucherPending', async () => {
  const { notify, readPurchase } = await createClosedCampaignScenario();

  await notify('refunded');

  expect((await readPurchase()).isVoucherPending).toBe(false);
});

test('a payment after its recipient was erased is confirmed without a voucher', async () => {
  const { customer, notify, readPurchase } = await createPurchaseScenario(server);
  await eraseUser(customer);

  await notify('approved');

  expect(await readPurchase()).toMatchObject({
    status: 'confirmed',
    voucherId: null,
    isVoucherPending: true,
  });
});

test('a voucher given up by an account deletion is not owed again', async () => {
  const { customer, purchase, notify, readPurchase } = await createPurchaseScenario(server);
  await notify('approved');

  await cancelVoucher(purchase, 'account_deleted');
  await eraseUser(customer);

  expect((await readPurchase()).isVoucherPending).toBe(false);
});

test('a voucher cancelled for a mistyped address is still owed after that address is erased', async () => {
  const { customer, purchase, notify, readPurchase } = await createPurchaseScenario(server);
  await notify('approved');
  await cancelVoucher(purchase, 'cancelled_by_business');

  await eraseUser(customer);

  expect((await readPurchase()).isVoucherPending).toBe(true);
});

test('a cancelled voucher can be replaced', async () => {
  const { purchase, notify, linkVoucher, readPurchase } = await createPurchaseScenario(server);
  await notify('approved');
  await cancelVoucher(purchase, 'cancelled_by_business');
  expect((await readPurchase()).isVoucherPending).toBe(true);

  const { body } = await linkVoucher();

  expect(await readPurchase()).toMatchObject({ voucherId: body.id, isVoucherPending: false });
});

test('a voucher linked to a pending counter payment replaces the auto-issue', async () => {
  const { owner, decide, linkVoucher, readLedger } = await createPurchaseScenario(server, CASH);
  await linkVoucher({ valueCents: 7000 }, await createRepresentative(server, owner, ['issue']));

  await decide('confirm');

  expect(await readLedger()).toEqual([['issue', 7000]]);
});

test('parallel links and a confirmation give the purchase one voucher', async () => {
  const { decide, linkVoucher, readLedger } = await createPurchaseScenario(server, CASH);

  const responses = await Promise.all([linkVoucher(), decide('confirm'), linkVoucher(), linkVoucher()]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await readLedger()).toHaveLength(1);
});

test('confirming a failed purchase does not issue again what was spent', async () => {
  const { decide, linkVoucher, redeem } = await createPurchaseScenario(server, CASH);
  await linkVoucher();
  await redeem(3000);
  await decide('fail');

  const { body } = await decide('confirm');

  expect(body).toMatchObject({ voucherStatus: 'cancelled', spentCents: 3000, isVoucherPending: true });
});

test('a pending link purchase cannot be linked', async () => {
  const { linkVoucher } = await createPurchaseScenario(server);

  expect((await linkVoucher()).body.details.reason).toBe('purchase_not_linkable');
});

test('a failed purchase cannot be linked', async () => {
  const { decide, linkVoucher } = await createPurchaseScenario(server, CASH);
  await decide('fail');

  expect((await linkVoucher()).body.details.reason).toBe('purchase_not_linkable');
});

test('a purchase of another business cannot be linked', async () => {
  const { linkVoucher } = await createPurchaseScenario(server, CASH);
  const { purchase: foreignPurchase } = await createPurchaseScenario(server, CASH);

  expect((await linkVoucher({ purchaseId: foreignPurchase.id })).status).toBe(404);
});

test('the linkable list omits pending links and purchases with a voucher', async () => {
  const { owner, newPurchase, purchase, listPurchases } = await createPurchaseScenario(server, CASH);
  await owner.post('/purchases', newPurchase);
  await owner.post('/purchases', { ...newPurchase, ...CASH, isConfirmed: true });

  expect(await listPurchases('?voucher=linkable')).toMatchObject([{ id: purchase.id, isLinkable: true }]);
});

import { randomUUID } from 'node:crypto';
import {
  createCampaign,
  createEmail,
  createOwner,
  createRepresentative,
  createVoucherScenario,
  getSuccessBody,
  selectBusiness,
} from '../support/scenarios.ts';

const ALL_PERMISSIONS = ['issue', 'validate', 'purchases', 'campaigns'];

/**
 * A business and one caller of each kind. Every signed-in caller sends that business's id.
 * The owner is last, because their request may transfer or close the business.
 */
export async function createAccessScenario(server) {
  const scenario = await createVoucherScenario(server);
  const { owner, customer } = scenario;
  const otherOwner = await createOwner(server);
  const callers = {
    anonymous: server.anonymous,
    customer: selectBusiness(server, customer, owner.businessId),
    invited: await createRepresentative(server, owner, ALL_PERMISSIONS, 'invited'),
    revoked: await createRepresentative(server, owner, ALL_PERMISSIONS, 'revoked'),
    otherOwner: selectBusiness(server, otherOwner, owner.businessId),
    noPermission: await createRepresentative(server, owner, []),
    issue: await createRepresentative(server, owner, ['issue']),
    validate: await createRepresentative(server, owner, ['validate']),
    purchases: await createRepresentative(server, owner, ['purchases']),
    campaigns: await createRepresentative(server, owner, ['campaigns']),
    everyPermission: await createRepresentative(server, owner, ALL_PERMISSIONS),
    owner,
  };
  return { ...scenario, server, otherOwner, callers };
}

// Each function below creates a record of the scenario's business and returns its id.

export async function createDraftCampaign({ owner }) {
  return (await createCampaign(owner, { status: 'draft' })).id;
}

export async function createVoucher({ owner, campaign }) {
  const body = { campaignId: campaign.id, customerEmail: createEmail() };
  return getSuccessBody(await owner.post('/vouchers', body)).id;
}

export async function createPendingPurchase({ owner }) {
  const body = { amountCents: 1000, method: 'manual', tenderType: 'cash' };
  return getSuccessBody(await owner.post('/purchases', body)).id;
}

export async function createConfirmedPurchase(scenario) {
  const id = await createPendingPurchase(scenario);
  return getSuccessBody(await scenario.owner.post(`/purchases/${id}/confirm`)).id;
}

/** The debit is the caller's own if they may redeem in this business, and the owner's otherwise. */
export async function createDebit({ owner, code }, caller) {
  const idempotencyKey = randomUUID();
  const sendDebit = (member) =>
    member.post('/redeem', { code, amountCents: 100 }, { 'idempotency-key': idempotencyKey });
  const callerResponse = await sendDebit(caller);
  const response = callerResponse.status === 201 ? callerResponse : await sendDebit(owner);
  return { id: getSuccessBody(response).transaction.id, idempotencyKey };
}

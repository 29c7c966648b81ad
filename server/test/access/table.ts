import { findSignInCode } from '../../dev/memory-mailer.ts';
import { createEmail } from '../support/scenarios.ts';
import {
  createConfirmedPurchase,
  createDebit,
  createDraftCampaign,
  createPendingPurchase,
  createVoucher,
} from './fixtures.ts';

// Who may call each route, written from the product's rules and never read from the routes.

const NON_MEMBERS = ['customer', 'invited', 'revoked', 'otherOwner'];
const REPRESENTATIVES = ['noPermission', 'issue', 'validate', 'purchases', 'campaigns', 'everyPermission'];

function assignOutcome(callerNames, outcome) {
  return Object.fromEntries(callerNames.map((name) => [name, outcome]));
}

/** Every signed-in caller gets `outcome`. */
function expectForUsers(outcome) {
  return {
    anonymous: 'unauthenticated',
    ...assignOutcome([...NON_MEMBERS, ...REPRESENTATIVES, 'owner'], outcome),
  };
}

const ANY_USER = expectForUsers('success');
const ANYONE = { ...ANY_USER, anonymous: 'success' };
const ANY_MEMBER = { ...ANY_USER, ...assignOutcome(NON_MEMBERS, 'membership_inactive') };
const OWNER = { ...ANY_MEMBER, ...assignOutcome(REPRESENTATIVES, 'permission_denied') };

function allowPermissions(...permissions) {
  return { ...OWNER, ...assignOutcome([...permissions, 'everyPermission'], 'success') };
}

/** A record that belongs to one user does not exist for the others. */
function allowOnlyCaller(callerName) {
  return { ...expectForUsers('not_found'), [callerName]: 'success' };
}

const ISSUE = allowPermissions('issue');
const VALIDATE = allowPermissions('validate');
const PURCHASES = allowPermissions('purchases');
const CAMPAIGNS = allowPermissions('campaigns');

async function createVerification({ server }) {
  const email = createEmail();
  await server.anonymous.post('/auth/request-code', { email });
  return { email, code: findSignInCode(server.mailer, email) };
}

const getCampaignId = ({ campaign }) => campaign.id;
const getVoucherId = ({ voucher }) => voucher.id;
const getInvitationId = ({ callers }) => callers.invited.membershipId;

/**
 * One row per operation of openapi.json.
 * - `expected`: each caller's outcome, which is `success` or an error code.
 * - `id`, `body`, `headers`: the parts of a valid request. `id` fills the path parameter.
 *   A function is called with `(scenario, caller)` before each request.
 * - `crossBusiness`: the outcome for another business's owner who sends the request in their own
 *   business. A business route with an `id` expects `not_found` without stating it.
 */
export const ACCESS_TABLE = {
  'GET /health': { expected: ANYONE },
  'POST /auth/request-code': { expected: ANYONE, body: () => ({ email: createEmail() }) },
  'POST /auth/verify': { expected: ANYONE, body: createVerification },
  'POST /auth/sign-out': { expected: ANY_USER },
  'POST /auth/sign-out-everywhere': { expected: ANY_USER },

  'GET /me': { expected: ANY_USER },
  'PATCH /me': { expected: ANY_USER, body: { displayName: 'Ana' } },
  'GET /me/export': { expected: ANY_USER },
  'GET /me/deletion-preview': { expected: ANY_USER },
  'POST /me/deletion-request': {
    expected: { ...ANY_USER, owner: 'invalid_state', otherOwner: 'invalid_state' },
  },
  'DELETE /me/deletion-request': { expected: ANY_USER },
  'POST /businesses': { expected: ANY_USER, body: { name: 'Filial', timezone: 'America/Bahia' } },
  'POST /invitations/{membershipId}/accept': { expected: allowOnlyCaller('invited'), id: getInvitationId },
  'POST /invitations/{membershipId}/decline': { expected: allowOnlyCaller('invited'), id: getInvitationId },
  'POST /memberships/{membershipId}/leave': {
    expected: allowOnlyCaller('validate'),
    id: ({ callers }) => callers.validate.membershipId,
  },

  'GET /vouchers': { expected: ANY_USER },
  'GET /vouchers/{id}': { expected: allowOnlyCaller('customer'), id: getVoucherId },
  'GET /activity': { expected: ANY_USER },
  'POST /present-token': {
    expected: allowOnlyCaller('customer'),
    body: ({ voucher }) => ({ voucherId: voucher.id }),
  },

  'GET /dashboard': { expected: ANY_MEMBER },
  'POST /customers/lookup': {
    expected: allowPermissions('issue', 'purchases'),
    body: { query: 'ana@example.com' },
  },

  'GET /campaigns': { expected: CAMPAIGNS },
  'POST /campaigns': {
    expected: CAMPAIGNS,
    body: { name: 'Natal', category: 'gift', color: '#B83A26', defaultValueCents: 1000 },
  },
  'GET /campaigns/{id}': { expected: CAMPAIGNS, id: getCampaignId },
  'PATCH /campaigns/{id}': { expected: CAMPAIGNS, id: getCampaignId, body: { name: 'Natal' } },
  'DELETE /campaigns/{id}': { expected: CAMPAIGNS, id: createDraftCampaign },

  'GET /campaigns/issuable': { expected: ISSUE },
  'GET /campaigns/names': { expected: ISSUE },
  'POST /campaigns/{id}/imports': {
    expected: ISSUE,
    id: getCampaignId,
    body: () => `email\n${createEmail()}\n`,
    headers: { 'content-type': 'text/csv' },
  },
  'POST /vouchers': {
    expected: ISSUE,
    body: ({ campaign }) => ({ campaignId: campaign.id, customerEmail: createEmail() }),
    crossBusiness: 'not_found',
  },
  'GET /business/vouchers': { expected: ISSUE },
  'GET /business/vouchers/{id}': { expected: ISSUE, id: getVoucherId },
  'PATCH /business/vouchers/{id}': {
    expected: ISSUE,
    id: getVoucherId,
    body: { presentationAllowed: false },
  },
  'POST /business/vouchers/{id}/cancel': { expected: ISSUE, id: createVoucher },

  'POST /redeem/preview': {
    expected: VALIDATE,
    body: async ({ createToken }) => ({ token: await createToken() }),
    crossBusiness: 'business_mismatch',
  },
  'POST /redeem': {
    expected: VALIDATE,
    body: async ({ createToken }) => ({ token: await createToken(), amountCents: 100 }),
    crossBusiness: 'business_mismatch',
  },
  // Any member may ask, so that one who lost `validate` learns the outcome of their own debit.
  'GET /redeem/{idempotencyKey}': {
    expected: {
      ...VALIDATE,
      ...assignOutcome(['noPermission', 'issue', 'purchases', 'campaigns'], 'not_found'),
    },
    id: async (scenario, caller) => (await createDebit(scenario, caller)).idempotencyKey,
  },
  'GET /business/transactions': { expected: VALIDATE },
  'GET /business/transactions/summary': { expected: VALIDATE },
  'POST /business/transactions/{id}/reverse': {
    expected: VALIDATE,
    id: async (scenario, caller) => (await createDebit(scenario, caller)).id,
    body: { reason: 'other' },
  },

  'GET /purchases': { expected: PURCHASES },
  'POST /purchases': {
    expected: PURCHASES,
    body: { amountCents: 1000, method: 'manual', tenderType: 'cash' },
  },
  'GET /purchases/{id}': { expected: PURCHASES, id: createPendingPurchase },
  'GET /purchases/options': { expected: PURCHASES },
  'POST /purchases/{id}/payment-link': { expected: PURCHASES, id: createPendingPurchase },
  'POST /purchases/{id}/confirm': { expected: OWNER, id: createPendingPurchase },
  'POST /purchases/{id}/fail': { expected: OWNER, id: createPendingPurchase },
  'POST /purchases/{id}/refund': {
    expected: OWNER,
    id: createConfirmedPurchase,
  },
  // No session replaces the provider's signature.
  'POST /purchases/notify': {
    expected: { ...expectForUsers('invalid_signature'), anonymous: 'invalid_signature' },
    body: { type: 'payment.approved' },
  },

  'GET /members': { expected: OWNER },
  'POST /members': { expected: OWNER, body: () => ({ email: createEmail(), permissions: [] }) },
  'GET /members/{id}': { expected: OWNER, id: getInvitationId },
  'PATCH /members/{id}': { expected: OWNER, id: getInvitationId, body: { permissions: [] } },
  'POST /members/{id}/resend': { expected: OWNER, id: getInvitationId },
  'POST /members/{id}/revoke': { expected: OWNER, id: getInvitationId },

  'GET /business': { expected: OWNER },
  'PATCH /business': { expected: OWNER, body: { name: 'Filial' } },
  'GET /business/pix': { expected: OWNER },
  'PUT /business/pix': { expected: OWNER, body: { pixKey: 'pix@example.com', pixCity: 'Recife' } },
  'DELETE /business/pix': { expected: OWNER },
  'GET /business/ownership-options': { expected: OWNER },
  'POST /business/transfer': {
    expected: OWNER,
    body: ({ callers }) => ({ membershipId: callers.validate.membershipId }),
    crossBusiness: 'not_found',
  },
  'POST /business/close': { expected: OWNER },
  'GET /business/report': { expected: OWNER },
  'GET /business/exports/transactions.csv': { expected: OWNER },
  'GET /business/exports/vouchers.csv': { expected: OWNER },
  'GET /business/exports/purchases.csv': { expected: OWNER },
};

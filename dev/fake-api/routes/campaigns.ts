import { filterByBusiness } from '@/dev/fake-api/routing';
import type { Campaign, Permission } from '@/types/api';
import { completeRules, createCampaign, getLocalDateFromToday, issueVoucher } from '../records';
import { createPage, defineRoute, FakeRefusal, requireRecord, type FakeRequest } from '../routing';
import { findVoucher, serializeCampaign, serializeCustomer, serializeVoucher } from '../serializers';
import type { FakeState } from '../state';

/** The `Idempotency-Key` that created each stored campaign. */
const idempotencyKeys = new WeakMap<object, string | null>();

function listCampaigns({ state, requireMember }: FakeRequest, permission: Permission): Campaign[] {
  return filterByBusiness(state.campaigns, requireMember(permission)).map((campaign) =>
    serializeCampaign(state, campaign),
  );
}

function findCampaign({ state, pathParameter, requireMember }: FakeRequest): FakeState['campaigns'][number] {
  return requireRecord(
    filterByBusiness(state.campaigns, requireMember('campaigns')).find(({ id }) => id === pathParameter),
  );
}

/** Brazilian numbers only. Returns E.164. */
function parsePhone(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^(0|55(?=\d{10}))/, '');
  if (/^\d{2}[6-9]\d{7}$/.test(digits))
    throw new FakeRefusal('invalid_request', { field: 'query', reason: 'phone_missing_ninth_digit' });
  return `+55${digits}`;
}

export const campaignRoutes = [
  defineRoute('get', '/campaigns', (request) => {
    const campaigns = listCampaigns(request, 'campaigns').filter(
      ({ status }) => status === (request.query.get('status') ?? status),
    );
    return createPage(campaigns, request.query);
  }),

  defineRoute('get', '/campaigns/issuable', (request) => {
    const today = getLocalDateFromToday(0);
    const campaigns = listCampaigns(request, 'issue').filter(
      ({ isIssuing, rules }) => isIssuing && today <= (rules.expiryDate ?? today),
    );
    return createPage(campaigns, request.query);
  }),

  defineRoute('get', '/campaigns/names', (request) =>
    createPage(
      listCampaigns(request, 'issue').filter(({ status }) => status !== 'draft'),
      request.query,
    ),
  ),

  defineRoute('post', '/campaigns', ({ state, body, idempotencyKey, requireMember }) => {
    const member = requireMember('campaigns');
    const replay = state.campaigns.find(
      (row) => idempotencyKey && idempotencyKeys.get(row) === idempotencyKey,
    );
    const campaign = replay ?? createCampaign(state, member, body);
    idempotencyKeys.set(campaign, idempotencyKey);
    return serializeCampaign(state, campaign);
  }),

  defineRoute('get', '/campaigns/{id}', (request) => serializeCampaign(request.state, findCampaign(request))),

  defineRoute('patch', '/campaigns/{id}', (request) => {
    const campaign = findCampaign(request);
    Object.assign(campaign, request.body, { rules: completeRules(request.body.rules ?? campaign.rules) });
    return serializeCampaign(request.state, campaign);
  }),

  defineRoute('delete', '/campaigns/{id}', (request) => {
    const { campaigns } = request.state;
    campaigns.splice(campaigns.indexOf(findCampaign(request)), 1);
  }),

  defineRoute('post', '/customers/lookup', ({ state, body: { query }, requireMember }) => {
    requireMember('issue', 'purchases');
    const users = query.includes('@')
      ? state.users.filter(({ email }) => email === query)
      : state.users.filter(({ phone }) => phone === parsePhone(query));
    return {
      items: users.map(({ id, email }) => ({
        id,
        displayName: serializeCustomer(state, id).displayName ?? '',
        maskedEmail: email.replace(/^(..)[^@]*/, '$1•••'),
      })),
    };
  }),

  defineRoute('post', '/vouchers', ({ state, body, idempotencyKey, requireMember }) => {
    const member = requireMember('issue');
    const replay = state.transactions.find((row) => idempotencyKey && row.idempotencyKey === idempotencyKey);
    return serializeVoucher(
      state,
      replay ? findVoucher(state, replay.voucherId) : issueVoucher(state, member, body, idempotencyKey),
    );
  }),
];

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { memberships } from '../../src/db/schema/businesses.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { createClient } from './server.ts';

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Returns the body of a response that the test needs to have succeeded. */
export function getSuccessBody(response) {
  expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
  return response.body;
}

export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

/** A signed-in user: a client with `id` and `email`. */
export async function createUser(server, fields = {}) {
  const now = server.clock.getTime();
  const [user] = await server.database
    .insert(users)
    .values({ email: createEmail(), createdAt: now, firstSignedInAt: now, ...fields })
    .returning();
  const token = await createSession(server.database, user.id, now);
  return {
    id: user.id,
    email: user.email,
    ...createClient(server.app, { authorization: `Bearer ${token}` }),
  };
}

/** The same user, sending `X-Business-Id`. */
export function selectBusiness(server, user, businessId) {
  return {
    ...user,
    businessId,
    ...createClient(server.app, { ...user.headers, 'x-business-id': businessId }),
  };
}

/** The owner of a new business in São Paulo. */
export async function createOwner(server, businessFields = {}) {
  const user = await createUser(server, { displayName: 'Helena Martins' });
  const response = await user.post('/businesses', {
    name: 'Café Aurora',
    timezone: 'America/Sao_Paulo',
    ...businessFields,
  });
  return selectBusiness(server, user, getSuccessBody(response).id);
}

export async function createRepresentative(server, { businessId }, permissions, status = 'active') {
  const user = await createUser(server, { displayName: 'Caio Ribeiro' });
  const [membership] = await server.database
    .insert(memberships)
    .values({
      businessId,
      userId: user.id,
      role: 'representative',
      permissions,
      status,
      createdAt: server.clock.getTime(),
    })
    .returning();
  return { ...selectBusiness(server, user, businessId), membershipId: membership.id };
}

export async function createCampaign(member, fields = {}) {
  const defaults = {
    name: 'Birthday treat',
    category: 'food',
    color: '#0F766E',
    defaultValueCents: 5000,
    status: 'active',
  };
  return getSuccessBody(await member.post('/campaigns', { ...defaults, ...fields }));
}

/** A business, a campaign, and a customer with a voucher of 5000 cents unless `voucherFields` differ. */
export async function createVoucherScenario(server, voucherFields = {}, businessFields = {}) {
  const owner = await createOwner(server, businessFields);
  const campaign = await createCampaign(owner);
  const customer = await createUser(server, { displayName: 'Marina Souza' });
  const voucher = getSuccessBody(
    await owner.post('/vouchers', {
      campaignId: campaign.id,
      customerEmail: customer.email,
      ...voucherFields,
    }),
  );

  const readVoucher = async () => getSuccessBody(await customer.get(`/vouchers/${voucher.id}`));
  const createToken = async () =>
    getSuccessBody(await customer.post('/present-token', { voucherId: voucher.id })).token;
  /** Debits with a fresh token, and returns the response. */
  const redeem = async (amountCents, { member = owner, ...fields } = {}) =>
    member.post('/redeem', { token: await createToken(), amountCents, ...fields });

  return {
    owner,
    campaign,
    customer,
    voucher,
    code: (await readVoucher()).code,
    readVoucher,
    createToken,
    redeem,
  };
}

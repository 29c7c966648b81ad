import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

export function createEmail(name = 'user') {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the real server. Each method resolves to the body, and throws on a refusal. */
function createClient(headers) {
  async function sendRequest(method, path, body) {
    const response = await fetch(API_URL + path, {
      method,
      headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    headers,
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
  };
}

/** A session for `email`, which can be a seeded test login. */
export async function signIn(email) {
  const { token, user } = await createClient({}).post('/dev/sessions', email);
  return { id: user.id, email, token, ...createClient({ authorization: `Bearer ${token}` }) };
}

export async function createUser(displayName = 'Marina Souza') {
  const user = await signIn(createEmail());
  if (displayName) await user.patch('/me', { displayName });
  return user;
}

/** The same user, acting for a business. */
export function selectBusiness(user, businessId) {
  return { ...user, businessId, ...createClient({ ...user.headers, 'x-business-id': businessId }) };
}

/** A seeded test login, acting for its first business. */
export async function signInAsMember(email) {
  const user = await signIn(email);
  return selectBusiness(user, (await user.get('/me')).memberships[0].businessId);
}

export async function createOwner(name = 'Café Aurora') {
  const user = await createUser('Helena Martins');
  return selectBusiness(user, (await user.post('/businesses', { name, timezone: 'America/Sao_Paulo' })).id);
}

export function createCampaign(member, fields = {}) {
  const defaults = {
    name: 'Birthday treat',
    category: 'food',
    color: '#0F766E',
    defaultValueCents: 5000,
    status: 'active',
  };
  return member.post('/campaigns', { ...defaults, ...fields });
}

/** A business, a campaign, and a customer with a voucher of 5000 cents unless the fields differ. */
export async function createVoucherScenario(
  voucherFields = {},
  { businessName, customerName, campaignFields } = {},
) {
  const [owner, customer] = await Promise.all([createOwner(businessName), createUser(customerName)]);
  const campaign = await createCampaign(owner, campaignFields);
  const voucher = await owner.post('/vouchers', {
    campaignId: campaign.id,
    customerEmail: customer.email,
    ...voucherFields,
  });
  const readVoucher = () => customer.get(`/vouchers/${voucher.id}`);
  const createToken = async () => (await customer.post('/present-token', { voucherId: voucher.id })).token;
  const redeem = async (amountCents, fields) =>
    owner.post('/redeem', { token: await createToken(), amountCents, ...fields });
  return {
    owner,
    customer,
    campaign,
    voucher,
    code: (await readVoucher()).code,
    readVoucher,
    createToken,
    redeem,
  };
}

/** The e-mails sent to `email`, newest first. */
export async function readInbox(email) {
  return (await createClient({}).get('/dev/inbox.json')).filter((message) => message.to === email);
}

export async function readSignInCode(email) {
  const { subject } = (await readInbox(email)).find((message) => /^\d{6} /.test(message.subject));
  return subject.slice(0, 6);
}

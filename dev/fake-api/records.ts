import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import type { Membership, NewCampaignInput, NewRulesInput, NewVoucherInput, Rules, User } from '@/types/api';
import { convertToLocalDate, parseLocalDate } from '@/utils/dates';
import { requireRecord } from './routing';
import type { FakeState, StoredTransaction, StoredVoucher } from './state';

// Creates records, for routes, sample data and tests. Every business is in the device's time zone.

export function getLocalDateFromToday(dayCount: number): string {
  return convertToLocalDate(addDays(new Date(), dayCount));
}

export function findOrCreateUser(state: FakeState, email: string, fields: Partial<User> = {}): User {
  const existingUser = state.users.find((user) => user.email === email);
  if (existingUser) return existingUser;
  const user: User = {
    id: state.generateId(),
    email,
    phone: null,
    displayName: null,
    locale: null,
    emailNotificationsEnabled: true,
    createdAt: new Date().toISOString(),
    deletionRequestedAt: null,
    erasureDueAt: null,
    ...fields,
  };
  state.users.push(user);
  return user;
}

export function createSession(state: FakeState, user: User): string {
  const token = state.generateId();
  state.userIdsByToken.set(token, user.id);
  return token;
}

/** Returns the owner's membership, which is all that the fake stores of a business. */
export function createBusiness(state: FakeState, owner: User, businessName: string): Membership {
  const membership: Membership = {
    id: state.generateId(),
    businessId: state.generateId(),
    businessName,
    timezone: 'America/Sao_Paulo',
    userId: owner.id,
    role: 'owner',
    permissions: ['issue', 'validate', 'purchases', 'campaigns'],
    status: 'active',
  };
  state.memberships.push(membership);
  return membership;
}

export function addRepresentative(
  state: FakeState,
  owner: Membership,
  user: User,
  fields: Pick<Membership, 'permissions'> & Partial<Membership>,
): Membership {
  const membership: Membership = {
    ...owner,
    id: state.generateId(),
    userId: user.id,
    role: 'representative',
    ...fields,
  };
  state.memberships.push(membership);
  return membership;
}

export function completeRules({
  minSpendCents = null,
  maxPerUseCents = null,
  weekdays = null,
  expiryDate = null,
  singleUse = false,
}: NewRulesInput = {}): Rules {
  const expiresAt = expiryDate && endOfDay(parseLocalDate(expiryDate)).toISOString();
  return { minSpendCents, maxPerUseCents, weekdays, expiryDate, expiresAt, singleUse };
}

export function createCampaign(
  state: FakeState,
  { businessId }: Membership,
  fields: NewCampaignInput,
): FakeState['campaigns'][number] {
  const campaign = {
    id: state.generateId(),
    businessId,
    terms: '',
    presentationAllowed: true,
    validityDays: null,
    startsAt: getLocalDateFromToday(0),
    endsAt: null,
    status: 'draft' as const,
    createdAt: new Date().toISOString(),
    ...fields,
    rules: completeRules(fields.rules),
  };
  state.campaigns.push(campaign);
  return campaign;
}

/** Appends a ledger row and applies it to the voucher's amounts and status. */
export function appendTransaction(
  state: FakeState,
  voucher: StoredVoucher,
  fields: Pick<StoredTransaction, 'type' | 'amountCents' | 'actorUserId'> & Partial<StoredTransaction>,
): StoredTransaction {
  const { type, amountCents, reversedType, reason } = fields;
  const changeCents = type === 'issue' || type === 'reversal' ? amountCents : -amountCents;
  voucher.balanceCents += changeCents;
  if (type === 'redeem' || reversedType === 'redeem') voucher.redeemedCents -= changeCents;
  voucher.status = voucher.balanceCents > 0 ? 'active' : 'used';
  if (type === 'cancel' && reason !== 'single_use') voucher.status = 'cancelled';

  const transaction: StoredTransaction = {
    id: state.generateId(),
    voucherId: voucher.id,
    businessId: voucher.businessId,
    reason: null,
    balanceAfterCents: voucher.balanceCents,
    billCents: null,
    reversesTransactionId: null,
    reversedType: null,
    idempotencyKey: null,
    createdAt: new Date().toISOString(),
    localDate: getLocalDateFromToday(0),
    ...fields,
  };
  state.transactions.push(transaction);
  return transaction;
}

export function issueVoucher(
  state: FakeState,
  member: Membership,
  request: NewVoucherInput,
  idempotencyKey: string | null = null,
): StoredVoucher {
  const campaign = requireRecord(
    state.campaigns.find(
      ({ id, businessId }) => id === request.campaignId && businessId === member.businessId,
    ),
  );
  const {
    customerEmail,
    customerUserId,
    rules,
    validityDays = rules ? null : campaign.validityDays,
    valueCents = campaign.defaultValueCents,
    ...overrides
  } = request;
  const customer = customerEmail
    ? findOrCreateUser(state, customerEmail)
    : requireRecord(state.users.find(({ id }) => id === customerUserId));
  const validity = validityDays !== null && { expiryDate: getLocalDateFromToday(validityDays) };

  const voucher: StoredVoucher = {
    id: state.generateId(),
    businessId: member.businessId,
    businessName: member.businessName,
    campaignName: campaign.name,
    customerUserId: customer.id,
    code: `K7MP${2222 + state.vouchers.length}`,
    valueCents,
    balanceCents: 0,
    redeemedCents: 0,
    category: campaign.category,
    color: campaign.color,
    terms: campaign.terms,
    presentationAllowed: campaign.presentationAllowed,
    rules: completeRules({ ...(rules ?? campaign.rules), ...validity }),
    status: 'active',
    purchaseId: null,
    issuedBy: member.userId,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  state.vouchers.push(voucher);
  appendTransaction(state, voucher, {
    type: 'issue',
    amountCents: valueCents,
    actorUserId: member.userId,
    idempotencyKey,
  });
  return voucher;
}

export function debitVoucher(
  state: FakeState,
  voucher: StoredVoucher,
  fields: Pick<StoredTransaction, 'amountCents' | 'actorUserId'> & Partial<StoredTransaction>,
): StoredTransaction {
  const redeem = appendTransaction(state, voucher, { type: 'redeem', ...fields });
  if (voucher.rules.singleUse && voucher.balanceCents > 0) {
    appendTransaction(state, voucher, {
      type: 'cancel',
      reason: 'single_use',
      amountCents: voucher.balanceCents,
      actorUserId: fields.actorUserId,
    });
  }
  return redeem;
}

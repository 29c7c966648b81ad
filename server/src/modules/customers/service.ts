import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { ApiError, requireRecord } from '../../errors.ts';
import type { Member } from '../auth/sessions.ts';
import { enforceRateLimits, type RateLimit } from '../rate-limits/service.ts';
import { findOrCreateUsers, lockUnerasedUser } from '../users/service.ts';
import { maskEmail, shortenName, type Person } from './privacy.ts';
import type { Contact, CustomerMatch } from './schemas.ts';

const LOOKUPS: RateLimit = { name: 'customer_lookups', maxAttempts: 300, windowSeconds: 3600 };
const MAX_MATCH_COUNT = 20;

/** A phone can match several users, because phones are not verified. */
export async function lookUpCustomers(
  context: Context,
  member: Member,
  contact: Contact,
): Promise<CustomerMatch[]> {
  // Counted per user, since anyone can create more businesses.
  await enforceRateLimits(context, [{ limit: LOOKUPS, subject: member.userId }]);
  const isMatch =
    contact.email === undefined ? eq(users.phone, contact.phone) : eq(users.email, contact.email);
  const rows = await context.database
    .select()
    .from(users)
    .where(and(isMatch, isNotNull(users.firstSignedInAt)))
    .orderBy(users.id)
    .limit(MAX_MATCH_COUNT);

  return rows.map(({ id, displayName, email }) => {
    const maskedEmail = maskEmail(email ?? '');
    return { id, displayName: displayName ? shortenName(displayName) : maskedEmail, maskedEmail };
  });
}

export interface CustomerReference {
  customerEmail?: string | undefined;
  customerUserId?: string | undefined;
}

export interface ResolvedCustomer {
  customerUserId: string;
  isCustomerEmailVisible: boolean;
  person: Person;
}

/** Finds or creates the customer, who stays locked against erasure until `transaction` ends. */
export async function resolveCustomer(
  transaction: Executor,
  { customerEmail, customerUserId }: CustomerReference,
  now: Date,
): Promise<ResolvedCustomer> {
  if (customerEmail !== undefined && customerUserId === undefined) {
    const getUser = await findOrCreateUsers(transaction, [customerEmail], now);
    const person = getUser(customerEmail);
    return { customerUserId: person.id, isCustomerEmailVisible: true, person };
  }
  if (customerUserId !== undefined && customerEmail === undefined) {
    const person = requireRecord(await lockUnerasedUser(transaction, customerUserId));
    return { customerUserId, isCustomerEmailVisible: false, person };
  }
  throw new ApiError('invalid_request', {
    message: 'Exactly one of customerEmail and customerUserId is required.',
    field: 'customerEmail',
  });
}

import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getOnlyRow, runInTransaction } from '../../db/database.ts';
import { users } from '../../db/schema/users.ts';
import { getAccount } from '../users/service.ts';
import type { SignInResult, Verification } from './schemas.ts';
import { createSession } from './sessions.ts';
import { consumeSignInCode } from './sign-in-codes.ts';

/** Creates the account at the first sign-in, unless a voucher or an invitation already did. */
export async function openSession(
  context: Context,
  { email, locale }: Omit<Verification, 'code'>,
): Promise<SignInResult> {
  const now = context.clock.getTime();

  return runInTransaction(context.database, async (transaction) => {
    const user = await transaction
      .insert(users)
      .values({ email, locale, createdAt: now, firstSignedInAt: now })
      .onConflictDoUpdate({
        target: users.email,
        set: {
          firstSignedInAt: sql`coalesce(${users.firstSignedInAt}, excluded.first_signed_in_at)`,
          locale: sql`coalesce(${users.locale}, excluded.locale)`,
        },
      })
      .returning({ id: users.id })
      .then(getOnlyRow);
    const token = await createSession(transaction, user.id, now);
    return { token, ...(await getAccount(transaction, user.id)) };
  });
}

export async function signIn(context: Context, verification: Verification): Promise<SignInResult> {
  await consumeSignInCode(context, verification.email, verification.code);
  return openSession(context, verification);
}

import { subDays } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { rateLimitCounters, sessions, signInCodes } from '../../db/schema/auth.ts';
import { presentTokens, vouchers } from '../../db/schema/vouchers.ts';
import { SESSION_IDLE_DAYS } from '../auth/sessions.ts';
import { cacheDailyMovements } from '../reports/movement-cache.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      run_nightly_maintenance: unknown;
    }
  }
}

async function markExpiredVouchers({ database, clock }: Context): Promise<void> {
  await database
    .update(vouchers)
    .set({ status: 'expired' })
    .where(and(eq(vouchers.status, 'active'), lt(vouchers.expiresAt, clock.getTime())));
}

async function deleteExpiredCredentials({ database, clock }: Context): Promise<void> {
  const now = clock.getTime();
  await database.delete(presentTokens).where(lt(presentTokens.redeemableUntil, now));
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(sessions).where(lt(sessions.lastUsedAt, subDays(now, SESSION_IDLE_DAYS)));
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.windowEndsAt, now));
}

export function createMaintenanceTasks(context: Context): TaskList {
  return {
    async run_nightly_maintenance() {
      await markExpiredVouchers(context);
      await deleteExpiredCredentials(context);
      await cacheDailyMovements(context);
    },
  };
}

import { sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/database.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { expiryReminders } from '../../db/schema/reminders.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { enqueueJobs } from '../../jobs/queue.ts';

const REMINDER_LEAD_DAYS = 7;

/**
 * Queues one reminder per active voucher whose reminder day has come, or was missed. A voucher
 * issued on that day or later gets none: its "voucher received" e-mail has just given the expiry.
 */
export async function queueExpiryReminders({ database, clock }: Context): Promise<void> {
  const now = sql`${clock.getTime()}::timestamptz`;
  const reminderDate = sql`${vouchers.expiryDate} - ${REMINDER_LEAD_DAYS}::integer`;

  await runInTransaction(database, async (transaction) => {
    const { rows } = await transaction.execute<{ voucherId: string }>(sql`
      insert into ${expiryReminders} (voucher_id, business_id)
      select ${vouchers.id}, ${vouchers.businessId}
      from ${vouchers} join ${businesses} on ${businesses.id} = ${vouchers.businessId}
      where ${vouchers.status} = 'active'
        and ${vouchers.expiresAt} >= ${now}
        and ${reminderDate} <= (${now} at time zone ${businesses.timezone})::date
        and ${reminderDate} > (${vouchers.createdAt} at time zone ${businesses.timezone})::date
      order by ${vouchers.id}
      on conflict do nothing
      returning voucher_id as "voucherId"`);
    await enqueueJobs(transaction, 'send_expiry_reminder', rows);
  });
}

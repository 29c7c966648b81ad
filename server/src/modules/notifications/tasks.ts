import { eq, sql } from 'drizzle-orm';
import type { Job, TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/database.ts';
import { transactions } from '../../db/schema/transactions.ts';
import { users } from '../../db/schema/users.ts';
import { vouchers } from '../../db/schema/vouchers.ts';
import { sendOrDeferMail } from '../../mail/delivery.ts';
import { composeMail, DEFAULT_LOCALE, type MailContent } from '../../mail/layout.ts';
import { getEffectiveStatus } from '../redemptions/rules.ts';
import { selectTransactionRecords } from '../transactions/records.ts';
import { selectVoucherRecords, type VoucherRecord } from '../vouchers/records.ts';
import { getDownloadUrl, getUnsubscribeUrl } from './links.ts';
import { CUSTOMER_MAIL_TEXTS, type CustomerMailTexts } from './mail.ts';
import { queueExpiryReminders } from './reminders.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_voucher_received: { voucherId: string };
      send_voucher_cancelled: { transactionId: string };
      send_debit_receipt: { transactionId: string };
      send_expiry_reminder: { voucherId: string };
      queue_expiry_reminders: unknown;
    }
  }
}

const getVoucherQuery = definePreparedQuery((executor) =>
  selectVoucherRecords(executor)
    .where(eq(vouchers.id, sql.placeholder('voucherId')))
    .prepare('select_mail_voucher'),
);

const getTransactionQuery = definePreparedQuery((executor) =>
  selectTransactionRecords(executor)
    .where(eq(transactions.id, sql.placeholder('transactionId')))
    .prepare('select_mail_transaction'),
);

const getRecipientQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_mail_recipient'),
);

/** Sends nothing to a customer who was erased or has unsubscribed. */
async function notifyCustomer(
  context: Context,
  job: Job,
  { voucher }: VoucherRecord,
  getContent: (texts: CustomerMailTexts) => MailContent,
): Promise<void> {
  const { config, database } = context;
  const recipient = getOnlyRow(await getRecipientQuery(database).execute({ userId: voucher.customerUserId }));
  if (recipient.email === null || !recipient.emailNotificationsEnabled) return;

  const locale = recipient.locale ?? DEFAULT_LOCALE;
  const texts = CUSTOMER_MAIL_TEXTS[locale];
  const message = composeMail(recipient.email, locale, {
    ...getContent(texts),
    action: { label: texts.openAppLabel, url: getDownloadUrl(config) },
    unsubscribe: { label: texts.unsubscribeLabel, url: getUnsubscribeUrl(config, recipient.id) },
  });
  await sendOrDeferMail(context, job, { businessId: voucher.businessId, recipient, message });
}

/** A job can run days after its cause, so each one reads the current state. */
export function createNotificationTasks(context: Context): TaskList {
  const { database, clock } = context;
  return {
    async send_voucher_received(payload, { job }) {
      const record = getOnlyRow(await getVoucherQuery(database).execute(payload));
      const status = getEffectiveStatus(record.voucher, clock.getTime());
      if (status === 'cancelled' || status === 'expired') return;
      await notifyCustomer(context, job, record, (texts) => texts.describeReceivedVoucher(record));
    },
    async send_voucher_cancelled(payload, { job }) {
      const record = getOnlyRow(await getTransactionQuery(database).execute(payload));
      await notifyCustomer(context, job, record, (texts) => texts.describeCancellation(record));
    },
    async send_debit_receipt(payload, { job }) {
      const record = getOnlyRow(await getTransactionQuery(database).execute(payload));
      await notifyCustomer(context, job, record, (texts) => texts.describeDebit(record));
    },
    async send_expiry_reminder(payload, { job }) {
      const record = getOnlyRow(await getVoucherQuery(database).execute(payload));
      const { expiryDate } = record.voucher;
      if (expiryDate === null || getEffectiveStatus(record.voucher, clock.getTime()) !== 'active') return;
      await notifyCustomer(context, job, record, (texts) => texts.describeExpiry(record, expiryDate));
    },
    queue_expiry_reminders: () => queueExpiryReminders(context),
  };
}

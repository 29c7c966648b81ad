import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database.ts';
import { countDeferredMails } from '../../src/mail/delivery.ts';
import { recordIssues } from '../../src/modules/ledger/issue.ts';
import { findOrCreateUsers } from '../../src/modules/users/service.ts';
import { loadVoucherTemplate } from '../../src/modules/vouchers/template.ts';
import {
  createCampaign,
  createEmail,
  createOwner,
  createUser,
  createVoucherScenario,
  selectBusiness,
} from '../support/scenarios.ts';
import { startTestServer } from '../support/server.ts';
import { deliverMails, listJobs, makeJobsDue } from './support.ts';

const server = await startTestServer();

beforeEach(async () => {
  await server.database.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
  server.mailer.messages.length = 0;
});

function createEmails(count) {
  return Array.from({ length: count }, createEmail);
}

async function issueVouchers(owner, emails) {
  const now = server.clock.getTime();
  const campaignId = (await createCampaign(owner)).id;
  await runInTransaction(server.database, async (transaction) => {
    const template = await loadVoucherTemplate(transaction, owner.businessId, { campaignId }, now);
    const getUser = await findOrCreateUsers(transaction, emails, now);
    const recipients = emails.map((email) => ({
      customerUserId: getUser(email).id,
      isCustomerEmailVisible: true,
    }));
    await recordIssues(transaction, template, owner.id, recipients);
  });
}

/** An owner whose business has sent `mailCount` e-mails to unverified addresses today. */
async function createOwnerWithSentMails(mailCount) {
  const owner = await createOwner(server);
  await issueVouchers(owner, createEmails(1));
  await server.runJobs();
  await server.database.execute(sql`update rate_limit_counters set attempt_count = ${mailCount}`);
  return owner;
}

test('500 e-mails to unverified addresses go out in a day, and the others the day after', async () => {
  await issueVouchers(await createOwner(server), createEmails(503));

  await server.runJobs();
  expect(server.mailer.messages).toHaveLength(500);

  server.clock.advanceSeconds(86_400);
  await makeJobsDue(server);
  await server.runJobs();
  expect(new Set(server.mailer.messages.map(({ to }) => to)).size).toBe(503);
  expect(server.mailer.messages).toHaveLength(503);
}, 120_000);

test('a deferred e-mail is scheduled for the end of the window', async () => {
  const owner = await createOwnerWithSentMails(500);
  server.clock.advanceSeconds(80_000);
  await issueVouchers(owner, createEmails(1));

  await server.runJobs();

  const [job] = await listJobs(server);
  expect(Date.parse(job.run_at) - Date.parse(job.created_at)).toBe(6_400_000);
});

test('the businesses of one owner share the limit', async () => {
  const owner = await createOwnerWithSentMails(500);
  const { body } = await owner.post('/businesses', { name: 'Bar Aurora', timezone: 'America/Sao_Paulo' });
  const email = createEmail();

  await issueVouchers(selectBusiness(server, owner, body.id), [email]);

  expect(await deliverMails(server, email)).toHaveLength(0);
});

test('the limit does not delay an e-mail to a user who has signed in', async () => {
  const owner = await createOwnerWithSentMails(500);
  const { email } = await createUser(server);

  await issueVouchers(owner, [email]);

  expect(await deliverMails(server, email)).toHaveLength(1);
});

test('the count of deferred e-mails leaves out verified addresses and what the limit still allows', async () => {
  const owner = await createOwnerWithSentMails(497);
  const emails = [(await createUser(server)).email, ...createEmails(10)];

  expect(await countDeferredMails(server.context, owner.businessId, emails)).toBe(7);
});

test('a single e-mail goes ahead of a bulk issue that was queued before it', async () => {
  await issueVouchers(await createOwner(server), createEmails(20));
  const { customer } = await createVoucherScenario(server);

  await server.runJobs();

  expect(server.mailer.messages[0].to).toBe(customer.email);
});

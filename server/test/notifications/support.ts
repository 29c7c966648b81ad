import { sql } from 'drizzle-orm';

/** Runs the due jobs, and returns every message that `email` has received. */
export async function deliverMails(server, email) {
  await server.runJobs();
  return server.mailer.messages.filter(({ to }) => to === email);
}

/** With ordinary spaces in place of no-break ones, as the expected values are typed. */
export function normalizeSpaces(text) {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}

export async function deliverSubjects(server, email) {
  return (await deliverMails(server, email)).map(({ subject }) => normalizeSpaces(subject));
}

export async function deliverLatestText(server, email) {
  return normalizeSpaces((await deliverMails(server, email)).at(-1).text);
}

/** The queue schedules by the database's clock, which a test cannot advance. */
export async function makeJobsDue(server) {
  await server.database.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())`);
}

export async function listJobs(server) {
  return (await server.database.execute(sql`select * from graphile_worker.jobs order by id`)).rows;
}

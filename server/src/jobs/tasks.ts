import type { TaskList } from 'graphile-worker';
import type { Context } from '../context.ts';
import { createAccountTasks } from '../modules/accounts/tasks.ts';
import { createMaintenanceTasks } from '../modules/maintenance/tasks.ts';
import { createMemberTasks } from '../modules/members/tasks.ts';
import { createNotificationTasks } from '../modules/notifications/tasks.ts';
import { createPurchaseTasks } from '../modules/purchases/tasks.ts';

/**
 * In UTC: 06:00 is after midnight in every Brazilian time zone, and 13:00 is in the morning.
 * `fill` runs a job that was missed during downtime.
 */
export const CRONTAB = `
0 6 * * * run_nightly_maintenance ?fill=1d
10 6 * * * erase_due_accounts ?fill=1d
0 13 * * * queue_expiry_reminders ?fill=1d
`;

export function createTaskList(context: Context): TaskList {
  return {
    ...createAccountTasks(context),
    ...createMaintenanceTasks(context),
    ...createMemberTasks(context),
    ...createNotificationTasks(context),
    ...createPurchaseTasks(context),
  };
}

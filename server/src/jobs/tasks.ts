import type { TaskList } from 'graphile-worker';
import type { Context } from '../context.ts';
import { createMaintenanceTasks } from '../modules/maintenance/tasks.ts';

/** In UTC: 06:00 is after midnight in every Brazilian time zone. `fill` runs a job missed in downtime. */
export const CRONTAB = '0 6 * * * run_nightly_maintenance ?fill=1d';

export function createTaskList(context: Context): TaskList {
  return { ...createMaintenanceTasks(context) };
}

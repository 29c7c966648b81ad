import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';
import { sendDeletionNotice } from './deletion-notice.ts';
import { eraseAccount, queueDueErasures } from './erasure.ts';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      erase_due_accounts: unknown;
      erase_account: { userId: string };
      send_deletion_notice: { userId: string };
    }
  }
}

export function createAccountTasks(context: Context): TaskList {
  return {
    erase_due_accounts: () => queueDueErasures(context),
    erase_account: ({ userId }) => eraseAccount(context, userId),
    send_deletion_notice: ({ userId }, { job }) => sendDeletionNotice(context, job, userId),
  };
}

import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';

export const createAccountTasks: (context: Context) => TaskList = () => ({});

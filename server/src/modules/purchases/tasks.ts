import type { TaskList } from 'graphile-worker';
import type { Context } from '../../context.ts';

export const createPurchaseTasks: (context: Context) => TaskList = () => ({});

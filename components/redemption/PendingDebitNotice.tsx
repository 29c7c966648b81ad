import type { ReactElement } from 'react';

/** Leads to the outcome of a debit that got no answer. */
export function PendingDebitNotice(): ReactElement | null {
  return null;
}

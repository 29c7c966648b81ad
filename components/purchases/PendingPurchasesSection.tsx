import type { ReactElement } from 'react';
import type { Dashboard } from '@/types/api';

/** The Dashboard's purchases that wait for confirmation or for a voucher. */
export function PendingPurchasesSection(_props: { dashboard: Dashboard }): ReactElement | null {
  return null;
}

import type { ReactElement } from 'react';
import type { BusinessTransaction, Receipt } from '@/types/api';

/** Asks for the reason and undoes a debit. */
export function ReversalSheet(_props: {
  transaction: BusinessTransaction;
  onReversed(receipt: Receipt): void;
  onClose(): void;
}): ReactElement | null {
  return null;
}

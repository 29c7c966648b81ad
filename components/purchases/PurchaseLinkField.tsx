import type { ReactElement } from 'react';

/** Picks the purchase that a new voucher is linked to. */
export function PurchaseLinkField(_props: {
  purchaseId: string | null;
  onChange(purchaseId: string | null): void;
}): ReactElement | null {
  return null;
}

import type { TFunction } from 'i18next';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Purchase, PurchaseStatus, TenderType } from '@/types/api';

type PaymentKind = TenderType | 'link';

export const PAYMENT_ICONS: Record<PaymentKind, IconName> = {
  link: 'link-outline',
  pix: 'qr-code-outline',
  card: 'card-outline',
  cash: 'cash-outline',
};

const STATUS_TONES: Record<PurchaseStatus, Tone> = {
  pending: 'primary',
  confirmed: 'success',
  failed: 'danger',
  refunded: 'neutral',
};

export function getPaymentKind({ tenderType }: Purchase): PaymentKind {
  return tenderType ?? 'link';
}

/** True while an approval of another amount is neither corrected nor refunded. */
export function hasAmountMismatch(
  purchase: Purchase,
): purchase is Purchase & { mismatchedAmountCents: number } {
  return purchase.mismatchedAmountCents !== null && purchase.status !== 'refunded';
}

/** The status, or the problem that needs the business's attention. */
export function getPurchaseBadge(t: TFunction, purchase: Purchase): { label: string; tone: Tone } {
  if (purchase.isVoucherPending) return { label: t('purchases.needsVoucher'), tone: 'danger' };
  if (hasAmountMismatch(purchase)) return { label: t('purchases.wrongAmount'), tone: 'danger' };
  return { label: t(`purchases.status.${purchase.status}`), tone: STATUS_TONES[purchase.status] };
}

/** "Marina S. · Pix". */
export function describePayment(t: TFunction, purchase: Purchase): string {
  const method = t(`purchases.methods.${getPaymentKind(purchase)}`);
  return purchase.customer ? `${getCustomerName(t, purchase.customer)} · ${method}` : method;
}

import {
  EMPTY_CUSTOMER_ENTRY,
  getCustomerReference,
  type CustomerEntry,
} from '@/components/customers/customerEntry';
import type { NewPurchaseInput, Purchase, TenderType } from '@/types/api';
import { normalizeEmail } from '@/utils/email';

export interface PurchaseValues {
  amountCents: number | null;
  method: Purchase['method'];
  tenderType: TenderType;
  isConfirmed: boolean;
  customer: CustomerEntry;
  hasAutoIssue: boolean;
  campaignId: string | null;
  voucherValueCents: number | null;
  isGift: boolean;
  recipientEmail: string;
}

export const NEW_PURCHASE_VALUES: PurchaseValues = {
  amountCents: null,
  method: 'manual',
  tenderType: 'pix',
  isConfirmed: false,
  customer: EMPTY_CUSTOMER_ENTRY,
  hasAutoIssue: false,
  campaignId: null,
  voucherValueCents: null,
  isGift: false,
  recipientEmail: '',
};

/** `values` must be valid. Those of hidden fields are left out. */
export function convertToPurchaseBody(values: PurchaseValues): NewPurchaseInput {
  const { method, tenderType, isConfirmed, campaignId } = values;
  return {
    amountCents: values.amountCents ?? 0,
    method,
    ...(method === 'manual' && { tenderType, isConfirmed }),
    ...getCustomerReference(values.customer),
    autoIssue:
      values.hasAutoIssue && campaignId !== null
        ? {
            campaignId,
            valueCents: values.voucherValueCents ?? undefined,
            recipientEmail: values.isGift ? normalizeEmail(values.recipientEmail) : undefined,
          }
        : undefined,
  };
}

export function getSubmitAction(
  { method, tenderType, isConfirmed }: PurchaseValues,
  isPixAvailable: boolean,
): 'createLink' | 'recordAndConfirm' | 'showPix' | 'record' {
  if (method === 'link') return 'createLink';
  if (isConfirmed) return 'recordAndConfirm';
  return tenderType === 'pix' && isPixAvailable ? 'showPix' : 'record';
}

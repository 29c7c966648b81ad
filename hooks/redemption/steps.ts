import type { PendingDebit } from '@/store/pendingDebit';
import type { BusinessVoucher, Receipt } from '@/types/api';

export type Credential = { token: string } | { code: string };

/** Where the cashier is on the Validate screen. */
export type Step =
  | { name: 'scan' }
  | { name: 'code' }
  | { name: 'amount'; credential: Credential; voucher: BusinessVoucher }
  | { name: 'receipt'; receipt: Receipt }
  | { name: 'refusal'; error: unknown }
  | { name: 'unknown'; debit: PendingDebit };

export interface StepProps {
  onStepChange(step: Step): void;
}

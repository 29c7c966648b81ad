import type { TokenState } from '@/server/src/modules/redemptions/rules';
import type {
  BusinessTransaction,
  BusinessVoucher,
  IssuableCampaign,
  Membership,
  Purchase,
  User,
} from '@/types/api';

export type StoredVoucher = Omit<
  BusinessVoucher,
  'unavailableReason' | 'isValidToday' | 'daysUntilExpiry' | 'codeLastFour' | 'customer'
> & { code: string };

export type StoredTransaction = Pick<
  BusinessTransaction,
  | 'id'
  | 'voucherId'
  | 'businessId'
  | 'type'
  | 'reason'
  | 'amountCents'
  | 'balanceAfterCents'
  | 'billCents'
  | 'reversesTransactionId'
  | 'reversedType'
  | 'actorUserId'
  | 'createdAt'
  | 'localDate'
> & { idempotencyKey: string | null };

export type StoredPurchase = Omit<
  Purchase,
  'voucherId' | 'voucherStatus' | 'voucherValueCents' | 'spentCents' | 'isVoucherPending' | 'isLinkable'
>;

/** The fake's tables. Every list is oldest first. */
export class FakeState {
  users: User[] = [];
  userIdsByToken = new Map<string, string>();
  memberships: Membership[] = [];
  campaigns: Omit<IssuableCampaign, 'isIssuing'>[] = [];
  vouchers: StoredVoucher[] = [];
  transactions: StoredTransaction[] = [];
  purchases: StoredPurchase[] = [];
  presentTokens = new Map<string, TokenState & { voucherId: string }>();
  private idCount = 0;

  /** Has the form of a UUID, and sorts by creation like the server's. */
  generateId(): string {
    this.idCount += 1;
    return `00000000-0000-7000-8000-${String(this.idCount).padStart(12, '0')}`;
  }
}

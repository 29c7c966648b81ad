import { observable, type Observable } from '@legendapp/state';
import type { SecureStorage } from '@/services/types';
import type { RedemptionRequestInput } from '@/types/api';

const STORAGE_KEY = 'v1.pendingDebits';

/** A debit that was sent and whose outcome the cashier has not seen yet. */
export interface PendingDebit {
  idempotencyKey: string;
  request: RedemptionRequestInput;
  /** By the phone's clock, in milliseconds since the epoch. */
  sentAt: number;
}

type DebitsByBusinessId = Record<string, PendingDebit | undefined>;

export interface PendingDebitStore {
  debits$: Observable<DebitsByBusinessId>;
  /** The debit is on disk when this returns, so it can then be sent. */
  save(businessId: string, debit: PendingDebit): void;
  remove(businessId: string): void;
  clear(): void;
}

/** In secure storage and not the cache, because the request can hold a voucher code. */
export function createPendingDebitStore(secureStorage: SecureStorage): PendingDebitStore {
  const debits$ = observable<DebitsByBusinessId>(
    JSON.parse(secureStorage.getItem(STORAGE_KEY) ?? '{}') as DebitsByBusinessId,
  );

  function writeDebits(debits: DebitsByBusinessId): void {
    secureStorage.setItem(STORAGE_KEY, JSON.stringify(debits));
    debits$.set(debits);
  }

  return {
    debits$,
    save: (businessId, debit) => writeDebits({ ...debits$.peek(), [businessId]: debit }),
    remove: (businessId) => writeDebits({ ...debits$.peek(), [businessId]: undefined }),
    clear: () => writeDebits({}),
  };
}

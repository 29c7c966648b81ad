import type { TFunction } from 'i18next';
import type { BusinessTransaction, CustomerSummary } from '@/types/api';
import { getTransactionKind } from './transactionKinds';

export function getCustomerName(t: TFunction, customer: CustomerSummary): string {
  return customer.displayName ?? t('common.erasedUser');
}

export function getActorName(
  t: TFunction,
  { actorUserId, actorName }: Pick<BusinessTransaction, 'actorUserId' | 'actorName'>,
): string {
  return actorName ?? t(actorUserId === null ? 'transactions.automatic' : 'common.erasedUser');
}

/** What happened, from the business's side: the customer received a voucher that it issued. */
export function getBusinessKindLabel(t: TFunction, transaction: BusinessTransaction): string {
  const kind = getTransactionKind(transaction);
  return kind === 'issue' ? t('transactions.issued') : t(`transactions.kinds.${kind}`);
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/types/api';
import { getTransactionKind, TRANSACTION_KINDS } from './transactionKinds';

interface TransactionRowProps extends Partial<Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'>> {
  transaction: Transaction;
}

/** By default the title is what happened, and the subtitle when. */
export function TransactionRow({ transaction, ...rowProps }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const kind = getTransactionKind(transaction);
  const { icon, tone, isCredit } = TRANSACTION_KINDS[kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`transactions.kinds.${kind}`)}
      subtitle={formatInstant(transaction.createdAt)}
      value={isCredit ? `+${formatMoney(transaction.amountCents)}` : formatMoney(-transaction.amountCents)}
      valueColor={isCredit ? 'success' : 'text'}
      {...rowProps}
    />
  );
}

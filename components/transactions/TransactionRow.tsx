import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Tone } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/types/api';

const KINDS = {
  issue: { icon: 'arrow-down', tone: 'success', isCredit: true },
  redeem: { icon: 'arrow-up', tone: 'primary', isCredit: false },
  reversedRedeem: { icon: 'arrow-up', tone: 'neutral', isCredit: false },
  cancel: { icon: 'close', tone: 'danger', isCredit: false },
  remainder: { icon: 'remove', tone: 'neutral', isCredit: false },
  reversal: { icon: 'arrow-undo', tone: 'success', isCredit: true },
  remainderReversal: { icon: 'arrow-undo', tone: 'success', isCredit: true },
} satisfies Record<string, { icon: IconName; tone: Tone; isCredit: boolean }>;

export type TransactionKind = keyof typeof KINDS;

/** The type, refined as people see it: a single-use remainder is not a cancellation. */
export function getTransactionKind({ type, reason, reversedType, isReversed }: Transaction): TransactionKind {
  if (reason === 'single_use') return 'remainder';
  if (reversedType === 'cancel') return 'remainderReversal';
  return type === 'redeem' && isReversed ? 'reversedRedeem' : type;
}

interface TransactionRowProps extends Partial<
  Pick<ListRowProps, 'title' | 'subtitle' | 'trailing' | 'onPress'>
> {
  transaction: Transaction;
}

/** By default the title is what happened, and the subtitle when. */
export function TransactionRow({ transaction, ...rowProps }: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const kind = getTransactionKind(transaction);
  const { icon, tone, isCredit } = KINDS[kind];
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction, Voucher } from '@/types/api';

interface DebitDetailsProps {
  /** A debit, or its reversal. */
  transaction: Transaction;
  voucher: Voucher;
  /** Who the other party is, and which voucher. */
  firstRows: { label: string; value: string }[];
}

/** The receipt card that the customer and the cashier both see. */
export function DebitDetails({ transaction, voucher, firstRows }: DebitDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const { type, amountCents, billCents, balanceAfterCents, createdAt } = transaction;
  const remainderCents = type === 'redeem' && voucher.rules.singleUse ? balanceAfterCents : 0;
  return (
    <RowGroup>
      {firstRows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      {billCents !== null && (
        <DetailRow label={t('validate.receipt.leftToPay')} value={formatMoney(billCents - amountCents)} />
      )}
      {remainderCents > 0 && (
        <DetailRow label={t('validate.receipt.remainder')} value={formatMoney(remainderCents)} />
      )}
      <DetailRow
        label={t('validate.receipt.newBalance')}
        value={formatMoney(balanceAfterCents - remainderCents)}
      />
      <DetailRow label={t('validate.receipt.when')} value={formatInstant(createdAt)} />
    </RowGroup>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FooterNote } from '@/components/ui/FooterNote';
import { Sheet } from '@/components/ui/Sheet';
import { formatMaskedCode } from '@/components/vouchers/voucherTexts';
import { useServices } from '@/contexts/RuntimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { BusinessTransaction } from '@/types/api';
import { ReversalForm } from './ReversalSheet';
import { getTransactionKind } from './transactionKinds';
import { getActorName, getBusinessKindLabel, getCustomerName } from './transactionTexts';

interface TransactionSheetProps {
  transaction: BusinessTransaction;
  onOpenVoucher?(): void;
  onClose(): void;
}

function TransactionDetails({ transaction }: Pick<TransactionSheetProps, 'transaction'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const { billCents, reason } = transaction;
  return (
    <RowGroup>
      <DetailRow label={t('transactions.details.amount')} value={formatMoney(transaction.amountCents)} />
      {billCents !== null && (
        <DetailRow label={t('transactions.details.bill')} value={formatMoney(billCents)} />
      )}
      <DetailRow
        label={t('transactions.details.balanceAfter')}
        value={formatMoney(transaction.balanceAfterCents)}
      />
      {reason !== null && (
        <DetailRow label={t('transactions.details.reason')} value={t(`transactions.reasons.${reason}`)} />
      )}
      <DetailRow
        label={t('transactions.details.customer')}
        value={getCustomerName(t, transaction.customer)}
      />
      <DetailRow
        label={t('transactions.details.voucher')}
        value={`${formatMaskedCode(transaction)} · ${transaction.campaignName}`}
      />
      <DetailRow label={t('transactions.details.actor')} value={getActorName(t, transaction)} />
      <DetailRow label={t('transactions.details.time')} value={formatInstant(transaction.createdAt)} />
    </RowGroup>
  );
}

/** One transaction's details, from which a debit can be undone. */
export function TransactionSheet({
  transaction,
  onOpenVoucher,
  onClose,
}: TransactionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isReversing, setIsReversing] = useState(false);
  const isIrreversibleDebit = getTransactionKind(transaction) === 'redeem' && !transaction.canReverse;

  function finishReversal(): void {
    haptics.signalSuccess();
    onClose();
  }

  return (
    <Sheet
      title={isReversing ? t('transactions.reversal.title') : getBusinessKindLabel(t, transaction)}
      onClose={onClose}
    >
      {isReversing ? (
        <ReversalForm transaction={transaction} onReversed={finishReversal} />
      ) : (
        <>
          <TransactionDetails transaction={transaction} />
          <View className="gap-2.5">
            {isIrreversibleDebit && <FooterNote>{t('transactions.reversal.limit')}</FooterNote>}
            {transaction.canReverse && (
              <Button
                variant="secondary"
                icon="arrow-undo"
                label={t('transactions.reversal.action')}
                onPress={() => setIsReversing(true)}
              />
            )}
            {onOpenVoucher && (
              <Button
                isCompact
                variant="text"
                label={t('transactions.details.openVoucher')}
                onPress={onOpenVoucher}
              />
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

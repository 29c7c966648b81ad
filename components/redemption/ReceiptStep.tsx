import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReversalSheet } from '@/components/transactions/ReversalSheet';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { Button } from '@/components/ui/Button';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { formatMaskedCode } from '@/components/vouchers/voucherTexts';
import type { StepProps } from '@/hooks/redemption/steps';
import { usePendingDebit } from '@/hooks/redemption/usePendingDebit';
import { useFormatters } from '@/hooks/useFormatters';
import type { Receipt } from '@/types/api';
import { DebitDetails } from './DebitDetails';
import { ResultActions } from './ResultActions';

export function ReceiptStep({
  receipt: { transaction, voucher },
  onStepChange,
}: StepProps & { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isReversing, setIsReversing] = useState(false);
  const isUndone = transaction.type === 'reversal' || transaction.isReversed;

  // The stored key is dropped only now that the cashier can see the outcome.
  const markOutcomeSeen = useEffectEvent(usePendingDebit().removePendingDebit);
  useEffect(() => markOutcomeSeen(), []);

  function showReversal(receipt: Receipt): void {
    setIsReversing(false);
    onStepChange({ name: 'receipt', receipt });
  }

  const firstRows = [
    { label: t('validate.receipt.customer'), value: getCustomerName(t, voucher.customer) },
    { label: t('validate.receipt.voucher'), value: `${voucher.campaignName} · ${formatMaskedCode(voucher)}` },
  ];
  return (
    <Screen footer={<ResultActions scanLabel={t('validate.receipt.scanNext')} onStepChange={onStepChange} />}>
      <ResultSummary
        outcome={isUndone ? 'pending' : 'success'}
        icon={isUndone ? 'arrow-undo' : undefined}
        title={t(isUndone ? 'validate.receipt.reversedTitle' : 'validate.receipt.title')}
        amountText={formatMoney(transaction.amountCents)}
      />
      {!transaction.isReversed && (
        <DebitDetails transaction={transaction} voucher={voucher} firstRows={firstRows} />
      )}
      {transaction.canReverse && (
        <Button
          variant="text"
          isCompact
          icon="arrow-undo-outline"
          label={t('validate.receipt.undo')}
          onPress={() => setIsReversing(true)}
        />
      )}
      {isReversing && (
        <ReversalSheet
          transaction={transaction}
          onReversed={showReversal}
          onClose={() => setIsReversing(false)}
        />
      )}
    </Screen>
  );
}

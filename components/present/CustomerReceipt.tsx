import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DebitDetails } from '@/components/redemption/DebitDetails';
import { Button } from '@/components/ui/Button';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction, Voucher } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

export function CustomerReceipt({ debit, voucher }: { debit: Transaction; voucher: Voucher }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const firstRows = [
    { label: t('present.receipt.business'), value: voucher.businessName },
    { label: t('validate.receipt.voucher'), value: voucher.campaignName },
  ];
  return (
    <Screen footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <ResultSummary
        outcome="success"
        title={t('present.receipt.title')}
        amountText={formatMoney(debit.amountCents)}
      />
      <DebitDetails transaction={debit} voucher={voucher} firstRows={firstRows} />
    </Screen>
  );
}

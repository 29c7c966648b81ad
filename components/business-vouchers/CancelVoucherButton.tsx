import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { DialogContent } from '@/components/ui/Dialog';
import { FooterNote } from '@/components/ui/FooterNote';
import { hasFinalStatus } from '@/components/vouchers/voucherStatus';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { useFormatters } from '@/hooks/useFormatters';
import { getData } from '@/services/api/client';
import type { BusinessVoucherDetail } from '@/types/api';

interface CancelVoucherButtonProps {
  voucher: BusinessVoucherDetail;
  onChanged(voucher: BusinessVoucherDetail): Promise<void>;
}

export function CancelVoucherButton({ voucher, onChanged }: CancelVoucherButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(voucher.balanceCents);

  function getDialog(): DialogContent {
    const hasBalance = voucher.balanceCents > 0;
    const consequence = hasBalance
      ? t('businessVouchers.cancel.message', { name: getCustomerName(t, voucher.customer), amount })
      : t('businessVouchers.cancel.usedMessage');
    return {
      title: t('businessVouchers.cancel.title'),
      message:
        voucher.purchaseId === null
          ? consequence
          : `${consequence} ${t('businessVouchers.cancel.purchaseNote')}`,
      confirmLabel: hasBalance
        ? t('businessVouchers.cancel.confirm', { amount })
        : t('businessVouchers.cancel.action'),
      cancelLabel: t('businessVouchers.cancel.keep'),
      isDestructive: true,
    };
  }

  const cancellation = useConfirmedSubmit(getDialog, async ({ api }) => {
    const request = { params: { path: { id: voucher.id } } };
    await onChanged(await api.POST('/business/vouchers/{id}/cancel', request).then(getData));
  });

  if (hasFinalStatus(voucher)) return null;
  return (
    <>
      <Banner tone="danger" message={cancellation.errorMessage} />
      {!voucher.canCancel && (
        <FooterNote>{t('businessVouchers.errorReasons.voucher_has_purchase')}</FooterNote>
      )}
      <Button
        variant="danger"
        label={t('businessVouchers.cancel.action')}
        isDisabled={!voucher.canCancel}
        isLoading={cancellation.isSubmitting}
        onPress={cancellation.submit}
      />
    </>
  );
}

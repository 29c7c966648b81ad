import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMaskedCode, getCustomerName } from '@/components/transactions/transactionTexts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConfirm } from '@/contexts/DialogContext';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { BusinessVoucher, BusinessVoucherDetail } from '@/types/api';

interface ControlProps<Voucher> {
  voucher: Voucher;
  onChanged(voucher: BusinessVoucherDetail): Promise<void>;
}

function hasFinalStatus({ status }: BusinessVoucher): boolean {
  return status === 'cancelled' || status === 'expired';
}

/** Whose voucher it is, and the switch that puts it on hold. */
export function VoucherControls({ voucher, onChanged }: ControlProps<BusinessVoucher>): ReactElement {
  const { t } = useTranslation();
  const canSeePurchases = useHasPermission('purchases');
  const { customer, purchaseId } = voucher;
  const [requestedValue, setRequestedValue] = useState(false);
  const toggle = useSubmit(async ({ api }, presentationAllowed: boolean) => {
    setRequestedValue(presentationAllowed);
    const request = { params: { path: { id: voucher.id } }, body: { presentationAllowed } };
    await onChanged(await api.PATCH('/business/vouchers/{id}', request).then(getData));
  });
  const isAllowed = toggle.isSubmitting ? requestedValue : voucher.presentationAllowed;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={getCustomerName(t, customer)}
          subtitle={customer.email !== customer.displayName ? (customer.email ?? undefined) : undefined}
        />
        <ListRow
          icon="keypad-outline"
          title={t('businessVouchers.detail.code')}
          value={formatMaskedCode(voucher)}
        />
        {purchaseId !== null && (
          <ListRow
            icon="card-outline"
            title={t('businessVouchers.detail.purchase')}
            onPress={canSeePurchases ? () => router.push(`/business/purchases/${purchaseId}`) : undefined}
          />
        )}
        {!hasFinalStatus(voucher) && (
          <SwitchRow
            icon="qr-code-outline"
            title={t('businessVouchers.detail.presentation')}
            subtitle={t(
              isAllowed
                ? 'businessVouchers.detail.presentationOn'
                : 'businessVouchers.detail.presentationOff',
            )}
            value={isAllowed}
            onChange={toggle.submit}
          />
        )}
      </RowGroup>
      <Banner tone="danger" message={toggle.errorMessage} />
    </>
  );
}

export function CancelVoucherButton({
  voucher,
  onChanged,
}: ControlProps<BusinessVoucherDetail>): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const amount = useFormatters().formatMoney(voucher.balanceCents);
  const cancellation = useSubmit(async ({ api }) => {
    const request = { params: { path: { id: voucher.id } } };
    await onChanged(await api.POST('/business/vouchers/{id}/cancel', request).then(getData));
  });

  async function confirmCancellation(): Promise<void> {
    const hasBalance = voucher.balanceCents > 0;
    const consequence = hasBalance
      ? t('businessVouchers.cancel.message', { name: getCustomerName(t, voucher.customer), amount })
      : t('businessVouchers.cancel.usedMessage');
    const isConfirmed = await confirm({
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
    });
    if (isConfirmed) await cancellation.submit();
  }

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
        onPress={confirmCancellation}
      />
    </>
  );
}

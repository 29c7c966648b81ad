import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { hasFinalStatus } from '@/components/vouchers/voucherStatus';
import { formatMaskedCode } from '@/components/vouchers/voucherTexts';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { BusinessVoucher, BusinessVoucherDetail } from '@/types/api';

interface VoucherControlsProps {
  voucher: BusinessVoucher;
  onChanged(voucher: BusinessVoucherDetail): Promise<void>;
}

/** Whose voucher it is, and the switch that puts it on hold. */
export function VoucherControls({ voucher, onChanged }: VoucherControlsProps): ReactElement {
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

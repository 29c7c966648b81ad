import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelVoucherButton } from '@/components/business-vouchers/CancelVoucherButton';
import { VoucherControls } from '@/components/business-vouchers/VoucherControls';
import { VoucherHistory } from '@/components/business-vouchers/VoucherHistory';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { VoucherCard } from '@/components/vouchers/VoucherCard';
import { VoucherRules } from '@/components/vouchers/VoucherRules';
import { VoucherDetailSkeleton } from '@/components/vouchers/VoucherSkeletons';
import { useListedVoucher } from '@/hooks/business-vouchers/useBusinessVouchers';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { BusinessVoucherDetail } from '@/types/api';

/** `?isNew=true` confirms the issue that led here. */
export default function BusinessVoucherScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, isNew } = useLocalSearchParams<{ id: string; isNew?: string }>();
  const detail = useQuery({
    key: `business-voucher:${id}`,
    fetch: (api) => api.GET('/business/vouchers/{id}', { params: { path: { id } } }).then(getData),
  });
  const listedVoucher = useListedVoucher(id);
  const voucher = detail.data ?? listedVoucher;
  const storeVoucher = (changedVoucher: BusinessVoucherDetail): Promise<void> =>
    detail.update(() => Promise.resolve(changedVoucher));

  return (
    <Screen header={<Header title={t('businessVouchers.detail.title')} />} onRefresh={detail.refresh}>
      <StaleDataBanner query={detail} />
      {voucher && (
        <>
          {isNew && voucher.status === 'active' ? (
            <Banner
              tone="success"
              message={t('businessVouchers.detail.issued', { name: getCustomerName(t, voucher.customer) })}
            />
          ) : null}
          <VoucherCard voucher={voucher} />
          <VoucherControls voucher={voucher} onChanged={storeVoucher} />
        </>
      )}
      {detail.data ? (
        <>
          <VoucherHistory voucher={detail.data} />
          <VoucherRules
            title={t('businessVouchers.detail.rules')}
            rules={detail.data.rules}
            terms={detail.data.terms}
          />
          <CancelVoucherButton voucher={detail.data} onChanged={storeVoucher} />
        </>
      ) : (
        <QueryPlaceholder
          query={detail}
          skeleton={voucher ? <SkeletonRows rowCount={3} /> : <VoucherDetailSkeleton />}
        />
      )}
    </Screen>
  );
}

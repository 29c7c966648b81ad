import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Dashboard, Purchase } from '@/types/api';
import { PurchaseRow } from './PurchaseRow';

interface PurchaseGroupProps {
  filter: 'pending' | 'voucherPending';
  purchases: Purchase[];
  totalCount?: number;
}

function PurchaseGroup({ filter, purchases, totalCount = 0 }: PurchaseGroupProps): ReactElement | null {
  const { t } = useTranslation();
  if (purchases.length === 0) return null;
  const action = {
    label:
      totalCount > purchases.length
        ? t('purchases.dashboard.seeAll', { total: totalCount })
        : t('common.seeAll'),
    onPress: () => router.navigate({ pathname: '/business/purchases', params: { filter } }),
  };
  return (
    <Section title={t(`purchases.dashboard.${filter}`)} action={action}>
      <RowGroup>
        {purchases.map((purchase) => (
          <PurchaseRow key={purchase.id} purchase={purchase} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The Dashboard's purchases that wait for confirmation or for a voucher. */
export function PendingPurchasesSection({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { pendingPurchases, pendingPurchaseCount } = dashboard;
  return (
    <>
      <PurchaseGroup
        filter="voucherPending"
        purchases={pendingPurchases.filter(({ isVoucherPending }) => isVoucherPending)}
      />
      <PurchaseGroup
        filter="pending"
        purchases={pendingPurchases.filter(({ status }) => status === 'pending')}
        totalCount={pendingPurchaseCount}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase } from '@/types/api';
import { getPaymentKind } from './purchaseTexts';

const DATED_STATUSES = ['failed', 'confirmed', 'refunded'] as const;

export function PurchaseReceipt({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <RowGroup>
      {purchase.customer && (
        <DetailRow label={t('purchases.detail.customer')} value={getCustomerName(t, purchase.customer)} />
      )}
      <DetailRow
        label={t('purchases.detail.method')}
        value={t(`purchases.methods.${getPaymentKind(purchase)}`)}
      />
      <DetailRow label={t('purchases.detail.reference')} value={purchase.reference} />
      <DetailRow label={t('purchases.detail.createdAt')} value={formatInstant(purchase.createdAt)} />
      {DATED_STATUSES.map((status) => {
        const instant = purchase[`${status}At`];
        return (
          instant && (
            <DetailRow key={status} label={t(`purchases.status.${status}`)} value={formatInstant(instant)} />
          )
        );
      })}
    </RowGroup>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase } from '@/types/api';

/** The linked voucher, or else the one that a confirmation will issue. */
export function PurchaseVoucherCard({ purchase }: { purchase: Purchase }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const canOpenVoucher = useHasPermission('issue');
  const { voucherId, voucherStatus, voucherValueCents, spentCents, autoIssue, status } = purchase;

  if (voucherId !== null && voucherStatus !== null && voucherValueCents !== null) {
    const statusLabel = t(`vouchers.status.${voucherStatus}`);
    return (
      <RowGroup>
        <ListRow
          icon="ticket-outline"
          tone={voucherStatus === 'active' ? 'success' : 'neutral'}
          title={t('purchases.detail.voucherOf', { amount: formatMoney(voucherValueCents) })}
          subtitle={t('purchases.detail.spent', { status: statusLabel, amount: formatMoney(spentCents) })}
          onPress={canOpenVoucher ? () => router.push(`/business/vouchers/${voucherId}`) : undefined}
        />
      </RowGroup>
    );
  }

  if (!autoIssue || (status !== 'pending' && status !== 'confirmed')) return null;
  const recipient = autoIssue.recipient.email ?? getCustomerName(t, autoIssue.recipient);
  const lines = [
    t('purchases.detail.plannedVoucher', { campaignName: autoIssue.campaignName, recipient }),
    t(status === 'pending' ? 'purchases.detail.issuedOnConfirmation' : 'purchases.detail.notIssued'),
  ];
  return (
    <RowGroup>
      <ListRow
        icon={autoIssue.recipient.id === purchase.customerUserId ? 'ticket-outline' : 'gift-outline'}
        title={t('purchases.detail.voucherOf', { amount: formatMoney(autoIssue.valueCents) })}
        subtitle={lines.join('\n')}
      />
    </RowGroup>
  );
}

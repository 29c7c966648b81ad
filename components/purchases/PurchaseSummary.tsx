import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase } from '@/types/api';
import { PaymentCodeCard } from './PaymentCodeCard';
import { hasAmountMismatch } from './purchaseTexts';

const APPEARANCES = {
  pending: { outcome: 'pending' },
  confirmed: { outcome: 'success' },
  failed: { outcome: 'failure' },
  refunded: { outcome: 'neutral', icon: 'arrow-undo-outline' },
} as const;

/** The amount, with the code to pay it by or else with the payment's result. */
export function PurchaseSummary({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { businessName, role } = useMembership();
  const { status, method, paymentUrl, pixPayload } = purchase;
  const [initialStatus] = useState(status);
  const title = t(`purchases.detail.headings.${status}`);
  const amount = formatMoney(purchase.amountCents);
  const code = pixPayload ?? paymentUrl;

  if (status !== 'pending' || code === null) {
    const counterHintKey =
      role === 'owner' ? 'purchases.detail.confirmWhenPaid' : 'purchases.detail.ownerConfirms';
    const message = {
      pending: t(method === 'link' ? 'purchases.detail.linkMissing' : counterHintKey),
      failed: hasAmountMismatch(purchase) ? undefined : t('purchases.detail.failedHint'),
      confirmed: undefined,
      refunded: undefined,
    }[status];
    return (
      <ResultSummary
        {...APPEARANCES[status]}
        title={title}
        amountText={amount}
        message={message}
        hasHaptics={status !== initialStatus}
      />
    );
  }

  const kind = method === 'link' ? 'link' : 'pix';
  return (
    <>
      <View className="items-center gap-1">
        <Badge label={title} tone="primary" />
        <AppText size="3xl" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </AppText>
      </View>
      <PaymentCodeCard
        code={code}
        label={t(`purchases.detail.${kind}Code`)}
        hint={t(`purchases.detail.${kind}Hint`, { reference: purchase.reference })}
        // A bank's app takes the BR Code only with no other text around it.
        shareMessage={pixPayload ?? t('purchases.detail.shareMessage', { amount, businessName, url: code })}
      />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { useCachePurchase } from '@/hooks/purchases/usePurchase';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase } from '@/types/api';
import { describePayment, getPaymentKind, getPurchaseBadge, PAYMENT_ICONS } from './purchaseTexts';

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const cachePurchase = useCachePurchase();
  const badge = getPurchaseBadge(t, purchase);

  function openPurchase(): void {
    cachePurchase(purchase);
    router.push(`/business/purchases/${purchase.id}`);
  }

  return (
    <Pressable
      role="button"
      onPress={openPurchase}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <IconTile name={PAYMENT_ICONS[getPaymentKind(purchase)]} tone={badge.tone} />
      {/* The lines wrap, so that a large amount or a large text size is never cut. */}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText size="sm" weight="semibold">
            {formatMoney(purchase.amountCents)}
          </AppText>
          <Badge {...badge} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText size="xs" color="textMuted" numberOfLines={2} className="max-w-full">
            {describePayment(t, purchase)}
          </AppText>
          <AppText size="xs" color="textMuted">
            {formatInstant(purchase.createdAt)}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}

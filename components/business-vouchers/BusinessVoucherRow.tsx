import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getCustomerName } from '@/components/transactions/transactionTexts';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { getCategoryIcon } from '@/components/vouchers/categories';
import { getDisplayStatus } from '@/components/vouchers/voucherStatus';
import { formatMaskedCode } from '@/components/vouchers/voucherTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { BusinessVoucher } from '@/types/api';

const STATUS_COLORS = {
  active: 'success',
  restricted: 'primaryText',
  used: 'textMuted',
  expired: 'textMuted',
  cancelled: 'danger',
} as const;

/** Two lines of one height, so that a long address or campaign name never hides the code. */
export function BusinessVoucherRow({ voucher }: { voucher: BusinessVoucher }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const status = getDisplayStatus(voucher);
  const isActive = voucher.status === 'active';

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/business/vouchers/${voucher.id}`)}
      className="min-h-16 flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <IconTile
        name={getCategoryIcon(voucher.category)}
        tone="neutral"
        backgroundColor={isActive ? voucher.color : undefined}
      />
      <View className="flex-1">
        <View className="flex-row gap-3">
          <AppText size="sm" weight="semibold" numberOfLines={1} className="flex-1">
            {getCustomerName(t, voucher.customer)}
          </AppText>
          <AppText size="sm" weight="semibold" color={isActive ? 'text' : 'textMuted'}>
            {formatMoney(voucher.balanceCents)}
          </AppText>
        </View>
        <View className="flex-row gap-3">
          <AppText size="xs" color="textMuted" numberOfLines={1} className="flex-1">
            {`${formatMaskedCode(voucher)} · ${voucher.campaignName}`}
          </AppText>
          <AppText size="xs" weight="medium" color={STATUS_COLORS[status]}>
            {t(`vouchers.status.${status}`)}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}

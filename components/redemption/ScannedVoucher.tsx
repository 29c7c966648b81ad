import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { getCategoryIcon } from '@/components/vouchers/categories';
import { describeExpiry, summarizeRules } from '@/components/vouchers/voucherTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { BusinessVoucher } from '@/types/api';

/** Whose voucher it is, its balance, its rules and its terms. */
export function ScannedVoucher({ voucher }: { voucher: BusinessVoucher }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const phrases = summarizeRules(t, formatters, voucher.rules);
  return (
    <View className="gap-2.5">
      <RowGroup>
        <View accessible className="flex-row items-center gap-3 py-2.5">
          <IconTile name={getCategoryIcon(voucher.category)} backgroundColor={voucher.color} />
          <View className="flex-1">
            <AppText size="sm" weight="semibold" numberOfLines={1}>
              {voucher.customer.displayName}
            </AppText>
            <AppText size="xs" color="textMuted" numberOfLines={1}>
              {voucher.campaignName}
            </AppText>
          </View>
          <View className="items-end">
            <AppText size="xs" color="textMuted">
              {t('validate.amount.balance')}
            </AppText>
            <AppText weight="bold">{formatters.formatMoney(voucher.balanceCents)}</AppText>
          </View>
        </View>
      </RowGroup>
      <View className="flex-row flex-wrap gap-1.5">
        {phrases.map((phrase) => (
          <Badge key={phrase} label={phrase} />
        ))}
        {voucher.rules.expiryDate !== null && <Badge label={describeExpiry(t, formatters, voucher)} />}
      </View>
      {voucher.terms ? (
        <AppText size="xs" color="textMuted">
          {voucher.terms}
        </AppText>
      ) : null}
    </View>
  );
}

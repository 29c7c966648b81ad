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
export function ScannedVoucher({
  voucher,
  isCompact,
}: {
  voucher: BusinessVoucher;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const phrases = [
    ...summarizeRules(t, formatters, voucher.rules),
    ...(voucher.rules.expiryDate === null ? [] : [describeExpiry(t, formatters, voucher)]),
  ];
  // Badges take more height than a short screen has, so there the rules join the terms as text.
  const noteText = [...(isCompact ? phrases : []), voucher.terms].filter(Boolean).join(' · ');
  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-2.5'}>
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
      {!isCompact && (
        <View className="flex-row flex-wrap gap-1.5">
          {phrases.map((phrase) => (
            <Badge key={phrase} label={phrase} />
          ))}
        </View>
      )}
      {noteText ? (
        <AppText size="xs" color="textMuted">
          {noteText}
        </AppText>
      ) : null}
    </View>
  );
}

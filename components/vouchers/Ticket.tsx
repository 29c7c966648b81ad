import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { Voucher } from '@/types/api';
import { getTextColorOn } from '@/utils/contrast';
import { getCategoryIcon, getCategoryLabel } from './categories';
import { Perforation } from './Perforation';

interface TicketProps extends Pick<
  Voucher,
  'businessName' | 'campaignName' | 'category' | 'color' | 'valueCents' | 'balanceCents'
> {
  expiryText: string;
  /** Why it cannot be used. A ticket with a badge is muted. */
  badge?: string;
  /** The color behind the ticket; defaults to the screen's. */
  notchColor?: string;
  onPress?(): void;
}

/** The drawing of a voucher. `VoucherCard` fills it from a real one, and editors from a draft. */
export function Ticket(props: TicketProps): ReactElement {
  const {
    businessName,
    campaignName,
    category,
    color,
    valueCents,
    balanceCents,
    expiryText,
    badge,
    notchColor,
    onPress,
  } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const colors = useColors();

  // A muted ticket keeps a translucent tint of its color, over `surfaceMuted`.
  const backgroundColor = badge ? `${color}1F` : color;
  const textColor = badge ? colors.text : getTextColorOn(color);
  const textStyle = { color: textColor };
  const icon = getCategoryIcon(category);
  const categoryLabel = getCategoryLabel(t, category);
  const originalValueText =
    balanceCents < valueCents ? t('vouchers.ofValue', { value: formatMoney(valueCents) }) : '';
  const amountText = `${formatMoney(balanceCents)} ${originalValueText}`.trim();
  const label = [businessName, campaignName, amountText, badge, categoryLabel, expiryText]
    .filter(Boolean)
    .join(', ');

  const drawing = (
    <View className="overflow-hidden rounded-ticket" style={{ backgroundColor }}>
      <View className="absolute -right-4 top-6 -rotate-12" style={{ opacity: badge ? 0.18 : 0.14 }}>
        <Icon name={icon} size={112} customColor={badge ? color : textColor} />
      </View>
      <View className="px-[18px] pb-4 pt-4">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <AppText weight="semibold" numberOfLines={1} style={textStyle}>
              {businessName}
            </AppText>
            <AppText size="xs" numberOfLines={1} style={textStyle}>
              {campaignName}
            </AppText>
          </View>
          {badge ? (
            <View className="rounded-full bg-text px-2.5 py-1">
              <AppText size="xs" weight="semibold" color="background">
                {badge}
              </AppText>
            </View>
          ) : null}
        </View>
        <View className="mt-3 flex-row flex-wrap items-baseline gap-x-2">
          <AppText size="2xl" weight="bold" style={textStyle}>
            {formatMoney(balanceCents)}
          </AppText>
          <AppText size="xs" style={textStyle}>
            {originalValueText}
          </AppText>
        </View>
        <View
          className="mt-2 h-1 w-3/5 overflow-hidden rounded-full"
          style={{ backgroundColor: `${textColor}33` }}
        >
          <View
            className="h-1 rounded-full"
            style={{
              backgroundColor: textColor,
              width: `${valueCents > 0 ? (100 * balanceCents) / valueCents : 100}%`,
            }}
          />
        </View>
      </View>
      <Perforation lineColor={textColor} notchColor={notchColor ?? colors.background} />
      <View className="flex-row items-center gap-2 px-[18px] py-3">
        <Icon name={icon} size={14} customColor={textColor} />
        <AppText size="xs" weight="semibold" numberOfLines={1} className="flex-1" style={textStyle}>
          {categoryLabel}
        </AppText>
        <AppText size="xs" weight="semibold" className="max-w-[70%] text-right" style={textStyle}>
          {expiryText}
        </AppText>
      </View>
    </View>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="rounded-ticket bg-surface-muted active:opacity-80"
    >
      {drawing}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} className="rounded-ticket bg-surface-muted">
      {drawing}
    </View>
  );
}

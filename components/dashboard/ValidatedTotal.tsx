import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';

/** The screen width that one character of the largest type size needs, margins included. */
const WIDTH_PER_CHARACTER = 32;

interface ValidatedTotalProps {
  label: string;
  totalCents: number;
  redemptionCount: number;
  onPress?(): void;
}

/** A day's total and count, on `surfaceInverse`. */
export function ValidatedTotal({
  label,
  totalCents,
  redemptionCount,
  onPress,
}: ValidatedTotalProps): ReactElement {
  const { t } = useTranslation();
  const totalText = useFormatters().formatMoney(totalCents);
  const countText = t('dashboard.uses', { count: redemptionCount });
  const hasEnoughWidth = useWindowDimensions().width >= totalText.length * WIDTH_PER_CHARACTER;
  const accessibleLabel = `${label}, ${totalText}, ${countText}`;

  const content = (
    <>
      <View className="flex-row items-center gap-1">
        <AppText size="sm" weight="semibold" color="onInverseMuted" className="flex-1">
          {label}
        </AppText>
        <AppText size="sm" color="onInverse">
          {countText}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={16} color="onInverse" />}
      </View>
      <View className="min-h-12 justify-center">
        <AppText
          size={hasEnoughWidth ? '3xl' : '2xl'}
          weight="bold"
          color="primary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {totalText}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Pressable role="button" aria-label={accessibleLabel} onPress={onPress} className="active:opacity-70">
      {content}
    </Pressable>
  ) : (
    <View accessible>{content}</View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from './AppText';

/** From R$ 10,000.00 an amount no longer fits a small phone in the largest size. */
const LONG_AMOUNT_CENTS = 1_000_000;

/** A screen's main amount, on the dark card. */
export function TotalCard({
  label,
  cents,
  caption,
}: {
  label: string;
  cents: number;
  caption: string;
}): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <View accessible className="gap-0.5 rounded-ticket bg-surface-inverse p-5">
      <AppText size="sm" weight="semibold" color="onInverseMuted">
        {label}
      </AppText>
      <AppText
        size={cents < LONG_AMOUNT_CENTS ? '3xl' : '2xl'}
        weight="bold"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(cents)}
      </AppText>
      <AppText size="sm" color="onInverse">
        {caption}
      </AppText>
    </View>
  );
}

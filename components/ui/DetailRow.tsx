import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A label and its value, as on a receipt. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="min-h-11 flex-row items-center justify-between gap-4 py-2.5">
      <AppText size="sm" color="textMuted" className="max-w-[55%]">
        {label}
      </AppText>
      <AppText size="sm" weight="semibold" className="flex-1 text-right" numberOfLines={3}>
        {value}
      </AppText>
    </View>
  );
}

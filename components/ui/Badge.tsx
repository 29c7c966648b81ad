import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone].backgroundClass}`}>
      <AppText size="xs" weight="semibold" color={TONES[tone].foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTextColorOn } from '@/utils/contrast';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  /** A voucher's or campaign's color, in place of the tone. */
  backgroundColor?: string;
  isLarge?: boolean;
}

export function IconTile({
  name,
  tone = 'primary',
  backgroundColor,
  isLarge = false,
}: IconTileProps): ReactElement {
  const sizeClass = isLarge ? 'size-[72px] rounded-ticket' : 'size-9 rounded-tile';
  return (
    <View
      className={`items-center justify-center ${sizeClass} ${backgroundColor ? '' : TONES[tone].backgroundClass}`}
      style={backgroundColor ? { backgroundColor } : undefined}
    >
      <Icon
        name={name}
        size={isLarge ? 34 : 18}
        color={TONES[tone].foreground}
        customColor={backgroundColor && getTextColorOn(backgroundColor)}
      />
    </View>
  );
}

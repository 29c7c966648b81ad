import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A color outside the theme, such as the one that contrasts with a voucher's. */
  customColor?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text', customColor }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />;
}

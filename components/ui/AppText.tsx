import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { FONT_FAMILIES, FONT_SIZES, type ColorToken } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

interface AppTextProps extends TextProps {
  size?: keyof typeof FONT_SIZES;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
}

export function AppText({
  size = 'base',
  weight = 'regular',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const metrics = FONT_SIZES[size];
  return (
    <Text
      // Headings and amounts are large already, so they follow the system's text size less far.
      maxFontSizeMultiplier={metrics.fontSize >= FONT_SIZES.xl.fontSize ? 1.15 : 1.6}
      style={[
        metrics,
        { fontFamily: FONT_FAMILIES[weight], color: colors[color], includeFontPadding: false },
        style,
      ]}
      {...props}
    />
  );
}

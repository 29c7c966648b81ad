import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { THEMES } from '@/constants/tokens';

const { primary, onPrimary } = THEMES.light;

/** The Valinho mark: a notched ticket with a check. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={onPrimary} />
      <Path
        d="M12 13h24a4 4 0 0 1 4 4v3.5a3.5 3.5 0 0 0 0 7V31a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4v-3.5a3.5 3.5 0 0 0 0-7V17a4 4 0 0 1 4-4Z"
        fill={primary}
      />
      <Path
        d="m18.500 23.5 4.300 5 6.700-9"
        fill="none"
        stroke={onPrimary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { THEMES } from '@/constants/tokens';
import type { DisplayedToken } from '@/hooks/present/usePresentToken';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';

const { divider, text, textMuted } = THEMES.light;
const RING = { cx: 10, cy: 10, r: 8, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** The only part of the screen that re-renders each second. A tap gets a new token at once. */
export function Countdown({
  displayedToken,
  onRefresh,
}: {
  displayedToken: DisplayedToken;
  onRefresh(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { deadline, lifetimeSeconds } = displayedToken;
  const seconds = Math.min(useRemainingSeconds(deadline), lifetimeSeconds);
  return (
    <Pressable
      role="button"
      aria-label={t('present.refresh')}
      onPress={onRefresh}
      className="min-h-11 flex-row items-center justify-center gap-2 px-3 active:opacity-60"
    >
      <Svg width={20} height={20}>
        <Circle {...RING} stroke={divider} />
        <Circle
          {...RING}
          stroke={text}
          strokeDasharray={[(CIRCUMFERENCE * seconds) / lifetimeSeconds, CIRCUMFERENCE]}
          transform="rotate(-90 10 10)"
        />
      </Svg>
      <AppText size="sm" className="shrink" style={{ color: textMuted }}>
        {t('present.countdown', { seconds })}
      </AppText>
      <Icon name="refresh" size={16} customColor={textMuted} />
    </Pressable>
  );
}

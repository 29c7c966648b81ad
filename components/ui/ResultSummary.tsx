import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useServices } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const OUTCOMES = {
  success: {
    outerClass: 'bg-success-tint',
    innerClass: 'bg-success',
    icon: 'checkmark',
    iconColor: 'background',
  },
  failure: { outerClass: 'bg-danger-tint', innerClass: 'bg-danger', icon: 'close', iconColor: 'background' },
  pending: {
    outerClass: 'bg-primary-tint',
    innerClass: 'bg-primary',
    icon: 'time-outline',
    iconColor: 'onPrimary',
  },
  neutral: { outerClass: 'bg-divider', innerClass: 'bg-text-muted', icon: 'remove', iconColor: 'background' },
} as const;

interface ResultSummaryProps {
  outcome: keyof typeof OUTCOMES;
  icon?: IconName;
  title: string;
  amountText?: string;
  /** For a failure: what happened to the money, and what to do next. */
  message?: string;
  /** False for a past result that the user only looks up. */
  hasHaptics?: boolean;
}

/** The top of a result screen. It also announces the result and gives haptic feedback. */
export function ResultSummary({
  outcome,
  icon,
  title,
  amountText,
  message,
  hasHaptics = true,
}: ResultSummaryProps): ReactElement {
  const { haptics } = useServices();
  const isCompact = useIsShortScreen();
  const appearance = OUTCOMES[outcome];
  useAnnouncement([title, amountText, message].filter(Boolean).join('. '));
  useEffect(() => {
    if (!hasHaptics) return;
    if (outcome === 'success') haptics.signalSuccess();
    if (outcome === 'failure') haptics.signalError();
  }, [haptics, hasHaptics, outcome]);

  return (
    <View className={`items-center gap-1 ${isCompact ? '' : 'pt-6'}`}>
      <View
        className={`items-center justify-center rounded-full ${isCompact ? 'mb-1 size-[72px]' : 'mb-3 size-[120px]'} ${appearance.outerClass}`}
      >
        <Animated.View key={outcome} entering={ZoomIn.duration(250)}>
          <View
            className={`items-center justify-center rounded-full ${isCompact ? 'size-12' : 'size-20'} ${appearance.innerClass}`}
          >
            <Icon name={icon ?? appearance.icon} size={isCompact ? 28 : 44} color={appearance.iconColor} />
          </View>
        </Animated.View>
      </View>
      <AppText
        role="heading"
        size={amountText ? 'base' : 'xl'}
        weight="semibold"
        color={amountText ? 'textMuted' : 'text'}
        className="text-center"
      >
        {title}
      </AppText>
      {amountText ? (
        <AppText size={isCompact ? '2xl' : '3xl'} weight="bold" numberOfLines={1} adjustsFontSizeToFit>
          {amountText}
        </AppText>
      ) : null}
      {message ? (
        <AppText size="sm" color="textMuted" className="mt-1 max-w-full text-center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

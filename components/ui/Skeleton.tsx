import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RowGroup } from './Card';

/** Pulses the `SkeletonBlock`s inside it, and is read as "Loading". */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[{ gap: 16 }, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

/** `className` gives the size and the radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`bg-divider ${className}`} />;
}

/** In the shape of the dark card with a screen's main amount. `children` go below the amount. */
export function SkeletonTotal({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="min-h-32 gap-4 rounded-ticket bg-surface-inverse p-5">
      <View className="mt-1 h-3 w-2/5 rounded-full bg-inverse-divider opacity-50" />
      <View className="h-9 w-3/5 rounded-tile bg-inverse-divider opacity-50" />
      {children}
    </View>
  );
}

/** In the shape of labeled form fields. */
export function SkeletonFields({ fieldCount }: { fieldCount: number }): ReactElement[] {
  return Array.from({ length: fieldCount }, (_, fieldIndex) => (
    <View key={fieldIndex} className="gap-2.5 pt-1">
      <SkeletonBlock className="h-3 w-1/3 rounded-full" />
      <View className="h-[52px] rounded-control border border-divider bg-surface" />
    </View>
  ));
}

/** In the shape of a `RowGroup` of `ListRow`s. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="h-[60px] flex-row items-center gap-3">
          <SkeletonBlock className="size-9 rounded-tile" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-3 w-14 rounded-full" />
        </View>
      ))}
    </RowGroup>
  );
}

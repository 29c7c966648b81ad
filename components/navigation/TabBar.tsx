import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

export interface TabAppearance {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  /** By route name. */
  tabs: Record<string, TabAppearance>;
  /** A raised button in the middle, which opens a screen above the tabs. */
  centerAction?: { label: string; icon: IconName; onPress(): void };
}

/** iOS has no trait for `tab`, so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const ITEM_CLASS = 'flex-1 items-center justify-end gap-0.5 active:opacity-60';

function TabLabel({ label, isSelected = false }: { label: string; isSelected?: boolean }): ReactElement {
  // Five labels share the width, so they shrink on the narrowest phones.
  const fontSize = useWindowDimensions().width < 360 ? 10 : 11;
  return (
    // Wider than its tab, so that a long label uses the room that short neighbors leave.
    <View className="-mx-1.5 items-center self-stretch">
      <AppText
        size="xs"
        weight={isSelected ? 'semibold' : 'regular'}
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={{ fontSize }}
      >
        {label}
      </AppText>
    </View>
  );
}

export function TabBar({ state, navigation, insets, tabs, centerAction }: TabBarProps): ReactElement {
  const items = state.routes.flatMap((route, routeIndex) => {
    const tab = tabs[route.name];
    if (!tab) return [];
    const isSelected = routeIndex === state.index;
    const selectTab = (): void => {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    };
    return (
      <Pressable
        key={route.key}
        role={TAB_ROLE}
        aria-label={tab.label}
        aria-selected={isSelected}
        onPress={selectTab}
        className={ITEM_CLASS}
      >
        <View
          className={`mb-1 h-[3px] w-6 rounded-full ${isSelected ? 'bg-on-primary' : 'bg-transparent'}`}
        />
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color="onPrimary" />
        <TabLabel label={tab.label} isSelected={isSelected} />
      </Pressable>
    );
  });

  if (centerAction) {
    items.splice(
      Math.ceil(items.length / 2),
      0,
      <Pressable
        key="center-action"
        role={TAB_ROLE}
        aria-label={centerAction.label}
        aria-selected={false}
        onPress={centerAction.onPress}
        className={`-mt-7 ${ITEM_CLASS}`}
      >
        <View className="size-[60px] items-center justify-center rounded-full border-4 border-primary bg-on-primary">
          <Icon name={centerAction.icon} size={26} color="primary" />
        </View>
        <TabLabel label={centerAction.label} />
      </Pressable>,
    );
  }

  return (
    <View
      role="tablist"
      className="-mt-5 flex-row rounded-t-ticket bg-primary px-1 pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      {items}
    </View>
  );
}

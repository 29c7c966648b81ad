import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function Section({ title, action, children }: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" size="sm" weight="semibold" color="textMuted" className="shrink">
          {title}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-my-3 min-h-11 justify-center pl-3 active:opacity-60"
          >
            <AppText size="sm" weight="semibold" color="primaryText">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}

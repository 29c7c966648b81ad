import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-5">
      <View className="items-center justify-center">
        <View className="absolute -left-7 top-2.5 size-[60px] -rotate-12 rounded-card border border-divider bg-surface" />
        <View className="absolute -right-7 top-2.5 size-[60px] rotate-12 rounded-card border border-divider bg-surface" />
        <IconTile name={icon} tone={tone} isLarge />
      </View>
      <AppText weight="semibold" className="mt-3 max-w-full text-center">
        {title}
      </AppText>
      {message ? (
        <AppText size="sm" color="textMuted" className="max-w-full text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button isCompact className="mt-3 min-w-44" {...action} />}
    </View>
  );
}

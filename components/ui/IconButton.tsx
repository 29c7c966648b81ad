import type { ComponentProps, ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';

interface IconButtonProps extends ComponentProps<typeof Icon> {
  label: string;
  onPress(): void;
  /** An amber circle, for a screen's main action in its header. */
  isFilled?: boolean;
}

export function IconButton({
  label,
  onPress,
  isFilled = false,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${isFilled ? 'bg-primary' : ''}`}
    >
      <Icon size={24} color={isFilled ? 'onPrimary' : 'text'} {...iconProps} />
    </Pressable>
  );
}

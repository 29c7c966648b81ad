import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const initials = name.split(' ').map((word) => [...word][0] ?? '');
  return `${initials[0]}${initials.length > 1 ? initials.at(-1) : ''}`.toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <AppText size={size > 48 ? 'lg' : 'sm'} weight="bold" color="onPrimary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { WHITE } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}

          trackColor={{ false: colors.inputBorder, true: colors.success }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={WHITE}
        />
      }
    />
  );
}

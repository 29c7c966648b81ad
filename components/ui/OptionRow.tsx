import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isSelected: boolean;
  onSelect(): void;
}

/** One choice of several, for an `OptionGroup`. */
export function OptionRow({ isSelected, onSelect, ...rowProps }: OptionRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="success" />
  ) : (
    <View className="m-0.5 size-5 rounded-full border border-input-border" />
  );
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className="active:opacity-60"
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Pressable>
  );
}

/** A card of `OptionRow`s, which a screen reader treats as one set of choices. */
export function OptionGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

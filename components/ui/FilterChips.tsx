import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from './AppText';

interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  options: ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Scrolls under the screen's padding, so it belongs directly in a screen's content. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      <View role="radiogroup" className="flex-row gap-2 px-5">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-11 max-w-60 flex-row items-center gap-2 rounded-full border px-3.5 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-divider bg-surface'}`}
            >
              <AppText
                size="sm"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                numberOfLines={1}
                className="shrink"
              >
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <View
                  className={`min-w-5 items-center rounded-full px-1.5 py-0.5 ${isSelected ? 'bg-on-primary' : 'bg-surface-muted'}`}
                >
                  <AppText size="xs" weight="semibold" color={isSelected ? 'primary' : 'textMuted'}>
                    {option.count}
                  </AppText>
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

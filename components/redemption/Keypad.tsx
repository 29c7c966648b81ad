import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/contexts/RuntimeContext';
import { appendDigits, removeLastDigit } from '@/utils/money';

const DELETE_KEY = 'delete';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', DELETE_KEY],
];

interface KeypadProps {
  isCompact: boolean;
  onEdit(edit: (cents: number) => number): void;
}

export function Keypad({ isCompact, onEdit }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const gapClass = isCompact ? 'gap-1' : 'gap-2';

  function pressKey(key: string): void {
    haptics.signalSelection();
    onEdit(key === DELETE_KEY ? removeLastDigit : (cents) => appendDigits(cents, key));
  }

  return (
    <View className={gapClass}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className={`flex-row ${gapClass}`}>
          {keys.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={key === DELETE_KEY ? t('validate.amount.deleteDigit') : key}
              onPress={() => pressKey(key)}
              onLongPress={key === DELETE_KEY ? () => onEdit(() => 0) : undefined}
              className={`flex-1 items-center justify-center rounded-control bg-surface active:bg-primary-tint ${isCompact ? 'h-11' : 'h-[60px]'}`}
            >
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <AppText size="xl" weight="semibold">
                  {key}
                </AppText>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

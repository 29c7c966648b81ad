import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '@/contexts/RuntimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { convertToLocalDate } from '@/utils/dates';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(localDate: string): void;
  /** Makes the date optional. */
  onClear?(): void;
  placeholder?: string;
  minimumDate?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  placeholder = '',
  minimumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate, locale } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="gap-2">
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value === null ? undefined : formatDate(value)}
        placeholder={placeholder}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        trailing={
          onClear &&
          value !== null && (
            <IconButton
              name="close-circle"
              size={20}
              color="textMuted"
              label={`${t('common.clear')}: ${fieldProps.label}`}
              onPress={onClear}
            />
          )
        }
      />
      {isOpen && (
        <DatePicker
          value={value ?? minimumDate ?? convertToLocalDate(new Date())}
          minimumDate={minimumDate}
          locale={locale}
          onPick={(localDate) => {
            setIsOpen(false);
            onChange(localDate);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

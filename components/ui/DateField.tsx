import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '@/contexts/RuntimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { convertToLocalDate } from '@/utils/dates';
import { ClearButton } from './ClearButton';
import type { FieldProps } from './Field';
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
          onClear && value !== null && <ClearButton fieldLabel={fieldProps.label} onPress={onClear} />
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

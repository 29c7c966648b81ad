import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { THEMES } from '@/constants/tokens';
import { convertToLocalDate, parseLocalDate } from '@/utils/dates';
import type { DatePickerProps } from '../types';

/** A calendar in the form on iOS, and the system dialog on Android. */
export function DatePicker({ value, minimumDate, locale, onPick, onDismiss }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={THEMES.light.primaryText}
      locale={locale}
      value={parseLocalDate(value)}
      minimumDate={minimumDate === undefined ? undefined : parseLocalDate(minimumDate)}
      onValueChange={(_event, date) => onPick(convertToLocalDate(date))}
      onDismiss={onDismiss}
    />
  );
}

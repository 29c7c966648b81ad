import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, TouchableOpacity, useColorScheme, View } from 'react-native';
import { FONT_FAMILIES, FONT_SIZES, THEMES } from '@/constants/tokens';
import { convertToLocalDate, parseLocalDate } from '@/utils/dates';
import type { DatePickerProps } from '../types';

function parseMinimumDate(minimumDate: string | undefined): Date | undefined {
  return minimumDate === undefined ? undefined : parseLocalDate(minimumDate);
}

/** Opens the dialog once. The library's component reopens it on each render, which resets the selection. */
function AndroidDateDialog({ value, minimumDate, onPick, onDismiss }: DatePickerProps): null {
  const handlePick = useEffectEvent(onPick);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseLocalDate(value),
      minimumDate: parseMinimumDate(minimumDate),
      onValueChange: (_event, date) => handlePick(convertToLocalDate(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate]);

  return null;
}

/**
 * A button confirms the day, because the calendar fires a change for each turn of its month and year
 * wheels, and none for a tap on the preselected day.
 */
function IosCalendar({ value, minimumDate, locale, onPick }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const accentColor = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'].primaryText;
  // The calendar shows `minimumDate` in place of an earlier `value`, without a change event.
  const [selectedDate, setSelectedDate] = useState(minimumDate && value < minimumDate ? minimumDate : value);

  return (
    <View style={{ alignSelf: 'center' }}>
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={accentColor}
        locale={locale}
        value={parseLocalDate(selectedDate)}
        minimumDate={parseMinimumDate(minimumDate)}
        onValueChange={(_event, date) => setSelectedDate(convertToLocalDate(date))}
      />
      <TouchableOpacity
        accessibilityRole="button"
        onPress={() => onPick(selectedDate)}
        style={{ alignSelf: 'flex-end', padding: 12 }}
      >
        <Text style={{ ...FONT_SIZES.base, fontFamily: FONT_FAMILIES.semibold, color: accentColor }}>
          {t('common.done')}
        </Text>
      </TouchableOpacity>
    </View>
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosCalendar : AndroidDateDialog;

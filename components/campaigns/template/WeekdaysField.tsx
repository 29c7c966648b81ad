import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { useFormatters } from '@/hooks/useFormatters';
import { WEEKDAYS } from '@/utils/dates';
import type { TemplateValues } from './templateValues';

export function WeekdaysField(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatWeekdays } = useFormatters();
  const { field, fieldState } = useController<TemplateValues, 'weekdays'>({
    name: 'weekdays',
    rules: { validate: (weekdays) => weekdays.length > 0 || t('campaigns.form.weekdayRequired') },
  });
  const weekdays = field.value;

  function toggleWeekday(toggledWeekday: number): void {
    field.onChange(WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
  }

  return (
    <Field
      label={t('vouchers.rules.weekdays')}
      hint={weekdays.length === WEEKDAYS.length ? t('vouchers.rules.everyDay') : formatWeekdays(weekdays)}
      errorMessage={fieldState.error?.message}
    >
      <View className="flex-row justify-between gap-0.5">
        {WEEKDAYS.map((weekday) => {
          const isAllowed = weekdays.includes(weekday);
          return (
            <Pressable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isAllowed}
              hitSlop={{ top: 4, bottom: 4, left: 1, right: 1 }}
              onPress={() => toggleWeekday(weekday)}
              className={`aspect-square max-w-11 flex-1 items-center justify-center rounded-full border active:opacity-70 ${isAllowed ? 'border-primary bg-primary' : 'border-divider bg-surface-muted'}`}
            >
              <AppText size="sm" weight="semibold" color={isAllowed ? 'onPrimary' : 'textMuted'}>
                {formatWeekday(weekday, 'narrow')}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatters } from '@/hooks/useFormatters';
import { convertToLocalDate, parseLocalDate } from '@/utils/dates';

interface DayStepperProps {
  localDate: string;
  /** Undefined until the server has answered: only it knows the business's day. */
  isToday: boolean | undefined;
  onChange(localDate: string): void;
}

export function DayStepper({ localDate, isToday, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const date = parseLocalDate(localDate);
  const moveByDays = (dayCount: number): void => onChange(convertToLocalDate(addDays(date, dayCount)));

  return (
    <View className="flex-row items-center rounded-control bg-surface-muted">
      <IconButton
        name="chevron-back"
        size={20}
        label={t('transactions.day.previous')}
        onPress={() => moveByDays(-1)}
      />
      <AppText size="sm" weight="semibold" className="flex-1 text-center">
        {`${isToday ? t('common.today') : formatWeekday(date.getDay(), 'short')}, ${formatDate(localDate)}`}
      </AppText>
      <View className="w-11">
        {isToday === false && (
          <IconButton
            name="chevron-forward"
            size={20}
            label={t('transactions.day.next')}
            onPress={() => moveByDays(1)}
          />
        )}
      </View>
    </View>
  );
}

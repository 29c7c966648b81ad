import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { DailyTotal } from '@/types/api';
import { parseLocalDate } from '@/utils/dates';

const BAR_AREA_HEIGHT = 84;
/** BarChart adds this above its `height`. */
const CHART_TOP_PADDING = 10;
const BAR_GAP = 10;
/** A day without debits still shows as a bar. */
const MIN_BAR_HEIGHT = 4;

interface WeekChartProps {
  /** Oldest first; the last one is today. */
  dailyTotals: DailyTotal[];
  selectedDate: string;
  onSelect(localDate: string): void;
}

function Bars({
  dailyTotals,
  selectedDate,
  width,
}: Omit<WeekChartProps, 'onSelect'> & { width: number }): ReactElement {
  const colors = useColors();
  const maxCents = Math.max(1, ...dailyTotals.map((day) => day.totalCents));
  const bars = dailyTotals.map((day) => ({
    value: Math.max(day.totalCents / maxCents, MIN_BAR_HEIGHT / BAR_AREA_HEIGHT),
    frontColor: day.localDate === selectedDate ? colors.primary : colors.inverseDivider,
  }));
  return (
    <BarChart
      data={bars}
      maxValue={1}
      width={width}
      height={BAR_AREA_HEIGHT}
      barWidth={width / bars.length - BAR_GAP}
      barBorderRadius={7}
      spacing={BAR_GAP}
      // BarChart pads two nested views by this, so the container provides the offset instead.
      initialSpacing={0}
      endSpacing={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideYAxisText
      hideRules
      disablePress
      disableScroll
    />
  );
}

/** Each day's whole column is a control that reads its values, so a short bar is as easy to tap. */
export function WeekChart({ dailyTotals, selectedDate, onSelect }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWeekday } = useFormatters();
  const [width, setWidth] = useState(0);
  const chartHeight = BAR_AREA_HEIGHT + CHART_TOP_PADDING;

  return (
    <View
      style={{ marginHorizontal: -BAR_GAP / 2 }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        className="absolute right-0 overflow-hidden"
        style={{ left: BAR_GAP / 2, height: chartHeight }}
      >
        {width > 0 && <Bars dailyTotals={dailyTotals} selectedDate={selectedDate} width={width} />}
      </View>
      <View role="radiogroup" aria-label={t('dashboard.chart')} className="flex-row">
        {dailyTotals.map(({ localDate, totalCents, redemptionCount }, dayIndex) => {
          const isSelected = localDate === selectedDate;
          const formatDay = (nameWidth: 'short' | 'long'): string =>
            dayIndex === dailyTotals.length - 1
              ? t('common.today')
              : formatWeekday(parseLocalDate(localDate).getDay(), nameWidth);
          return (
            <Pressable
              key={localDate}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDay('long')}, ${formatMoney(totalCents)}, ${t('dashboard.uses', { count: redemptionCount })}`}
              onPress={() => onSelect(localDate)}
              className="flex-1 active:opacity-60"
              style={{ paddingTop: chartHeight + 6 }}
            >
              <AppText
                size="xs"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'onInverse' : 'onInverseMuted'}
                maxFontSizeMultiplier={1.15}
                className="-mx-2 text-center"
              >
                {formatDay('short')}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

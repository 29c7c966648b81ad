import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import type { Rules } from '@/types/api';
import { WEEKDAYS } from '@/utils/dates';

const MIN_WIDTH_FOR_CIRCLES = 375;

function WeekdaysRow({ weekdays }: Pick<Rules, 'weekdays'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatWeekdays } = useFormatters();
  const hasEnoughWidth = useWindowDimensions().width >= MIN_WIDTH_FOR_CIRCLES;
  const rowProps = { icon: 'calendar-outline', title: t('vouchers.rules.weekdays') } as const;
  if (weekdays === null) return <ListRow {...rowProps} value={t('vouchers.rules.everyDay')} />;
  if (!hasEnoughWidth) return <ListRow {...rowProps} value={formatWeekdays(weekdays)} />;

  const circles = WEEKDAYS.map((weekday) => {
    const isAllowed = weekdays.includes(weekday);
    return (
      <View
        key={weekday}
        className={`size-[22px] items-center justify-center rounded-full ${isAllowed ? 'bg-primary' : 'bg-surface-muted'}`}
      >
        <AppText
          size="xs"
          weight="semibold"
          color={isAllowed ? 'onPrimary' : 'textMuted'}
          allowFontScaling={false}
        >
          {formatWeekday(weekday, 'narrow')}
        </AppText>
      </View>
    );
  });
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View accessible role="img" aria-label={formatWeekdays(weekdays)} className="flex-row gap-0.5">
          {circles}
        </View>
      }
    />
  );
}

interface VoucherRulesProps {
  title: string;
  rules: Rules;
  terms: string;
  /** In place of the expiry date, such as a campaign's validity in days. */
  expiryText?: string;
}

/** The usage rules and the terms, as sections of a screen. */
export function VoucherRules({ title, rules, terms, expiryText }: VoucherRulesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const expiryDateText = rules.expiryDate === null ? t('vouchers.rules.never') : formatDate(rules.expiryDate);
  return (
    <>
      <Section title={title}>
        <RowGroup>
          {rules.minSpendCents !== null && (
            <ListRow
              icon="cart-outline"
              title={t('vouchers.rules.minSpend')}
              value={formatMoney(rules.minSpendCents)}
            />
          )}
          {rules.maxPerUseCents !== null && (
            <ListRow
              icon="cash-outline"
              title={t('vouchers.rules.maxPerUse')}
              value={formatMoney(rules.maxPerUseCents)}
            />
          )}
          {rules.singleUse && (
            <ListRow
              icon="flash-outline"
              title={t('vouchers.rules.singleUse')}
              subtitle={t('vouchers.rules.singleUseHint')}
            />
          )}
          <WeekdaysRow weekdays={rules.weekdays} />
          <ListRow
            icon="time-outline"
            title={t('vouchers.rules.expiry')}
            value={expiryText ?? expiryDateText}
          />
        </RowGroup>
      </Section>
      {terms ? (
        <Section title={t('vouchers.rules.terms')}>
          <Card className="p-4">
            <AppText size="sm" selectable>
              {terms}
            </AppText>
          </Card>
        </Section>
      ) : null}
    </>
  );
}

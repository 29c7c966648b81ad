import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { AmountEntry } from '@/hooks/redemption/useAmountEntry';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { Voucher } from '@/types/api';

interface AmountFieldsProps {
  voucher: Voucher;
  entry: AmountEntry;
  errorMessage: string | undefined;
  isCompact: boolean;
}

/** What the debit would leave: the rest of the bill, and the balance kept or lost. */
function useConsequenceText(
  { balanceCents, rules }: Voucher,
  { amountCents, billCents, maxAmountCents }: AmountEntry,
): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (amountCents === 0) return '';
  if (amountCents > maxAmountCents)
    return t('validate.amount.limit', { amount: formatMoney(maxAmountCents) });

  const remainderCents = balanceCents - amountCents;
  const remainderKey = rules.singleUse && remainderCents > 0 ? 'loses' : 'keeps';
  const remainderText = t(`validate.amount.${remainderKey}`, { amount: formatMoney(remainderCents) });
  if (billCents === undefined) return remainderText;
  return `${t('validate.amount.pays', { amount: formatMoney(billCents - amountCents) })} · ${remainderText}`;
}

/** The bill and the amount, either of which the keypad edits. */
export function AmountFields({ voucher, entry, errorMessage, isCompact }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const consequenceText = useConsequenceText(voucher, entry);
  const { billCents, amountCents, activeField, selectField } = entry;
  const hasBill = billCents !== undefined;
  useAnnouncement(errorMessage);

  return (
    <View className={`grow px-5 ${isCompact ? '-mb-2 gap-1' : 'gap-3'}`}>
      {hasBill && (
        <Pressable
          role="radio"
          aria-checked={activeField === 'bill'}
          onPress={() => selectField('bill')}
          className={`flex-row items-center justify-between gap-3 rounded-control border-2 bg-surface px-4 active:opacity-70 ${isCompact ? 'min-h-11' : 'min-h-[52px]'} ${activeField === 'bill' ? 'border-text' : 'border-divider'}`}
        >
          <AppText size="sm" color="textMuted" className="shrink">
            {t('validate.amount.bill')}
          </AppText>
          <AppText weight="semibold">{formatMoney(billCents)}</AppText>
        </Pressable>
      )}
      <View className="grow items-center justify-center">
        <Pressable
          role="radio"
          aria-checked={activeField === 'amount'}
          aria-label={`${t('validate.amount.title')}: ${formatMoney(amountCents)}`}
          onPress={() => selectField('amount')}
          className={`min-h-11 justify-center border-b-2 px-2 active:opacity-70 ${hasBill && activeField === 'amount' ? 'border-text' : 'border-transparent'}`}
        >
          <AppText
            size={isCompact ? '2xl' : '3xl'}
            weight="bold"
            color={amountCents === 0 ? 'textMuted' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(amountCents)}
          </AppText>
        </Pressable>
        <AppText
          role={errorMessage ? 'alert' : undefined}
          size={isCompact ? 'xs' : 'sm'}
          weight={errorMessage ? 'semibold' : 'regular'}
          color={errorMessage ? 'danger' : 'textMuted'}
          className="mt-0.5 min-h-5 text-center"
        >
          {errorMessage ?? consequenceText}
        </AppText>
      </View>
    </View>
  );
}

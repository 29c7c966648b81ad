import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import type { Credential, StepProps } from '@/hooks/redemption/steps';
import { useAmountEntry } from '@/hooks/redemption/useAmountEntry';
import { useDebit } from '@/hooks/redemption/useDebit';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { BusinessVoucher } from '@/types/api';
import { AmountFields } from './AmountFields';
import { Keypad } from './Keypad';
import { ScannedVoucher } from './ScannedVoucher';

/** Below this height the keypad shrinks, so that the voucher stays in view. */
const MIN_REGULAR_HEIGHT = 780;

export function AmountStep({
  credential,
  voucher,
  onStepChange,
}: StepProps & { credential: Credential; voucher: BusinessVoucher }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const entry = useAmountEntry(voucher);
  const debit = useDebit(onStepChange);
  const { amountCents, billCents, maxAmountCents } = entry;

  function returnToScanner(): void {
    if (!debit.isSubmitting) onStepChange({ name: 'scan' });
  }
  useBackHandler(returnToScanner);

  /** The amount on screen stays the one that is being sent. */
  function changeEntry(change: () => void): void {
    if (debit.isSubmitting) return;
    debit.clearError();
    change();
  }

  function getSubmitLabel(): string {
    if (billCents === 0) return t('validate.amount.enterBill');
    return amountCents === 0
      ? t('validate.amount.enterAmount')
      : t('validate.amount.submit', { amount: formatMoney(amountCents) });
  }

  const isMaximumOffered = maxAmountCents > 0 && amountCents !== maxAmountCents;
  return (
    <ListScreen
      header={<Header title={t('validate.amount.title')} onNavigate={returnToScanner} />}
      footer={
        <>
          <Keypad isCompact={isCompact} onEdit={(edit) => changeEntry(() => entry.editActiveField(edit))} />
          <View className="flex-row gap-2">
            {isMaximumOffered && (
              <Button
                variant="secondary"
                isCompact
                className="max-w-[45%]"
                label={t('validate.amount.useMaximum', { amount: formatMoney(maxAmountCents) })}
                onPress={() => changeEntry(entry.fillMaxAmount)}
              />
            )}
            <Button
              isCompact={isCompact}
              className="flex-1"
              label={getSubmitLabel()}
              isDisabled={amountCents === 0 || billCents === 0 || !isOnline}
              isLoading={debit.isSubmitting}
              onPress={() => debit.submit({ ...credential, amountCents, billCents })}
            />
          </View>
        </>
      }
    >
      {/* Long terms scroll; the amount and the keypad always stay in view. */}
      <ScrollView
        tabIndex={0}
        className="shrink grow-0"
        contentContainerClassName={`px-5 pt-1 ${isCompact ? 'pb-1.5' : 'pb-4'}`}
      >
        <ScannedVoucher voucher={voucher} isCompact={isCompact} />
      </ScrollView>
      <AmountFields
        voucher={voucher}
        entry={entry}
        isCompact={isCompact}
        errorMessage={isOnline ? debit.errorMessage : t('common.offline')}
      />
    </ListScreen>
  );
}

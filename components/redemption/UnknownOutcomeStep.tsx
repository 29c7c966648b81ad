import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import type { StepProps } from '@/hooks/redemption/steps';
import { useDebit } from '@/hooks/redemption/useDebit';
import { useDebitOutcome } from '@/hooks/redemption/useDebitOutcome';
import { usePendingDebit } from '@/hooks/redemption/usePendingDebit';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { PendingDebit } from '@/store/pendingDebit';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { ReceiptStep } from './ReceiptStep';

/** A debit that got no answer. It is sent again only on the cashier's tap: the customer may have paid another way. */
export function UnknownOutcomeStep({
  debit,
  onStepChange,
}: StepProps & { debit: PendingDebit }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const amount = useFormatters().formatMoney(debit.request.amountCents);
  const { removePendingDebit } = usePendingDebit();
  const { outcome, error } = useDebitOutcome(debit);
  const resend = useDebit(onStepChange, debit.idempotencyKey);

  function discardDebit(): void {
    removePendingDebit();
    onStepChange({ name: 'scan' });
  }

  if (outcome.status === 'debited')
    return <ReceiptStep receipt={outcome.receipt} onStepChange={onStepChange} />;

  if (outcome.status === 'notDebited') {
    return (
      <Screen
        footer={
          <>
            <SubmitStatus errorMessage={undefined} />
            <Button
              label={t('validate.unknown.resend', { amount })}
              isLoading={resend.isSubmitting}
              onPress={() => resend.submit(debit.request)}
            />
            <Button
              variant="secondary"
              isCompact
              label={t('validate.unknown.discard')}
              isDisabled={resend.isSubmitting}
              onPress={discardDebit}
            />
          </>
        }
      >
        <View className="grow justify-center">
          <ResultSummary
            outcome="failure"
            title={t('validate.unknown.notDebitedTitle')}
            message={t('validate.unknown.notDebitedMessage', { amount })}
          />
        </View>
      </Screen>
    );
  }

  return (
    <Screen
      header={<Header navigation="close" />}
      footer={<SubmitStatus errorMessage={error === undefined ? undefined : getErrorMessage(t, error)} />}
    >
      <View className="grow justify-center gap-5">
        <ResultSummary
          outcome="pending"
          title={t('validate.unknown.title')}
          message={t('validate.unknown.message', { amount })}
        />
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      </View>
    </Screen>
  );
}

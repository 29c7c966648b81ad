import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { BusinessTransaction, Receipt, ReversalReasonInput } from '@/types/api';
import { getCustomerName } from './transactionTexts';

const REASONS: ReversalReasonInput[] = ['incorrect_amount', 'sale_cancelled', 'other'];

interface ReversalFormProps {
  transaction: BusinessTransaction;
  onReversed(receipt: Receipt): void;
}

export function ReversalForm({ transaction, onReversed }: ReversalFormProps): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(transaction.amountCents);
  const [reason, setReason] = useState<ReversalReasonInput>('incorrect_amount');
  const reversal = useSubmit(async ({ api }) => {
    const request = { params: { path: { id: transaction.id } }, body: { reason } };
    onReversed(await api.POST('/business/transactions/{id}/reverse', request).then(getData));
  });

  return (
    <>
      <AppText size="sm">
        {t('transactions.reversal.message', { amount, name: getCustomerName(t, transaction.customer) })}
      </AppText>
      <Section title={t('transactions.reversal.reason')}>
        <OptionGroup label={t('transactions.details.reason')}>
          {REASONS.map((option) => (
            <OptionRow
              key={option}
              title={t(`transactions.reasons.${option}`)}
              isSelected={option === reason}
              onSelect={() => setReason(option)}
            />
          ))}
        </OptionGroup>
      </Section>
      <SubmitStatus errorMessage={reversal.errorMessage} />
      <Button
        icon="arrow-undo"
        label={t('transactions.reversal.confirm', { amount })}
        isLoading={reversal.isSubmitting}
        onPress={reversal.submit}
      />
    </>
  );
}

/** Asks for the reason and undoes a debit. The caller unmounts it in `onReversed` and `onClose`. */
export function ReversalSheet({
  onClose,
  ...formProps
}: ReversalFormProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('transactions.reversal.title')} onClose={onClose}>
      <ReversalForm {...formProps} />
    </Sheet>
  );
}

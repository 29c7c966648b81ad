import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useDeletionWithdrawal } from '@/hooks/account/useDeletionWithdrawal';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunIfMounted } from '@/hooks/useRunIfMounted';
import { navigateBack } from '@/utils/navigation';
import { DeletionConsequences } from './DeletionConsequences';

export function PendingDeletion({ erasureDueAt }: { erasureDueAt: string }): ReactElement {
  const { t } = useTranslation();
  const date = useFormatters().formatInstantDate(erasureDueAt);
  const runIfMounted = useRunIfMounted();
  const withdrawal = useDeletionWithdrawal(() => runIfMounted(navigateBack));

  return (
    <Screen
      header={<Header />}
      footer={
        <>
          <SubmitStatus errorMessage={withdrawal.errorMessage} />
          <Button
            variant="secondary"
            label={t('deletion.pending.withdraw')}
            isLoading={withdrawal.isSubmitting}
            onPress={withdrawal.submit}
          />
        </>
      }
    >
      <ResultSummary
        outcome="pending"
        icon="hourglass-outline"
        title={t('deletion.pending.title')}
        message={t('deletion.pending.message', { date })}
      />
      <DeletionConsequences date={date} />
    </Screen>
  );
}

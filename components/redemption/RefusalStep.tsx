import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import type { StepProps } from '@/hooks/redemption/steps';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { ResultActions } from './ResultActions';

export function RefusalStep({ error, onStepChange }: StepProps & { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={<ResultActions scanLabel={t('validate.refusal.scanAgain')} onStepChange={onStepChange} />}
    >
      <View className="grow justify-center">
        <ResultSummary
          outcome="failure"
          title={getErrorMessage(t, error)}
          message={t('validate.refusal.message')}
        />
      </View>
    </Screen>
  );
}

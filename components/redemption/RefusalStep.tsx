import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import type { StepProps } from '@/hooks/redemption/steps';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { ResultActions } from './ResultActions';

export function RefusalStep({ error, onStepChange }: StepProps & { error: unknown }): ReactElement {
  const { t } = useTranslation();
  // After "Scan next" the camera can still see the QR code that was just debited.
  const messageKey = hasErrorCode(error, 'token_expired') ? 'tokenMessage' : 'message';
  return (
    <Screen
      footer={<ResultActions scanLabel={t('validate.refusal.scanAgain')} onStepChange={onStepChange} />}
    >
      <View className="grow justify-center">
        <ResultSummary
          outcome="failure"
          title={getErrorMessage(t, error)}
          message={t(`validate.refusal.${messageKey}`)}
        />
      </View>
    </Screen>
  );
}

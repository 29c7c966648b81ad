import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { StepProps } from '@/hooks/redemption/steps';
import { navigateBack } from '@/utils/navigation';

/** The footer of a result: back to the scanner, or out of Validate. */
export function ResultActions({ scanLabel, onStepChange }: StepProps & { scanLabel: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button icon="scan" label={scanLabel} onPress={() => onStepChange({ name: 'scan' })} />
      <Button variant="secondary" isCompact label={t('common.done')} onPress={navigateBack} />
    </>
  );
}

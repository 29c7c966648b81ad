import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { StepProps } from '@/hooks/redemption/steps';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { navigateBack } from '@/utils/navigation';

/** The footer of a result: back to the scanner, or out of Validate. */
export function ResultActions({ scanLabel, onStepChange }: StepProps & { scanLabel: string }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsShortScreen();
  return (
    <View className={`gap-2.5 ${isCompact ? 'flex-row-reverse' : ''}`}>
      <Button
        isCompact={isCompact}
        className={isCompact ? 'flex-1' : ''}
        icon="scan"
        label={scanLabel}
        onPress={() => onStepChange({ name: 'scan' })}
      />
      <Button variant="secondary" isCompact label={t('common.done')} onPress={navigateBack} />
    </View>
  );
}

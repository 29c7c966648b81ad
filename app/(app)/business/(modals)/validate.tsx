import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountStep } from '@/components/redemption/AmountStep';
import { CodeStep } from '@/components/redemption/CodeStep';
import { ReceiptStep } from '@/components/redemption/ReceiptStep';
import { RefusalStep } from '@/components/redemption/RefusalStep';
import { ScanStep } from '@/components/redemption/ScanStep';
import { UnknownOutcomeStep } from '@/components/redemption/UnknownOutcomeStep';
import type { Step } from '@/hooks/redemption/steps';
import { useCameraPermission } from '@/hooks/redemption/useCameraPermission';
import { usePendingDebit } from '@/hooks/redemption/usePendingDebit';

export default function ValidateScreen(): ReactElement {
  const { pendingDebit } = usePendingDebit();
  // A debit of unknown outcome is resolved before the next one can start.
  const [step, setStep] = useState<Step>(
    pendingDebit ? { name: 'unknown', debit: pendingDebit } : { name: 'scan' },
  );
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);

  /** Ignores the late answer to a step that the cashier has left: the screen may show another customer by then. */
  function changeStep(nextStep: Step): void {
    setStep((currentStep) => (currentStep === step ? nextStep : currentStep));
  }

  function renderStep(): ReactElement {
    switch (step.name) {
      case 'scan':
        return (
          <ScanStep
            permission={permission}
            isTorchOn={isTorchOn}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            onStepChange={changeStep}
          />
        );
      case 'code':
        return <CodeStep onStepChange={changeStep} />;
      case 'amount':
        return <AmountStep credential={step.credential} voucher={step.voucher} onStepChange={changeStep} />;
      case 'receipt':
        return <ReceiptStep receipt={step.receipt} onStepChange={changeStep} />;
      case 'refusal':
        return <RefusalStep error={step.error} onStepChange={changeStep} />;
      case 'unknown':
        return <UnknownOutcomeStep debit={step.debit} onStepChange={changeStep} />;
    }
  }

  return (
    <>
      {/* A swipe on the keypad must not close the screen in the middle of a debit. */}
      <Stack.Screen options={{ gestureEnabled: step.name !== 'amount' }} />
      {renderStep()}
    </>
  );
}

import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { TextField } from '@/components/ui/TextField';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/tokens';
import type { StepProps } from '@/hooks/redemption/steps';
import { usePreview } from '@/hooks/redemption/usePreview';
import { useBackHandler } from '@/hooks/useBackHandler';

const CODE_STYLE = {
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: FONT_SIZES.xl.fontSize,
  letterSpacing: 3,
  textAlign: 'center',
} as const;

function normalizeCode(text: string): string {
  return text.replace(/[^0-9a-z]/gi, '').toUpperCase();
}

export function CodeStep({ onStepChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const preview = usePreview(onStepChange);
  const findVoucher = handleSubmit(({ code }) => preview.submit({ code: normalizeCode(code) }));
  const returnToScanner = (): void => onStepChange({ name: 'scan' });
  useBackHandler(returnToScanner);

  return (
    <FormScreen
      header={<Header title={t('validate.code.title')} onNavigate={returnToScanner} />}
      footer={
        <>
          <SubmitStatus errorMessage={preview.errorMessage} />
          <Button label={t('validate.code.submit')} isLoading={preview.isSubmitting} onPress={findVoucher} />
        </>
      }
    >
      <Controller
        control={control}
        name="code"
        rules={{ validate: (code) => normalizeCode(code).length === 8 || t('validate.code.invalid') }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('validate.code.label')}
            hint={t('validate.code.hint')}
            errorMessage={fieldState.error?.message}
            placeholder="XXXX XXXX"
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            onSubmitEditing={() => findVoucher()}
            style={CODE_STYLE}
          />
        )}
      />
    </FormScreen>
  );
}

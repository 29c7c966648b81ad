import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPlausibleEmail } from '@/utils/email';
import { EMAIL_INPUT_PROPS, TextField, type TextFieldProps } from './TextField';

interface EmailFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'onChange'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A form's required e-mail address. Autofill is off by default, since the address is usually another person's. */
export function EmailField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: EmailFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (email) => isPlausibleEmail(email) || t('errors.errorReasons.invalid_email') },
  });
  return (
    <TextField
      {...field}
      {...EMAIL_INPUT_PROPS}
      autoComplete="off"
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

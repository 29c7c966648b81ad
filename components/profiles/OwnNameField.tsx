import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';

/** The `displayName` field of the surrounding form, for a user who has no name yet. */
export function OwnNameField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: useFormContext<{ displayName: string }>().control,
    name: 'displayName',
    rules: { validate: (name) => name.trim() !== '' || t('common.required') },
  });
  return (
    <TextField
      {...field}
      label={t('profiles.ownName')}
      hint={t('profiles.ownNameHint')}
      errorMessage={fieldState.error?.message}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
    />
  );
}

import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { formatTaxId } from '@/utils/taxId';
import type { BusinessValues } from './businessValues';
import { TimezoneField } from './TimezoneField';

/** The fields of the surrounding form that Create business and Business settings share. */
export function BusinessFields({ fixedTimezone }: { fixedTimezone?: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessValues>();
  return (
    <>
      <Controller
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== '' || t('common.required') }}
        render={({ field, fieldState }) => (
          <TextField
            {...field}
            label={t('businesses.name')}
            hint={t('businesses.nameHint')}
            errorMessage={fieldState.error?.message}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
          />
        )}
      />
      <Controller
        control={control}
        name="taxId"
        render={({ field, fieldState }) => (
          // The full keyboard, because a CNPJ can have letters.
          <TextField
            {...field}
            label={t('businesses.taxId')}
            placeholder="00.000.000/0000-00"
            errorMessage={fieldState.error?.message}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={40}
            onBlur={() => {
              if (formatTaxId(field.value) !== field.value) field.onChange(formatTaxId(field.value));
              field.onBlur();
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field }) => (
          <TimezoneField
            value={fixedTimezone ?? field.value}
            onChange={field.onChange}
            isFixed={fixedTimezone !== undefined}
          />
        )}
      />
    </>
  );
}

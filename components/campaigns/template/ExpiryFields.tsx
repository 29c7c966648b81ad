import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';
import { TextField } from '@/components/ui/TextField';
import { MAX_VALIDITY_DAYS } from '@/constants/limits';
import { parseValidityDays, type TemplateValues } from './templateValues';

const EXPIRY_TYPES = ['never', 'days', 'date'] as const;

export function ExpiryFields(): ReactElement {
  const { t } = useTranslation();
  const { field: typeField } = useController<TemplateValues, 'expiryType'>({ name: 'expiryType' });

  return (
    <>
      <Field label={t('campaigns.form.expiry')}>
        <FilterChips
          options={EXPIRY_TYPES.map((value) => ({ value, label: t(`campaigns.form.expiryTypes.${value}`) }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      {typeField.value === 'days' && (
        <Controller<TemplateValues, 'validityDaysText'>
          name="validityDaysText"
          rules={{
            validate: (text) =>
              parseValidityDays(text) !== null ||
              t('campaigns.form.invalidValidityDays', { max: MAX_VALIDITY_DAYS }),
          }}
          render={({ field, fieldState }) => (
            <TextField
              {...field}
              label={t('campaigns.form.validityDays')}
              hint={t('campaigns.form.validityDaysHint')}
              errorMessage={fieldState.error?.message}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
        />
      )}
      {typeField.value === 'date' && (
        <Controller<TemplateValues, 'expiryDate'>
          name="expiryDate"
          rules={{ required: t('campaigns.form.dateRequired') }}
          render={({ field, fieldState }) => (
            <DateField
              value={field.value}
              onChange={field.onChange}
              label={t('campaigns.form.expiryDate')}
              placeholder={t('campaigns.form.pickDate')}
              hint={t('campaigns.form.expiryDateHint')}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
    </>
  );
}

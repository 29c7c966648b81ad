import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { MoneyField } from '@/components/ui/MoneyField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { MAX_TERMS_LENGTH } from '@/constants/limits';
import { FormHeading } from '../FormHeading';
import { CategoryField } from './CategoryField';
import { ColorField } from './ColorField';
import { ExpiryFields } from './ExpiryFields';
import type { TemplateValues } from './templateValues';
import { WeekdaysField } from './WeekdaysField';

/** The fields of `TemplateValues`, for a form inside a `FormProvider`. */
export function TemplateFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ColorField />
      <CategoryField />

      <FormHeading>{t('campaigns.rules')}</FormHeading>
      <ExpiryFields />
      <WeekdaysField />
      <Controller<TemplateValues, 'minSpendCents'>
        name="minSpendCents"
        render={({ field }) => (
          <MoneyField
            {...field}
            label={t('vouchers.rules.minSpend')}
            placeholder={t('campaigns.form.noMinimum')}
          />
        )}
      />
      <Controller<TemplateValues, 'maxPerUseCents'>
        name="maxPerUseCents"
        render={({ field }) => (
          <MoneyField
            {...field}
            label={t('vouchers.rules.maxPerUse')}
            placeholder={t('campaigns.form.noMaximum')}
          />
        )}
      />
      <RowGroup>
        <Controller<TemplateValues, 'singleUse'>
          name="singleUse"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="flash-outline"
              title={t('vouchers.rules.singleUse')}
              subtitle={t('vouchers.rules.singleUseHint')}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller<TemplateValues, 'presentationAllowed'>
          name="presentationAllowed"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="qr-code-outline"
              title={t('campaigns.form.presentation')}
              subtitle={t('campaigns.form.presentationHint')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </RowGroup>
      <Controller<TemplateValues, 'terms'>
        name="terms"
        render={({ field }) => (
          <TextField
            {...field}
            multiline
            label={t('vouchers.rules.terms')}
            placeholder={t('campaigns.form.termsPlaceholder')}
            maxLength={MAX_TERMS_LENGTH}
          />
        )}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { getCategoryIcon, getCategoryLabel, PRESET_CATEGORIES } from '@/components/vouchers/categories';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { TemplateValues } from './templateValues';

const OPTIONS = [...PRESET_CATEGORIES, 'custom'] as const;

export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { field: categoryField } = useController<TemplateValues, 'category'>({ name: 'category' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('campaigns.form.category');
  const getOptionLabel = (option: TemplateValues['category']): string =>
    option === 'custom' ? t('campaigns.form.otherCategory') : getCategoryLabel(t, option);

  return (
    <>
      <SelectField
        label={label}
        placeholder={label}
        valueText={getOptionLabel(categoryField.value)}
        onPress={() => setIsOpen(true)}
      />
      {categoryField.value === 'custom' && (
        <Controller<TemplateValues, 'customCategory'>
          name="customCategory"
          rules={{ validate: (text) => text.trim() !== '' || t('common.required') }}
          render={({ field, fieldState }) => (
            <TextField
              {...field}
              label={t('campaigns.form.customCategory')}
              maxLength={MAX_NAME_LENGTH}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionGroup label={label}>
            {OPTIONS.map((option) => (
              <OptionRow
                key={option}
                icon={getCategoryIcon(option)}
                title={getOptionLabel(option)}
                isSelected={option === categoryField.value}
                onSelect={() => {
                  setIsOpen(false);
                  categoryField.onChange(option);
                }}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}

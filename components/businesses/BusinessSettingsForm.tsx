import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { getData } from '@/services/api/client';
import type { Business } from '@/types/api';
import { formatTaxId } from '@/utils/taxId';
import { BusinessFields } from './BusinessFields';
import { convertToBusinessBody, type BusinessValues } from './businessValues';

function convertToFormValues({ name, taxId, timezone }: Business): BusinessValues {
  return { name, timezone, taxId: formatTaxId(taxId ?? '') };
}

export function BusinessSettingsForm({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  // A refresh updates the fields that the user has not edited.
  const form = useForm({
    values: convertToFormValues(business),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);

  const saving = useFormSubmit(form, async ({ api }, values) => {
    setIsSaved(false);
    const body = convertToBusinessBody(
      business.isTimezoneFixed ? { ...values, timezone: business.timezone } : values,
    );
    const savedBusiness = await api.PATCH('/business', { body }).then(getData);
    form.reset(convertToFormValues(savedBusiness), { keepDirtyValues: false });
    setIsSaved(true);
  });

  return (
    <FormScreen
      header={<Header title={t('businesses.settings.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={saving.errorMessage} />
          {isSaved && !isDirty && <Banner tone="success" message={t('businesses.settings.saved')} />}
          <Button label={t('common.save')} isLoading={saving.isSubmitting} onPress={saving.submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <BusinessFields fixedTimezone={business.isTimezoneFixed ? business.timezone : undefined} />
      </FormProvider>
    </FormScreen>
  );
}

import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { MoneyField } from '@/components/ui/MoneyField';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmit, type SubmitContext } from '@/hooks/useSubmit';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import type { Campaign, NewCampaignInput } from '@/types/api';
import { convertToCampaignBody, type CampaignValues } from './campaignValues';
import { FormHeading } from './FormHeading';
import { PeriodFields } from './PeriodFields';
import { TemplateFields } from './template/TemplateFields';
import { TemplateTicket } from './template/TemplateTicket';
import { convertToTemplate } from './template/templateValues';

interface CampaignFormProps {
  title: string;
  defaultValues: CampaignValues;
  /** A draft can also be activated. */
  isDraft: boolean;
  saveCampaign(context: SubmitContext, body: NewCampaignInput): Promise<Campaign>;
  onSaved(campaign: Campaign): void;
}

/** The form's field for each `details.field` that only the server can check. */
const SERVER_CHECKED_FIELDS: Record<string, 'endsAt' | 'expiryDate' | undefined> = {
  endsAt: 'endsAt',
  'rules.expiryDate': 'expiryDate',
};

function CampaignPreview(): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ compute: (formValues: CampaignValues) => formValues });
  return (
    <TemplateTicket
      campaignName={values.name.trim() || t('campaigns.form.previewName')}
      valueCents={values.defaultValueCents ?? 0}
      template={convertToTemplate(values)}
    />
  );
}

export function CampaignForm({
  title,
  defaultValues,
  isDraft,
  saveCampaign,
  onSaved,
}: CampaignFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { isDirty, errors } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);
  const [isActivating, setIsActivating] = useState(false);

  const saving = useSubmit(
    async (context, body: NewCampaignInput) => {
      setIsActivating(body.status === 'active');
      const campaign = await saveCampaign(context, body);
      leaveScreen(() => onSaved(campaign));
    },
    {
      onError(error) {
        const name =
          hasErrorCode(error, 'invalid_request') && SERVER_CHECKED_FIELDS[error.details?.field ?? ''];
        if (name) form.setError(name, { message: getErrorMessage(t, error) });
      },
    },
  );
  const submitForm = (status?: 'active'): Promise<unknown> =>
    form.handleSubmit(
      (values) => saving.submit({ ...convertToCampaignBody(values), status }),
      saving.clearError,
    )();
  // The field with the error can be outside the viewport.
  const validationMessage = Object.keys(errors).length > 0 ? t('campaigns.form.hasErrors') : undefined;

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<Header title={title} navigation="close" />}
        footer={
          <>
            <SubmitStatus errorMessage={saving.errorMessage ?? validationMessage} />
            <View className="flex-row gap-2.5">
              <Button
                variant={isDraft ? 'secondary' : 'primary'}
                label={t(isDraft ? 'campaigns.form.saveDraft' : 'campaigns.form.saveChanges')}
                isLoading={saving.isSubmitting && !isActivating}
                className="flex-auto"
                onPress={() => submitForm()}
              />
              {isDraft && (
                <Button
                  label={t('campaigns.form.activate')}
                  isLoading={saving.isSubmitting && isActivating}
                  className="flex-auto"
                  onPress={() => submitForm('active')}
                />
              )}
            </View>
          </>
        }
      >
        <CampaignPreview />
        {!isDraft && <Banner message={t('campaigns.form.issuedVouchersUnchanged')} />}
        <Controller
          control={form.control}
          name="name"
          rules={{ validate: (name) => name.trim() !== '' || t('campaigns.form.nameRequired') }}
          render={({ field, fieldState }) => (
            <TextField
              {...field}
              label={t('campaigns.form.name')}
              placeholder={t('campaigns.form.namePlaceholder')}
              errorMessage={fieldState.error?.message}
              maxLength={MAX_NAME_LENGTH}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('defaultValueCents')}
            />
          )}
        />
        <Controller
          control={form.control}
          name="defaultValueCents"
          rules={{ required: t('campaigns.form.valueRequired') }}
          render={({ field, fieldState }) => (
            <MoneyField
              {...field}
              label={t('campaigns.form.defaultValue')}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        <TemplateFields />
        <FormHeading>{t('campaigns.period')}</FormHeading>
        <PeriodFields />
      </FormScreen>
    </FormProvider>
  );
}

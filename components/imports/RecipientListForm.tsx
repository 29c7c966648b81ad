import type { ReactElement } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampaignField } from '@/components/campaigns/CampaignField';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { TextField } from '@/components/ui/TextField';
import { findSelectedCampaign, useIssuableCampaigns } from '@/hooks/campaigns/useIssuableCampaigns';
import type { RecipientList } from '@/hooks/imports/useBulkIssue';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Submission } from '@/hooks/useSubmit';
import type { PickedFile } from '@/services/types';
import { FileExample } from './FileExample';
import { FileField } from './FileField';

const SOURCES = ['file', 'text'] as const;
const TEXT_HEIGHT = 168;

export interface RecipientListValues {
  campaignId: string | null;
  source: (typeof SOURCES)[number];
  file: PickedFile | null;
  text: string;
}

interface RecipientListFormProps {
  form: UseFormReturn<RecipientListValues>;
  review: Submission<RecipientList>;
}

export function RecipientListForm({ form, review }: RecipientListFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { control } = form;
  const [campaignId, source] = useWatch({ control, name: ['campaignId', 'source'] });
  const campaignQuery = useIssuableCampaigns();
  const campaign = findSelectedCampaign(campaignQuery.data, campaignId);

  function validateFile(file: PickedFile | null, values: RecipientListValues): true | string {
    if (values.source !== 'file' || file?.bytes) return true;
    return t(file ? 'imports.file.tooLarge' : 'imports.file.required');
  }

  const submitForm = form.handleSubmit(async ({ file, text }) => {
    const content = source === 'file' ? file?.bytes : text;
    if (campaign && content) await review.submit({ campaign, content });
  });

  return (
    <FormScreen
      header={<Header title={t('imports.title')} navigation="close" />}
      footer={
        <>
          <SubmitStatus errorMessage={review.errorMessage} />
          <Button
            label={t('imports.review')}
            isLoading={review.isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="campaignId"
        rules={{ validate: () => campaign !== undefined || t('campaigns.field.required') }}
        render={({ field, fieldState }) => (
          <CampaignField
            query={campaignQuery}
            value={campaign}
            onChange={({ id }) => field.onChange(id)}
            hint={campaign && t('imports.defaultValue', { amount: formatMoney(campaign.defaultValueCents) })}
            errorMessage={campaign ? undefined : fieldState.error?.message}
          />
        )}
      />
      <FilterChips
        options={SOURCES.map((value) => ({ value, label: t(`imports.sources.${value}`) }))}
        value={source}
        onChange={(value) => form.setValue('source', value)}
      />
      {source === 'file' ? (
        <>
          <Controller
            control={control}
            name="file"
            rules={{ validate: validateFile }}
            render={({ field, fieldState }) => (
              <FileField
                value={field.value}
                onChange={field.onChange}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
          <FileExample />
        </>
      ) : (
        <Controller
          control={control}
          name="text"
          rules={{
            validate: (text, values) =>
              values.source !== 'text' || text.trim() !== '' || t('imports.text.required'),
          }}
          render={({ field, fieldState }) => (
            <TextField
              {...field}
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              style={{ height: TEXT_HEIGHT }}
              label={t('imports.text.label')}
              placeholder={t('imports.text.placeholder')}
              hint={t('imports.text.hint')}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      )}
      <View className="-mb-8 mt-auto">
        <FooterNote>{t('imports.reviewFirst')}</FooterNote>
      </View>
    </FormScreen>
  );
}

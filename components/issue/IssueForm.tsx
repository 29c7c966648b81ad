import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { FormScreen, Screen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { findSelectedCampaign } from '@/hooks/campaigns/useIssuableCampaigns';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { Query } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { ApiError, isOutcomeUnknown } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import type { IssuableCampaign } from '@/types/api';
import { IssueConfirmation } from './IssueConfirmation';
import { IssueFields } from './IssueFields';
import { createIssueDraft, type IssueDraft, type IssueValues } from './issueValues';
import { NoIssuableCampaign } from './NoIssuableCampaign';

interface IssueFormProps {
  campaigns: Query<IssuableCampaign[]>;
  defaultValues: IssueValues;
}

export function IssueForm({ campaigns, defaultValues }: IssueFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { isDirty, errors } = form.formState;
  const [draft, setDraft] = useState<IssueDraft | null>(null);
  const [issuedVoucherId, setIssuedVoucherId] = useState<string | null>(null);
  const campaignId = useWatch({ control: form.control, name: 'campaignId' });
  const campaign = findSelectedCampaign(campaigns.data, campaignId);

  const submission = useSubmit(
    async ({ api, idempotencyKey }, { body }: IssueDraft) => {
      const params = { header: { 'idempotency-key': idempotencyKey } };
      const voucher = await api.POST('/vouchers', { body, params }).then(getData);
      setDraft(null);
      setIssuedVoucherId(voucher.id);
    },
    {
      onError(error) {
        // An unknown outcome keeps the confirmation open, so that the retry has the same body.
        if (isOutcomeUnknown(error)) return;
        setDraft(null);
        const field = error instanceof ApiError && error.details?.field;
        const fieldError = { message: getErrorMessage(t, error) };
        if (field === 'customerEmail') form.setError('customer', fieldError);
        if (field === 'purchaseId') form.setError('purchaseId', fieldError);
        if (field === 'rules.expiryDate' && form.getValues('isCustomized'))
          form.setError('expiryDate', fieldError);
      },
    },
  );
  useDiscardGuard(
    issuedVoucherId === null && (isDirty || submission.isUnconfirmed),
    submission.isUnconfirmed ? t('issue.leaveUnconfirmed', { returnObjects: true }) : undefined,
  );
  useEffect(() => {
    if (issuedVoucherId !== null) router.replace(`/business/vouchers/${issuedVoucherId}?isNew=true`);
  }, [issuedVoucherId]);

  const openConfirmation = form.handleSubmit((values) => {
    submission.clearError();
    if (campaign) setDraft(createIssueDraft(values, campaign));
  }, submission.clearError);

  if (campaigns.data?.length === 0 && !isDirty && !draft && issuedVoucherId === null) {
    return (
      <Screen header={<Header title={t('issue.title')} navigation="close" />}>
        <NoIssuableCampaign />
      </Screen>
    );
  }

  const bulkIssueButton = (
    <IconButton
      name="people-outline"
      label={t('campaigns.actions.bulkIssue')}
      onPress={() =>
        router.push({ pathname: '/business/bulk-issue', params: campaign && { campaignId: campaign.id } })
      }
    />
  );
  const validationMessage = Object.keys(errors).length > 0 ? t('campaigns.form.hasErrors') : undefined;
  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <Header
            title={t('issue.title')}
            navigation="close"
            trailing={defaultValues.purchaseId === null && bulkIssueButton}
          />
        }
        footer={
          <>
            {!draft && <SubmitStatus errorMessage={submission.errorMessage ?? validationMessage} />}
            <Button
              label={t('issue.review')}
              isLoading={submission.isSubmitting || issuedVoucherId !== null}
              onPress={openConfirmation}
            />
          </>
        }
      >
        <IssueFields campaigns={campaigns} campaign={campaign} />
      </FormScreen>
      {draft && <IssueConfirmation draft={draft} submission={submission} onClose={() => setDraft(null)} />}
    </FormProvider>
  );
}

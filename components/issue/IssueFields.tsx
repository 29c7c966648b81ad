import { useState, type ReactElement } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CampaignField } from '@/components/campaigns/CampaignField';
import { TemplateFields } from '@/components/campaigns/template/TemplateFields';
import { TemplateTicket } from '@/components/campaigns/template/TemplateTicket';
import { convertToTemplateValues } from '@/components/campaigns/template/templateValues';
import { describeCustomerEntry, validateCustomerEntry } from '@/components/customers/customerEntry';
import { CustomerField } from '@/components/customers/CustomerField';
import { PurchaseLinkField } from '@/components/purchases/PurchaseLinkField';
import { RowGroup } from '@/components/ui/Card';
import { MoneyField } from '@/components/ui/MoneyField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Query } from '@/hooks/useQuery';
import type { IssuableCampaign, Purchase } from '@/types/api';
import { createIssueValues, resolveTemplate, resolveValueCents, type IssueValues } from './issueValues';

interface IssueFieldsProps {
  campaigns: Query<IssuableCampaign[]>;
  campaign: IssuableCampaign | undefined;
}

function IssuePreview({ campaign }: { campaign: IssuableCampaign }): ReactElement {
  const values = useWatch({ compute: (formValues: IssueValues) => formValues });
  return (
    <TemplateTicket
      campaignName={campaign.name}
      valueCents={resolveValueCents(values.valueCents, campaign) ?? 0}
      template={resolveTemplate(values, campaign)}
    />
  );
}

export function IssueFields({ campaigns, campaign }: IssueFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, setValue, reset } = useFormContext<IssueValues>();
  const isCustomized = useWatch({ control, name: 'isCustomized' });
  const [prefilledValues, setPrefilledValues] = useState(() => getValues());

  /** Selects `source`, and starts the overrides from its settings. */
  function applyCampaign(source: IssuableCampaign, changes?: Partial<IssueValues>): void {
    reset(
      { ...getValues(), ...convertToTemplateValues(source), campaignId: source.id, ...changes },
      { keepDefaultValues: true },
    );
  }

  /** Takes the purchase's customer and amount, unless the issuer has entered their own. */
  function linkPurchase(purchase: Purchase | null): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    setValue('purchaseId', purchase?.id ?? null, options);
    if (!purchase) return;
    const { customer, valueCents } = getValues();
    const suggestedValues = createIssueValues({}, purchase);
    if (describeCustomerEntry(customer) === describeCustomerEntry(prefilledValues.customer))
      setValue('customer', suggestedValues.customer, options);
    if (valueCents === prefilledValues.valueCents)
      setValue('valueCents', suggestedValues.valueCents, options);
    setPrefilledValues(suggestedValues);
  }

  return (
    <>
      {campaign && <IssuePreview campaign={campaign} />}
      <Controller
        control={control}
        name="campaignId"
        rules={{ validate: () => campaign !== undefined || t('campaigns.field.required') }}
        render={({ fieldState }) => (
          <CampaignField
            query={campaigns}
            value={campaign}
            onChange={applyCampaign}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="customer"
        rules={{ validate: (entry) => validateCustomerEntry(t, entry) }}
        render={({ field, fieldState }) => (
          <CustomerField {...field} errorMessage={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="valueCents"
        rules={{ required: t('campaigns.form.valueRequired') }}
        render={({ field, fieldState }) => (
          <MoneyField
            {...field}
            value={resolveValueCents(field.value, campaign)}
            label={t('issue.value')}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="purchaseId"
        render={({ field, fieldState }) => (
          <PurchaseLinkField
            purchaseId={field.value}
            onChange={linkPurchase}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      {campaign && (
        <>
          <RowGroup>
            <SwitchRow
              icon="options-outline"
              title={t('issue.customize')}
              subtitle={t('issue.customizeHint')}
              value={isCustomized}
              onChange={(value) => applyCampaign(campaign, { isCustomized: value })}
            />
          </RowGroup>
          {isCustomized && <TemplateFields />}
        </>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { Controller, useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CampaignField } from '@/components/campaigns/CampaignField';
import { RowGroup } from '@/components/ui/Card';
import { EmailField } from '@/components/ui/EmailField';
import { MoneyField } from '@/components/ui/MoneyField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Query } from '@/hooks/useQuery';
import type { IssuableCampaign } from '@/types/api';
import type { PurchaseValues } from './purchaseValues';

interface AutoIssueFieldsProps {
  control: Control<PurchaseValues>;
  campaigns: Query<IssuableCampaign[]>;
  campaign: IssuableCampaign | undefined;
}

export function AutoIssueFields({ control, campaigns, campaign }: AutoIssueFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amountCents = useWatch({ control, name: 'amountCents' });
  // Both switches decide whether the customer is required.
  const hasAutoIssue = useController({ control, name: 'hasAutoIssue', rules: { deps: ['customer'] } }).field;
  const isGift = useController({ control, name: 'isGift', rules: { deps: ['customer'] } }).field;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="ticket-outline"
          title={t('purchases.form.autoIssue')}
          subtitle={t('purchases.form.autoIssueHint')}
          value={hasAutoIssue.value}
          onChange={hasAutoIssue.onChange}
        />
        {hasAutoIssue.value && (
          <SwitchRow
            icon="gift-outline"
            title={t('purchases.form.isGift')}
            subtitle={t('purchases.form.isGiftHint')}
            value={isGift.value}
            onChange={isGift.onChange}
          />
        )}
      </RowGroup>
      {hasAutoIssue.value && isGift.value && (
        <EmailField control={control} name="recipientEmail" label={t('purchases.form.recipient')} />
      )}
      {hasAutoIssue.value && (
        <>
          <Controller
            control={control}
            name="campaignId"
            rules={{
              validate: (id) => id !== null || campaign !== undefined || t('campaigns.field.required'),
            }}
            render={({ field, fieldState }) => (
              <CampaignField
                query={campaigns}
                value={campaign}
                onChange={({ id }) => field.onChange(id)}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="voucherValueCents"
            render={({ field }) => (
              <MoneyField
                {...field}
                label={t('purchases.form.voucherValue')}
                placeholder={formatMoney(amountCents ?? 0)}
                hint={t('purchases.form.voucherValueHint')}
              />
            )}
          />
        </>
      )}
    </>
  );
}

import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { validateCustomerEntry, type CustomerEntry } from '@/components/customers/customerEntry';
import { CustomerField } from '@/components/customers/CustomerField';
import { AutoIssueFields } from '@/components/purchases/AutoIssueFields';
import { PaymentFields } from '@/components/purchases/PaymentFields';
import {
  convertToPurchaseBody,
  NEW_PURCHASE_VALUES,
  getSubmitAction,
  type PurchaseValues,
} from '@/components/purchases/purchaseValues';
import { Button } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { MoneyField } from '@/components/ui/MoneyField';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/tokens';
import { useHasPermission } from '@/contexts/MembershipContext';
import { findSelectedCampaign, useIssuableCampaigns } from '@/hooks/campaigns/useIssuableCampaigns';
import { usePaymentOptions } from '@/hooks/purchases/usePaymentOptions';
import { useCachePurchase } from '@/hooks/purchases/usePurchase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { hasErrorCode } from '@/services/api/errors';

const AMOUNT_STYLE = { fontFamily: FONT_FAMILIES.bold, fontSize: FONT_SIZES.xl.fontSize };
/** The form field of each request field that holds an address. */
const EMAIL_FIELDS: Record<string, 'customer' | 'recipientEmail' | undefined> = {
  customerEmail: 'customer',
  'autoIssue.recipientEmail': 'recipientEmail',
};

export default function NewPurchaseScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canIssue = useHasPermission('issue');
  const options = usePaymentOptions();
  const campaigns = useIssuableCampaigns({ isEnabled: canIssue });
  const cachePurchase = useCachePurchase();
  const { control, handleSubmit, setError, formState } = useForm<PurchaseValues>({
    defaultValues: { ...NEW_PURCHASE_VALUES, hasAutoIssue: canIssue },
  });
  const values = useWatch({ control, compute: (formValues: PurchaseValues) => formValues });
  const campaign = findSelectedCampaign(campaigns.data, values.campaignId);
  const [createdPurchaseId, setCreatedPurchaseId] = useState<string | null>(null);

  const creation = useSubmit(
    async ({ api, idempotencyKey }, formValues: PurchaseValues) => {
      const body = convertToPurchaseBody({
        ...formValues,
        campaignId: formValues.campaignId ?? campaign?.id ?? null,
      });
      const params = { header: { 'idempotency-key': idempotencyKey } };
      const purchase = await api.POST('/purchases', { params, body }).then(getData);
      cachePurchase(purchase);
      setCreatedPurchaseId(purchase.id);
    },
    {
      onError(error) {
        const field = hasErrorCode(error, 'invalid_request') && EMAIL_FIELDS[error.details?.field ?? ''];
        if (field)
          setError(field, { message: t('errors.errorReasons.invalid_email') }, { shouldFocus: true });
      },
    },
  );
  useDiscardGuard(
    createdPurchaseId === null && formState.isDirty,
    creation.isUnconfirmed ? t('purchases.form.leaveUnconfirmed', { returnObjects: true }) : undefined,
  );
  useEffect(() => {
    if (createdPurchaseId !== null) router.replace(`/business/purchases/${createdPurchaseId}`);
  }, [createdPurchaseId]);

  function validateCustomer(entry: CustomerEntry, { hasAutoIssue, isGift }: PurchaseValues): true | string {
    if (hasAutoIssue && !isGift && entry.text.trim() === '') return t('purchases.form.customerRequired');
    return validateCustomerEntry(t, entry, { isOptional: true });
  }

  const isCustomerRequired = values.hasAutoIssue && !values.isGift;
  // The campaign field takes no focus, so its error could stay off screen.
  const errorMessage =
    creation.errorMessage ?? (values.hasAutoIssue ? formState.errors.campaignId?.message : undefined);
  return (
    <FormScreen
      header={<Header navigation="close" title={t('purchases.new')} />}
      footer={
        <>
          <SubmitStatus errorMessage={errorMessage} />
          {hasErrorCode(creation.error, 'offline') && (
            <FooterNote>{t('purchases.form.outcomeUnknown')}</FooterNote>
          )}
          <Button
            label={t(`purchases.form.${getSubmitAction(values, options?.isPixAvailable ?? false)}`)}
            isDisabled={!isOnline}
            isLoading={creation.isSubmitting || createdPurchaseId !== null}
            onPress={handleSubmit(creation.submit)}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="amountCents"
        rules={{ required: t('purchases.form.amountRequired') }}
        render={({ field, fieldState }) => (
          <MoneyField
            {...field}
            label={t('purchases.form.amount')}
            errorMessage={fieldState.error?.message}
            style={AMOUNT_STYLE}
          />
        )}
      />
      <PaymentFields control={control} options={options} />
      <Controller
        control={control}
        name="customer"
        rules={{ validate: validateCustomer }}
        render={({ field, fieldState }) => (
          <CustomerField
            {...field}
            label={t(isCustomerRequired ? 'purchases.detail.customer' : 'purchases.form.optionalCustomer')}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      {canIssue && <AutoIssueFields control={control} campaigns={campaigns} campaign={campaign} />}
    </FormScreen>
  );
}

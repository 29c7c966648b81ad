import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useCachePurchase } from '@/hooks/purchases/usePurchase';
import { usePurchaseDecision, type Decision } from '@/hooks/purchases/usePurchaseDecision';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Query } from '@/hooks/useQuery';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { Purchase, PurchaseStatus } from '@/types/api';
import { PixKeyPrompt } from './PixKeyPrompt';
import { PurchaseReceipt } from './PurchaseReceipt';
import { PurchaseSummary } from './PurchaseSummary';
import { hasAmountMismatch } from './purchaseTexts';
import { PurchaseVoucherCard } from './PurchaseVoucherCard';

const OWNER_DECISIONS: Record<Purchase['method'], Partial<Record<PurchaseStatus, Decision[]>>> = {
  manual: { pending: ['confirm', 'fail'], failed: ['confirm'], confirmed: ['refund'] },
  link: { pending: ['fail'] },
};

export function PurchaseDetail({
  purchase,
  query,
}: {
  purchase: Purchase;
  query: Query<Purchase>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const isOwner = useHasPermission('owner');
  const canIssue = useHasPermission('issue');
  const cachePurchase = useCachePurchase();
  const { requestDecision, submittingDecision, errorMessage } = usePurchaseDecision(purchase);
  const linkRequest = useSubmit(async ({ api }) => {
    const params = { path: { id: purchase.id } };
    cachePurchase(await api.POST('/purchases/{id}/payment-link', { params }).then(getData));
  });

  const { method, status, isVoucherPending } = purchase;
  const isPending = status === 'pending';
  const decisions = (isOwner && OWNER_DECISIONS[method][status]) || [];
  const isLinkMissing = isPending && method === 'link' && purchase.paymentUrl === null;

  function renderDecisionButton(
    decision: Decision,
    variant: 'primary' | 'secondary' | 'danger',
  ): ReactElement {
    return (
      <Button
        key={decision}
        variant={variant}
        isCompact={variant !== 'primary'}
        label={t(`purchases.decisions.${decision}.action`)}
        isLoading={submittingDecision === decision}
        isDisabled={!isOnline}
        onPress={() => requestDecision(decision)}
      />
    );
  }

  const issueButton = canIssue && purchase.isLinkable && (
    <Button
      variant={isVoucherPending ? 'primary' : 'secondary'}
      isCompact={!isVoucherPending}
      icon="ticket-outline"
      label={t('purchases.detail.issueVoucher')}
      onPress={() => router.push({ pathname: '/business/issue', params: { purchaseId: purchase.id } })}
    />
  );
  const mainButton =
    (isLinkMissing && (
      <Button
        label={t('purchases.detail.requestLink')}
        isLoading={linkRequest.isSubmitting}
        isDisabled={!isOnline}
        onPress={linkRequest.submit}
      />
    )) ||
    (isPending && decisions.includes('confirm') && renderDecisionButton('confirm', 'primary')) ||
    (isVoucherPending && issueButton);
  const submitError = errorMessage ?? linkRequest.errorMessage;

  return (
    <Screen
      header={<Header title={t('purchases.detail.title')} />}
      onRefresh={query.refresh}
      footer={
        (mainButton || submitError) && (
          <>
            <SubmitStatus errorMessage={submitError} />
            {mainButton}
          </>
        )
      }
    >
      <StaleDataBanner query={query} />
      {hasAmountMismatch(purchase) && (
        <Banner
          tone="danger"
          message={t('purchases.detail.mismatch', {
            paidAmount: formatMoney(purchase.mismatchedAmountCents),
            amount: formatMoney(purchase.amountCents),
          })}
        />
      )}
      {isVoucherPending && <Banner tone="danger" message={t('purchases.detail.voucherPending')} />}
      <PurchaseSummary purchase={purchase} />
      {isPending && purchase.tenderType === 'pix' && purchase.pixPayload === null && <PixKeyPrompt />}
      <PurchaseVoucherCard purchase={purchase} />
      <PurchaseReceipt purchase={purchase} />
      {!isVoucherPending && issueButton}
      {decisions.map((decision) =>
        decision === 'confirm'
          ? !isPending && renderDecisionButton(decision, 'secondary')
          : renderDecisionButton(decision, 'danger'),
      )}
      {isOwner && method === 'link' && status === 'confirmed' && (
        <FooterNote>{t('purchases.detail.refundAtProvider')}</FooterNote>
      )}
    </Screen>
  );
}

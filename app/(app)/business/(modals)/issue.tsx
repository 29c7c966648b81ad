import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPlaceholder } from '@/components/campaigns/FormPlaceholder';
import { IssueForm } from '@/components/issue/IssueForm';
import { createIssueValues } from '@/components/issue/issueValues';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useIssuableCampaigns } from '@/hooks/campaigns/useIssuableCampaigns';
import { usePurchase } from '@/hooks/purchases/usePurchase';

export default function IssueScreen(): ReactElement {
  const { t } = useTranslation();
  const { campaignId, purchaseId } = useLocalSearchParams<{ campaignId?: string; purchaseId?: string }>();
  const campaigns = useIssuableCampaigns();
  const shouldLoadPurchase = useHasPermission('purchases') && purchaseId !== undefined;
  const purchase = usePurchase(shouldLoadPurchase ? purchaseId : null);

  if (!campaigns.data) return <FormPlaceholder title={t('issue.title')} query={campaigns} />;
  if (shouldLoadPurchase && !purchase.data)
    return <FormPlaceholder title={t('issue.title')} query={purchase} />;
  return (
    <IssueForm
      campaigns={campaigns}
      defaultValues={createIssueValues({ campaignId, purchaseId }, purchase.data)}
    />
  );
}

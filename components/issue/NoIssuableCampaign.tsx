import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHasPermission } from '@/contexts/MembershipContext';

export function NoIssuableCampaign(): ReactElement {
  const { t } = useTranslation();
  const canCreateCampaign = useHasPermission('campaigns');
  const action = {
    label: t('campaigns.empty.action'),
    onPress: () => router.replace('/business/campaign-editor'),
  };
  return (
    <EmptyState
      icon="megaphone-outline"
      title={t('campaigns.field.empty')}
      message={t(canCreateCampaign ? 'campaigns.field.emptyHint' : 'issue.askForCampaign')}
      action={canCreateCampaign ? action : undefined}
    />
  );
}

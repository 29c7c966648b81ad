import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FooterNote } from '@/components/ui/FooterNote';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useHasPermission } from '@/contexts/MembershipContext';
import type { CampaignActions } from '@/hooks/campaigns/useCampaignActions';
import { useFormatters } from '@/hooks/useFormatters';
import type { Campaign } from '@/types/api';
import { getCampaignPhase, type CampaignPhase } from './campaignPhase';

/** The campaign's next step, and why it does not issue when it does not. */
export function CampaignFooter({
  campaign,
  actions,
}: {
  campaign: Campaign;
  actions: CampaignActions;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hasIssuePermission = useHasPermission('issue');
  const phase = getCampaignPhase(campaign);

  const issueButton = {
    label: t('issue.title'),
    onPress: () => router.push(`/business/issue?campaignId=${campaign.id}`),
  };
  const mainButtons: Partial<Record<CampaignPhase, ButtonProps>> = {
    draft: { label: t('campaigns.form.activate'), onPress: actions.activateCampaign },
    active: hasIssuePermission ? issueButton : undefined,
    closed: { label: t('campaigns.actions.duplicate'), onPress: actions.duplicateCampaign },
  };
  const mainButton = mainButtons[phase];

  return (
    <>
      <SubmitStatus errorMessage={actions.errorMessage} />
      {phase !== 'active' && (
        <FooterNote>{t(`campaigns.phaseNotes.${phase}`, { date: formatDate(campaign.startsAt) })}</FooterNote>
      )}
      <View className="flex-row gap-2.5">
        {phase !== 'closed' && (
          <Button
            variant="secondary"
            label={t('campaigns.actions.edit')}
            className="flex-auto"
            onPress={() => router.push(`/business/campaign-editor?id=${campaign.id}`)}
          />
        )}
        {mainButton && <Button {...mainButton} isLoading={actions.isSubmitting} className="flex-auto" />}
      </View>
    </>
  );
}

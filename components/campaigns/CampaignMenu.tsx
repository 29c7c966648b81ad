import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useHasPermission } from '@/contexts/MembershipContext';
import type { CampaignActions } from '@/hooks/campaigns/useCampaignActions';
import type { Campaign } from '@/types/api';
import { getCampaignPhase } from './campaignPhase';

/** The header button that opens a campaign's less frequent actions. */
export function CampaignMenu({
  campaign,
  actions,
}: {
  campaign: Campaign;
  actions: CampaignActions;
}): ReactElement {
  const { t } = useTranslation();
  const canIssue = useHasPermission('issue') && getCampaignPhase(campaign) === 'active';
  const [isOpen, setIsOpen] = useState(false);
  const { id, status } = campaign;

  const createHandler = (action: () => void) => (): void => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconButton
        name="ellipsis-horizontal"
        label={t('campaigns.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('campaigns.actions.more')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {canIssue && (
              <ListRow
                icon="people-outline"
                title={t('campaigns.actions.bulkIssue')}
                subtitle={t('campaigns.actions.bulkIssueHint')}
                onPress={createHandler(() => router.push(`/business/bulk-issue?campaignId=${id}`))}
              />
            )}
            <ListRow
              icon="copy-outline"
              title={t('campaigns.actions.duplicate')}
              subtitle={t('campaigns.actions.duplicateHint')}
              onPress={createHandler(actions.duplicateCampaign)}
            />
            {status === 'active' && (
              <ListRow
                icon="lock-closed-outline"
                tone="danger"
                title={t('campaigns.actions.close')}
                subtitle={t('campaigns.actions.closeHint')}
                onPress={createHandler(actions.closeCampaign)}
              />
            )}
            {status === 'draft' && (
              <ListRow
                icon="trash-outline"
                tone="danger"
                title={t('campaigns.actions.delete')}
                onPress={createHandler(actions.deleteDraft)}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

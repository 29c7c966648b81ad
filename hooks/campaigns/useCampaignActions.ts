import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/DialogContext';
import type { Query } from '@/hooks/useQuery';
import { useRunIfMounted } from '@/hooks/useRunIfMounted';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { Campaign } from '@/types/api';
import { navigateBack } from '@/utils/navigation';

export interface CampaignActions {
  activateCampaign(): Promise<void>;
  closeCampaign(): Promise<void>;
  deleteDraft(): Promise<void>;
  duplicateCampaign(): void;
  isSubmitting: boolean;
  errorMessage: string | undefined;
}

export function useCampaignActions(id: string, query: Query<Campaign>): CampaignActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runIfMounted = useRunIfMounted();
  const params = { path: { id } };

  const { submit, isSubmitting, errorMessage } = useSubmit(
    async ({ api }, status: 'active' | 'closed' | 'deleted') => {
      if (status === 'deleted') {
        await api.DELETE('/campaigns/{id}', { params });
        return runIfMounted(navigateBack);
      }
      const campaign = await api.PATCH('/campaigns/{id}', { params, body: { status } }).then(getData);
      await query.update(async () => campaign);
    },
  );

  function confirmAction(action: 'close' | 'delete'): Promise<boolean> {
    return confirm({
      title: t(`campaigns.dialogs.${action}.title`),
      message: t(`campaigns.dialogs.${action}.message`, { name: query.data?.name }),
      confirmLabel: t(`campaigns.actions.${action}`),
      isDestructive: true,
    });
  }

  return {
    activateCampaign: () => submit('active'),
    async closeCampaign() {
      if (await confirmAction('close')) await submit('closed');
    },
    async deleteDraft() {
      if (await confirmAction('delete')) await submit('deleted');
    },
    duplicateCampaign: () => router.push(`/business/campaign-editor?copyOf=${id}`),
    isSubmitting,
    errorMessage,
  };
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CampaignForm } from '@/components/campaigns/CampaignForm';
import {
  convertToCampaignValues,
  NEW_CAMPAIGN_VALUES,
  type CampaignValues,
} from '@/components/campaigns/campaignValues';
import { FormPlaceholder } from '@/components/campaigns/FormPlaceholder';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useCampaign } from '@/hooks/campaigns/useCampaigns';
import { getData } from '@/services/api/client';
import { navigateBack } from '@/utils/navigation';

function NewCampaignEditor({ defaultValues }: { defaultValues: CampaignValues }): ReactElement {
  const { t } = useTranslation();
  return (
    <CampaignForm
      isDraft
      title={t('campaigns.form.newTitle')}
      defaultValues={defaultValues}
      saveCampaign={({ api, idempotencyKey }, body) =>
        api
          .POST('/campaigns', { body, params: { header: { 'idempotency-key': idempotencyKey } } })
          .then(getData)
      }
      onSaved={({ id }) => router.replace(`/business/campaigns/${id}`)}
    />
  );
}

/** A copy has a period of its own, which starts today. */
function CampaignCopyEditor({ sourceId }: { sourceId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCampaign(sourceId);
  if (!query.data) return <FormPlaceholder title={t('campaigns.form.newTitle')} query={query} />;

  const copyName = t('campaigns.form.copyName', { name: query.data.name });
  const name = copyName.length <= MAX_NAME_LENGTH ? copyName : query.data.name;
  return (
    <NewCampaignEditor
      defaultValues={{ ...convertToCampaignValues(query.data), name, startsAt: null, endsAt: null }}
    />
  );
}

function ExistingCampaignEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCampaign(id);
  const title = t('campaigns.form.editTitle');
  if (!query.data) return <FormPlaceholder title={title} query={query} />;

  return (
    <CampaignForm
      title={title}
      defaultValues={convertToCampaignValues(query.data)}
      isDraft={query.data.status === 'draft'}
      saveCampaign={({ api }, body) =>
        api.PATCH('/campaigns/{id}', { params: { path: { id } }, body }).then(getData)
      }
      onSaved={(campaign) => {
        void query.update(async () => campaign);
        navigateBack();
      }}
    />
  );
}

export default function CampaignEditorScreen(): ReactElement {
  const { id, copyOf } = useLocalSearchParams<{ id?: string; copyOf?: string }>();
  if (id) return <ExistingCampaignEditor id={id} />;
  if (copyOf) return <CampaignCopyEditor sourceId={copyOf} />;
  return <NewCampaignEditor defaultValues={NEW_CAMPAIGN_VALUES} />;
}

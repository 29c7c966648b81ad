import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Campaign } from '@/types/api';
import { CampaignBadge } from './CampaignBadge';
import { summarizeCampaign } from './campaignTexts';
import { CampaignTile } from './CampaignTile';
import { CampaignTotals } from './CampaignTotals';

export function CampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/business/campaigns/${campaign.id}`)}
      className="active:opacity-70"
    >
      <Card className="px-4 py-0.5">
        <ListRow
          leading={<CampaignTile campaign={campaign} />}
          title={campaign.name}
          subtitle={summarizeCampaign(t, formatters, campaign)}
          trailing={<CampaignBadge campaign={campaign} />}
        />
        {campaign.status !== 'draft' && (
          <View className="border-t border-divider py-3">
            <CampaignTotals campaign={campaign} />
          </View>
        )}
      </Card>
    </Pressable>
  );
}

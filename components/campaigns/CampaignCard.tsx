import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useFormatters } from '@/hooks/useFormatters';
import type { Campaign } from '@/types/api';
import { CampaignBadge } from './CampaignBadge';
import { summarizeCampaign } from './campaignTexts';
import { CampaignTile } from './CampaignTile';
import { CampaignTotals } from './CampaignTotals';

/** The redeemed amount against the outstanding one. Decorative: `CampaignTotals` gives both. */
function RedeemedBar({
  campaign: { color, redeemedCents, outstandingCents },
}: {
  campaign: Campaign;
}): ReactElement {
  const redeemedRatio = redeemedCents / Math.max(1, redeemedCents + outstandingCents);
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-divider">
      <View
        className="h-1.5 rounded-full"
        style={{ backgroundColor: color, width: `${100 * redeemedRatio}%` }}
      />
    </View>
  );
}

export function CampaignCard({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/business/campaigns/${campaign.id}`)}
      className="active:opacity-70"
    >
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <CampaignTile campaign={campaign} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <AppText size="sm" weight="semibold" numberOfLines={2} className="flex-1">
                {campaign.name}
              </AppText>
              <CampaignBadge campaign={campaign} />
            </View>
            <AppText size="xs" color="textMuted">
              {summarizeCampaign(t, formatters, campaign)}
            </AppText>
          </View>
        </View>
        {campaign.status !== 'draft' && (
          <>
            <RedeemedBar campaign={campaign} />
            <CampaignTotals campaign={campaign} />
          </>
        )}
      </Card>
    </Pressable>
  );
}

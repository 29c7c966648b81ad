import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { Campaign } from '@/types/api';

function Total({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="min-w-[28%] grow">
      <AppText size="xs" color="textMuted">
        {label}
      </AppText>
      <AppText size="sm" weight="semibold">
        {value}
      </AppText>
    </View>
  );
}

/** Three columns, which wrap when the amounts are too wide. */
export function CampaignTotals({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      <Total label={t('campaigns.totals.issued')} value={campaign.issuedCount.toLocaleString(locale)} />
      <Total label={t('campaigns.totals.redeemed')} value={formatMoney(campaign.redeemedCents)} />
      <Total label={t('campaigns.totals.outstanding')} value={formatMoney(campaign.outstandingCents)} />
    </View>
  );
}

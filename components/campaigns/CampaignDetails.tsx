import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { VoucherRules } from '@/components/vouchers/VoucherRules';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Campaign } from '@/types/api';
import { CampaignBadge } from './CampaignBadge';
import { CampaignTotals } from './CampaignTotals';
import { TemplateTicket } from './template/TemplateTicket';

export function CampaignDetails({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const canListVouchers = useHasPermission('issue');
  const { name, validityDays, endsAt } = campaign;
  return (
    <>
      <TemplateTicket campaignName={name} valueCents={campaign.defaultValueCents} template={campaign} />
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <AppText role="heading" weight="semibold" className="flex-1">
            {name}
          </AppText>
          <CampaignBadge campaign={campaign} />
        </View>
        {campaign.status !== 'draft' && <CampaignTotals campaign={campaign} />}
        {canListVouchers && campaign.issuedCount > 0 && (
          <View className="-mb-3 border-t border-divider pt-1">
            <Button
              isCompact
              variant="text"
              label={t('campaigns.actions.listVouchers')}
              onPress={() => router.dismissTo(`/business/vouchers?campaignId=${campaign.id}`)}
            />
          </View>
        )}
      </Card>
      <Section title={t('campaigns.period')}>
        <RowGroup>
          <ListRow
            icon="play-outline"
            title={t('campaigns.startsAt')}
            value={formatDate(campaign.startsAt)}
          />
          <ListRow
            icon="flag-outline"
            title={t('campaigns.endsAt')}
            value={endsAt === null ? t('campaigns.noEnd') : formatDate(endsAt)}
          />
          {!campaign.presentationAllowed && (
            <ListRow
              icon="pause-outline"
              title={t('campaigns.detail.issuedOnHold')}
              subtitle={t('campaigns.detail.issuedOnHoldHint')}
            />
          )}
        </RowGroup>
      </Section>
      <VoucherRules
        title={t('campaigns.rules')}
        rules={campaign.rules}
        terms={campaign.terms}
        expiryText={
          validityDays === null ? undefined : t('campaigns.daysAfterIssue', { count: validityDays })
        }
      />
    </>
  );
}

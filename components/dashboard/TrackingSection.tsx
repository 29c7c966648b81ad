import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useHasPermission } from '@/contexts/MembershipContext';

export function TrackingSection(): ReactElement | null {
  const { t } = useTranslation();
  const isOwner = useHasPermission('owner');
  if (!useHasPermission('validate')) return null;
  return (
    <Section title={t('dashboard.tracking')}>
      <RowGroup>
        <ListRow
          icon="receipt-outline"
          title={t(isOwner ? 'dashboard.till' : 'dashboard.ownDebits')}
          subtitle={t(isOwner ? 'dashboard.tillHint' : 'dashboard.ownDebitsHint')}
          onPress={() => router.push('/business/transactions')}
        />
        {isOwner && (
          <ListRow
            icon="document-text-outline"
            title={t('dashboard.reports')}
            subtitle={t('dashboard.reportsHint')}
            onPress={() => router.push('/business/reports')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

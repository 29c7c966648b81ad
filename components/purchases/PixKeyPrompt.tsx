import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useHasPermission } from '@/contexts/MembershipContext';

/** Shown with a Pix payment when the business has no Pix key. */
export function PixKeyPrompt(): ReactElement {
  const { t } = useTranslation();
  if (!useHasPermission('owner')) return <Banner message={t('purchases.pix.missingForMember')} />;
  return (
    <RowGroup>
      <ListRow
        icon="key-outline"
        title={t('purchases.pix.setUp')}
        subtitle={t('purchases.pix.missingForOwner')}
        onPress={() => router.push('/business/pix')}
      />
    </RowGroup>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessSettingsForm } from '@/components/businesses/BusinessSettingsForm';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonFields } from '@/components/ui/Skeleton';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';

export default function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const business = useQuery({ key: 'business', fetch: (api) => api.GET('/business').then(getData) });
  if (business.data) return <BusinessSettingsForm business={business.data} />;

  return (
    <Screen header={<Header title={t('businesses.settings.title')} />}>
      <QueryPlaceholder query={business} skeleton={<SkeletonFields fieldCount={3} />} />
    </Screen>
  );
}

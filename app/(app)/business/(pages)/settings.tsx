import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessSettingsForm } from '@/components/businesses/BusinessSettingsForm';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';

export default function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const business = useQuery({ key: 'business', fetch: (api) => api.GET('/business').then(getData) });
  if (business.data) return <BusinessSettingsForm business={business.data} />;

  const skeleton = ['name', 'taxId', 'timezone'].map((fieldName) => (
    <View key={fieldName} className="gap-2.5">
      <SkeletonBlock className="h-3.5 w-1/3 rounded-full" />
      <SkeletonBlock className="h-[52px] rounded-control" />
    </View>
  ));
  return (
    <Screen header={<Header title={t('businesses.settings.title')} />}>
      <QueryPlaceholder query={business} skeleton={skeleton} />
    </Screen>
  );
}

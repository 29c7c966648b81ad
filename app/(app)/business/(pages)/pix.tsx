import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixSettingsForm } from '@/components/purchases/PixSettingsForm';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonFields, SkeletonTotal } from '@/components/ui/Skeleton';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';

export default function PixSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ key: 'pixSettings', fetch: (api) => api.GET('/business/pix').then(getData) });
  if (query.data) {
    return (
      <PixSettingsForm settings={query.data} onSaved={(settings) => query.update(async () => settings)} />
    );
  }

  return (
    <Screen header={<Header title={t('purchases.pix.title')} />}>
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <SkeletonTotal />
            <SkeletonFields fieldCount={2} />
          </>
        }
      />
    </Screen>
  );
}

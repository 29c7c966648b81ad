import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixSettingsForm } from '@/components/purchases/PixSettingsForm';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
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
      {query.error === undefined ? (
        <Skeleton>
          <SkeletonRows rowCount={1} />
          <SkeletonBlock className="mt-6 h-[52px] rounded-control" />
          <SkeletonBlock className="mt-6 h-[52px] rounded-control" />
        </Skeleton>
      ) : (
        <ErrorState error={query.error} onRetry={query.refresh} />
      )}
    </Screen>
  );
}

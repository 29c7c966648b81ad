import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PurchaseDetail } from '@/components/purchases/PurchaseDetail';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { usePurchase } from '@/hooks/purchases/usePurchase';

export default function PurchaseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePurchase(id);
  if (query.data) return <PurchaseDetail purchase={query.data} query={query} />;

  return (
    <Screen header={<Header title={t('purchases.detail.title')} />}>
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <SkeletonBlock className="mt-6 size-[120px] self-center rounded-full" />
            <SkeletonBlock className="h-4 w-2/5 self-center rounded-full" />
            <SkeletonBlock className="h-10 w-3/5 self-center rounded-tile" />
            <SkeletonRows rowCount={3} />
          </>
        }
      />
    </Screen>
  );
}

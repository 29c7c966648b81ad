import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PurchaseRow } from '@/components/purchases/PurchaseRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { usePurchases } from '@/hooks/purchases/usePurchases';

const FILTERS = [
  { value: 'all', labelKey: 'purchases.filters.all', query: {} },
  { value: 'pending', labelKey: 'purchases.filters.pending', query: { status: 'pending' } },
  { value: 'voucherPending', labelKey: 'purchases.needsVoucher', query: { voucher: 'pending' } },
  { value: 'confirmed', labelKey: 'purchases.filters.confirmed', query: { status: 'confirmed' } },
  { value: 'failed', labelKey: 'purchases.filters.failed', query: { status: 'failed' } },
  { value: 'refunded', labelKey: 'purchases.filters.refunded', query: { status: 'refunded' } },
] as const;

function openNewPurchase(): void {
  router.push('/business/new-purchase');
}

/** The filter is a route parameter, so that the Dashboard can link to it. */
function selectFilter(filter: string): void {
  router.setParams({ filter });
}

export default function PurchasesScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find(({ value }) => value === params.filter) ?? FILTERS[0];
  const purchases = usePurchases(filter.query);

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('common.tabs.purchases')}
          trailing={<IconButton isFilled name="add" label={t('purchases.new')} onPress={openNewPurchase} />}
        />
      }
    >
      <PagedList
        query={purchases}
        header={
          <FilterChips
            options={FILTERS.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
            value={filter.value}
            onChange={selectFilter}
          />
        }
        renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
        emptyState={
          filter.value === 'all' ? (
            <EmptyState
              icon="card-outline"
              title={t('purchases.empty.title')}
              message={t('purchases.empty.message')}
              action={{ label: t('purchases.new'), icon: 'add', onPress: openNewPurchase }}
            />
          ) : (
            <EmptyState
              icon="funnel-outline"
              title={t('purchases.empty.filtered')}
              action={{
                label: t('purchases.empty.showAll'),
                variant: 'secondary',
                onPress: () => selectFilter('all'),
              }}
            />
          )
        }
      />
    </ListScreen>
  );
}

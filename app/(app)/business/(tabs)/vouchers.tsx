import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessVoucherRow } from '@/components/business-vouchers/BusinessVoucherRow';
import { CampaignFilter } from '@/components/business-vouchers/CampaignFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useBusinessVouchers } from '@/hooks/business-vouchers/useBusinessVouchers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import type { VoucherStatus } from '@/types/api';

const STATUSES: VoucherStatus[] = ['active', 'used', 'expired', 'cancelled'];
const SEARCH_DELAY_MS = 250;
const EMPTY_PAGE = { items: [], nextCursor: null };

function openIssueScreen(): void {
  router.push('/business/issue');
}

/** The campaign filter is `?campaignId=`, so that a campaign can link to its vouchers. */
export default function BusinessVouchersScreen(): ReactElement {
  const { t } = useTranslation();
  const { campaignId } = useLocalSearchParams<{ campaignId?: string }>();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<VoucherStatus>();
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  const vouchers = useBusinessVouchers({ query, campaignId, status });
  // A query that the server cannot interpret is a search without results, and retrying would not help.
  const isQueryRefused = hasErrorCode(vouchers.error, 'invalid_request');

  const isFiltered = Boolean(query || campaignId || status);
  const hasNothingToFilter =
    !isFiltered && (vouchers.data ? vouchers.data.items.length === 0 : vouchers.error !== undefined);

  function clearFilters(): void {
    setSearchText('');
    setStatus(undefined);
    router.setParams({ campaignId: undefined });
  }

  const noMatchHint = t(query ? 'businessVouchers.noMatchHint' : 'businessVouchers.noFilterMatchHint');
  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('businessVouchers.noMatch')}
      message={isQueryRefused ? getErrorMessage(t, vouchers.error) : noMatchHint}
      action={{ label: t('businessVouchers.showAll'), variant: 'secondary', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="ticket-outline"
      title={t('businessVouchers.empty')}
      message={t('businessVouchers.emptyHint')}
      action={{ label: t('dashboard.issue'), icon: 'add', onPress: openIssueScreen }}
    />
  );

  return (
    <ListScreen
      header={
        <>
          <TabHeader
            title={t('businessVouchers.title')}
            trailing={
              <IconButton isFilled name="add" label={t('dashboard.issue')} onPress={openIssueScreen} />
            }
          />
          <View className="px-5 pb-3">
            <SearchField
              label={t('businessVouchers.search')}
              placeholder={t('businessVouchers.searchPlaceholder')}
              value={searchText}
              onChange={setSearchText}
            />
          </View>
        </>
      }
    >
      <PagedList
        query={isQueryRefused ? { ...vouchers, data: EMPTY_PAGE } : vouchers}
        header={
          !hasNothingToFilter && (
            <>
              <FilterChips
                options={[
                  { value: undefined, label: t('common.all') },
                  ...STATUSES.map((value) => ({ value, label: t(`businessVouchers.filters.${value}`) })),
                ]}
                value={status}
                onChange={setStatus}
              />
              <CampaignFilter
                campaignId={campaignId}
                onChange={(nextId) => router.setParams({ campaignId: nextId })}
              />
            </>
          )
        }
        renderItem={(voucher) => <BusinessVoucherRow voucher={voucher} />}
        emptyState={emptyState}
      />
    </ListScreen>
  );
}

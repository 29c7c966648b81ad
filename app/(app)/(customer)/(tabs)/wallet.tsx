import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionNotice } from '@/components/account/DeletionNotice';
import { ProfilePrompt } from '@/components/account/ProfilePrompt';
import { ProfileNotices } from '@/components/profiles/ProfileNotices';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { VoucherCard } from '@/components/vouchers/VoucherCard';
import { TicketSkeleton } from '@/components/vouchers/VoucherSkeletons';
import { EmptyWallet } from '@/components/wallet/EmptyWallet';
import { WalletHeader } from '@/components/wallet/WalletHeader';
import { useWallet, WALLET_FILTERS } from '@/hooks/wallet/useWallet';
import type { WalletFilter } from '@/utils/staleVouchers';

export default function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<WalletFilter>('active');
  const { list, summary } = useWallet(filter);

  return (
    <ListScreen
      header={<WalletHeader availableCents={summary?.availableCents} isLoading={list.error === undefined} />}
    >
      <PagedList
        query={list}
        layout="cards"
        header={
          <>
            <DeletionNotice />
            <ProfileNotices />
            <ProfilePrompt />
            <FilterChips
              options={WALLET_FILTERS.map((value) => ({
                value,
                label: t(`wallet.filters.${value}`),
                count: summary?.[`${value}Count`],
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(voucher) => (
          <VoucherCard voucher={voucher} onPress={() => router.push(`/vouchers/${voucher.id}`)} />
        )}
        emptyState={<EmptyWallet filter={filter} summary={summary} />}
        skeleton={WALLET_FILTERS.map((key) => (
          <TicketSkeleton key={key} />
        ))}
      />
    </ListScreen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfilePrompt } from '@/components/account/ProfilePrompt';
import { ProfileNotices } from '@/components/profiles/ProfileNotices';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { VoucherCard } from '@/components/vouchers/VoucherCard';
import { TicketSkeleton } from '@/components/vouchers/VoucherSkeletons';
import { EmptyWallet } from '@/components/wallet/EmptyWallet';
import { WalletHeader } from '@/components/wallet/WalletHeader';
import { useWallet, type WalletFilter } from '@/hooks/wallet/useWallet';

const FILTERS: WalletFilter[] = ['active', 'used', 'expired'];

export default function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<WalletFilter>('active');
  const wallet = useWallet(filter);
  const summary = wallet.data?.summary;

  return (
    <ListScreen header={<WalletHeader availableCents={summary?.availableCents} />}>
      <PagedList
        query={wallet}
        layout="cards"
        header={
          <>
            <ProfileNotices />
            <ProfilePrompt />
            <FilterChips
              options={FILTERS.map((value) => ({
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
        skeleton={FILTERS.map((key) => (
          <TicketSkeleton key={key} />
        ))}
      />
    </ListScreen>
  );
}

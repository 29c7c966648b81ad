import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount } from '@/hooks/useAccount';
import type { WalletSummary } from '@/types/api';
import type { WalletFilter } from '@/utils/staleVouchers';

export function EmptyWallet({
  filter,
  summary,
}: {
  filter: WalletFilter;
  summary: WalletSummary | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const email = useAccount()?.user.email;
  const hasVouchers =
    summary !== undefined && summary.activeCount + summary.usedCount + summary.expiredCount > 0;
  const isActiveFilter = filter === 'active';
  return (
    <EmptyState
      icon="ticket-outline"
      title={isActiveFilter && !hasVouchers ? t('wallet.empty.wallet') : t(`wallet.empty.${filter}`)}
      message={isActiveFilter ? t('wallet.empty.address', { email }) : undefined}
    />
  );
}

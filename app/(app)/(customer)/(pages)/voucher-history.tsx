import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { useActivity } from '@/hooks/wallet/useActivity';

export default function VoucherHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { voucherId } = useLocalSearchParams<{ voucherId: string }>();
  const history = useActivity(voucherId);

  return (
    <ListScreen header={<Header title={t('wallet.detail.history')} />}>
      <PagedList
        query={history}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        emptyState={<EmptyState icon="receipt-outline" title={t('wallet.activity.empty')} />}
      />
    </ListScreen>
  );
}

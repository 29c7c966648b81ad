import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTransactionKind } from '@/components/transactions/transactionKinds';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { ListScreen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useActivity } from '@/hooks/wallet/useActivity';

export default function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRecentDay, formatTime } = useFormatters();
  const activity = useActivity();

  return (
    <ListScreen header={<TabHeader title={t('wallet.activity.title')} />}>
      <PagedList
        query={activity}
        getSectionTitle={(transaction) => formatRecentDay(transaction.createdAt)}
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            title={transaction.businessName}
            subtitle={`${t(`transactions.kinds.${getTransactionKind(transaction)}`)} · ${formatTime(transaction.createdAt)}`}
            onPress={() => router.push(`/vouchers/${transaction.voucherId}`)}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('wallet.activity.empty')}
            message={t('wallet.activity.emptyHint')}
          />
        }
      />
    </ListScreen>
  );
}

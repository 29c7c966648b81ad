import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { TransactionSheet } from '@/components/transactions/TransactionSheet';
import { getActorName, getBusinessKindLabel } from '@/components/transactions/transactionTexts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useTransactions } from '@/hooks/transactions/useTransactions';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage } from '@/translation/getErrorMessage';
import type { BusinessVoucherDetail } from '@/types/api';

/** Starts with the transactions that came with the voucher, and loads older ones on request. */
export function VoucherHistory({ voucher }: { voucher: BusinessVoucherDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const fullHistory = useTransactions({ voucherId: voucher.id }, { isEnabled: isExpanded });
  const loadedItems = isExpanded ? fullHistory.data?.items : undefined;
  const transactions = loadedItems ?? voucher.transactions;
  const selectedTransaction = transactions.find(({ id }) => id === selectedId);
  // Every history starts with the issue.
  const hasOlder = transactions.at(-1)?.type !== 'issue';

  function loadOlder(): void {
    if (!isExpanded) setIsExpanded(true);
    else if (loadedItems) fullHistory.loadNextPage();
    else void fullHistory.refresh();
  }

  return (
    <Section title={t('businessVouchers.detail.history')}>
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            title={getBusinessKindLabel(t, transaction)}
            subtitle={`${formatInstant(transaction.createdAt)} · ${getActorName(t, transaction)}`}
            onPress={() => setSelectedId(transaction.id)}
          />
        ))}
      </RowGroup>
      {fullHistory.error !== undefined && (
        <Banner tone="danger" message={getErrorMessage(t, fullHistory.error)} />
      )}
      {hasOlder && (
        <Button
          isCompact
          variant="text"
          label={t('businessVouchers.detail.olderHistory')}
          isLoading={isExpanded && !loadedItems && fullHistory.error === undefined}
          onPress={loadOlder}
        />
      )}
      {selectedTransaction && (
        <TransactionSheet transaction={selectedTransaction} onClose={() => setSelectedId(null)} />
      )}
    </Section>
  );
}

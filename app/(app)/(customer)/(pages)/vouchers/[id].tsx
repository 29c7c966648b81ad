import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { VoucherCard } from '@/components/vouchers/VoucherCard';
import { VoucherRules } from '@/components/vouchers/VoucherRules';
import { VoucherDetailSkeleton } from '@/components/vouchers/VoucherSkeletons';
import { useVoucherDetail, type VoucherDetail } from '@/hooks/wallet/useVoucherDetail';
import type { Voucher } from '@/types/api';

function UseVoucherButton({ voucher }: { voucher: Voucher }): ReactElement {
  const { t } = useTranslation();
  const noteCode = voucher.unavailableReason ?? (voucher.isValidToday ? null : 'weekday_not_allowed');
  return (
    <>
      {noteCode && <FooterNote>{t(`errors.codes.${noteCode}`)}</FooterNote>}
      <Button
        icon="qr-code-outline"
        label={t('wallet.detail.use')}
        isDisabled={voucher.unavailableReason !== null}
        onPress={() => router.push(`/present/${voucher.id}`)}
      />
    </>
  );
}

function LatestTransactions({ voucher: { id, transactions } }: { voucher: VoucherDetail }): ReactElement {
  const { t } = useTranslation();
  // Every history starts with the issue.
  const isComplete = transactions.some(({ type }) => type === 'issue');
  return (
    <Section title={t('wallet.detail.history')}>
      <RowGroup>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
        {!isComplete && (
          <ListRow
            icon="time-outline"
            tone="neutral"
            title={t('wallet.detail.wholeHistory')}
            onPress={() => router.push({ pathname: '/voucher-history', params: { voucherId: id } })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export default function VoucherDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useVoucherDetail(id);

  return (
    <Screen
      header={<Header title={t('wallet.detail.title')} />}
      footer={detail.data && <UseVoucherButton voucher={detail.data} />}
      onRefresh={detail.refresh}
    >
      <QueryContent query={detail} skeleton={<VoucherDetailSkeleton />}>
        {(voucher) => (
          <>
            <VoucherCard voucher={voucher} />
            <VoucherRules title={t('wallet.detail.howToUse')} rules={voucher.rules} terms={voucher.terms} />
            <LatestTransactions voucher={voucher} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

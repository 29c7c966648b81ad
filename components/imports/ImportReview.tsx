import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { TotalCard } from '@/components/ui/TotalCard';
import { useConfirm } from '@/contexts/DialogContext';
import type { ReviewedList } from '@/hooks/imports/useBulkIssue';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ImportReviewProps {
  list: ReviewedList;
  errorMessage: string | undefined;
  onIssue(): void;
  onBack(): void;
}

export function ImportReview({
  list: { campaign, preview },
  errorMessage,
  onIssue,
  onBack,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  useBackHandler(onBack);
  const {
    rowCount,
    existingRecipientCount,
    deferredMailCount,
    defaultValueCount,
    ignoredColumnNames,
    expiryDate,
  } = preview;
  const hiddenRowCount = rowCount - preview.firstRecipients.length;

  async function confirmIssue(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('imports.confirm.title', { count: rowCount }),
      message: t('imports.confirm.message'),
      confirmLabel: t('imports.confirm.action', { amount: formatMoney(preview.totalCents) }),
    });
    if (isConfirmed) onIssue();
  }

  return (
    <Screen
      header={<Header title={t('imports.reviewTitle')} onNavigate={onBack} />}
      footer={
        <>
          <SubmitStatus errorMessage={errorMessage} />
          <Button
            label={t('imports.issue', { count: rowCount })}
            isDisabled={!isOnline}
            onPress={confirmIssue}
          />
        </>
      }
    >
      <TotalCard
        label={t('imports.total')}
        cents={preview.totalCents}
        caption={t('imports.recipientCount', { count: rowCount })}
      />
      {existingRecipientCount > 0 && (
        <Banner
          tone="danger"
          icon="copy-outline"
          message={t('imports.existingRecipients', { count: existingRecipientCount })}
        />
      )}
      {deferredMailCount > 0 && (
        <Banner icon="mail-outline" message={t('imports.deferredMails', { count: deferredMailCount })} />
      )}
      <RowGroup>
        <DetailRow label={t('imports.campaign')} value={campaign.name} />
        <DetailRow
          label={t('imports.validUntil')}
          value={expiryDate === null ? t('vouchers.expiry.none') : formatDate(expiryDate)}
        />
        {defaultValueCount > 0 && (
          <DetailRow
            label={t('imports.rowsWithoutValue', { count: defaultValueCount })}
            value={t('imports.defaultAmount', {
              count: defaultValueCount,
              amount: formatMoney(preview.defaultValueCents),
            })}
          />
        )}
        {ignoredColumnNames.length > 0 && (
          <DetailRow label={t('imports.ignoredColumns')} value={ignoredColumnNames.join(', ')} />
        )}
      </RowGroup>
      <Section title={t('imports.recipients')}>
        <RowGroup>
          {preview.firstRecipients.map(({ rowNumber, email, valueCents }) => (
            <ListRow
              key={email}
              title={email}
              subtitle={`${formatMoney(valueCents)} · ${t('imports.row', { rowNumber })}`}
            />
          ))}
        </RowGroup>
        {hiddenRowCount > 0 && (
          <FooterNote>{t('imports.moreRecipients', { count: hiddenRowCount })}</FooterNote>
        )}
      </Section>
    </Screen>
  );
}

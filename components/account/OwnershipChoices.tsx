import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useConfirm } from '@/contexts/DialogContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { Account, OwnershipOptions, TransferCandidate } from '@/types/api';
import { ActionRow } from './ActionRow';
import { BalanceAtRisk } from './BalanceAtRisk';

export interface OwnershipResult {
  account: Account;
  title: string;
  message: string;
}

interface ChoiceProps {
  options: OwnershipOptions;
  onFinish(result: OwnershipResult): void;
}

function CandidateRow({
  candidate,
  onFinish,
}: { candidate: TransferCandidate } & Pick<ChoiceProps, 'onFinish'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { membershipId, displayName, email } = candidate;
  const values = { businessName: useMembership().businessName, name: displayName ?? email, email };

  const transfer = useSubmit(async ({ api }) => {
    onFinish({
      account: await api.POST('/business/transfer', { body: { membershipId } }).then(getData),
      title: t('deletion.transfer.done'),
      message: t('deletion.transfer.doneMessage', values),
    });
  });

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.transfer.question', values),
      message: t('deletion.transfer.message', values),
      confirmLabel: t('deletion.transfer.confirm'),
    });
    if (isConfirmed) await transfer.submit();
  }

  return (
    <ActionRow
      leading={<Avatar name={values.name} size={36} />}
      title={values.name}
      subtitle={displayName === null ? undefined : email}
      submission={transfer}
      onPress={confirmTransfer}
    />
  );
}

export function TransferSection({ options: { transferCandidates }, onFinish }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('deletion.transfer.title')}>
      <RowGroup>
        {transferCandidates.map((candidate) => (
          <CandidateRow key={candidate.membershipId} candidate={candidate} onFinish={onFinish} />
        ))}
        {transferCandidates.length === 0 && (
          <ListRow
            icon="people-outline"
            tone="neutral"
            title={t('deletion.transfer.empty')}
            subtitle={t('deletion.transfer.emptyHint')}
          />
        )}
      </RowGroup>
      <AppText size="xs" color="textMuted">
        {t('deletion.transfer.hint')}
      </AppText>
    </Section>
  );
}

export function ClosingSection({ options, onFinish }: ChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const confirm = useConfirm();
  const { voucherCount, balanceCents, pendingPurchaseCount } = options;
  const values = {
    businessName: useMembership().businessName,
    count: voucherCount,
    amount: formatMoney(balanceCents),
  };

  const closing = useSubmit(async ({ api }) => {
    onFinish({
      account: await api.POST('/business/close').then(getData),
      title: t('deletion.closing.done'),
      message: t('deletion.closing.doneMessage', values),
    });
  });

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.closing.question', values),
      message: t('deletion.closing.message', values),
      confirmLabel: t('deletion.closing.confirm', values),
      cancelLabel: t('deletion.closing.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await closing.submit();
  }

  return (
    <Section title={t('deletion.closing.title')}>
      <BalanceAtRisk label={t('deletion.closing.balanceLost')} {...options} />
      <AppText size="xs" color="textMuted" className="mb-2">
        {t('deletion.closing.hint')}
      </AppText>
      {pendingPurchaseCount > 0 ? (
        <FooterNote>{t('deletion.closing.pendingPurchases', { count: pendingPurchaseCount })}</FooterNote>
      ) : (
        <SubmitStatus errorMessage={closing.errorMessage} />
      )}
      <Button
        variant="danger"
        label={t('deletion.closing.button')}
        isDisabled={pendingPurchaseCount > 0}
        isLoading={closing.isSubmitting}
        onPress={confirmClosing}
      />
    </Section>
  );
}

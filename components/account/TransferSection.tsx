import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import type { DialogContent } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMembership } from '@/contexts/MembershipContext';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { getData } from '@/services/api/client';
import type { TransferCandidate } from '@/types/api';
import { ActionRow } from './ActionRow';
import type { OwnershipSectionProps } from './ownership';

function CandidateRow({
  candidate,
  onFinish,
}: { candidate: TransferCandidate } & Pick<OwnershipSectionProps, 'onFinish'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId, displayName, email } = candidate;
  const values = { businessName: useMembership().businessName, name: displayName ?? email, email };

  const getDialog = (): DialogContent => ({
    title: t('deletion.transfer.question', values),
    message: t('deletion.transfer.message', values),
    confirmLabel: t('deletion.transfer.confirm'),
  });
  const transfer = useConfirmedSubmit(getDialog, async ({ api }) => {
    onFinish({
      account: await api.POST('/business/transfer', { body: { membershipId } }).then(getData),
      title: t('deletion.transfer.done'),
      message: t('deletion.transfer.doneMessage', values),
    });
  });

  return (
    <ActionRow
      leading={<Avatar name={values.name} size={36} />}
      title={values.name}
      subtitle={displayName === null ? undefined : email}
      submission={transfer}
      onPress={transfer.submit}
    />
  );
}

export function TransferSection({
  options: { transferCandidates },
  onFinish,
}: OwnershipSectionProps): ReactElement {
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

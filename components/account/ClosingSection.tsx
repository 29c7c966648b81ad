import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { DialogContent } from '@/components/ui/Dialog';
import { FooterNote } from '@/components/ui/FooterNote';
import { Section } from '@/components/ui/Section';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useMembership } from '@/contexts/MembershipContext';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { useFormatters } from '@/hooks/useFormatters';
import { getData } from '@/services/api/client';
import { BalanceAtRisk } from './BalanceAtRisk';
import type { OwnershipSectionProps } from './ownership';

export function ClosingSection({ options, onFinish }: OwnershipSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { voucherCount, balanceCents, pendingPurchaseCount } = options;
  const values = {
    businessName: useMembership().businessName,
    count: voucherCount,
    amount: formatMoney(balanceCents),
  };

  const getDialog = (): DialogContent => ({
    title: t('deletion.closing.question', values),
    message: t('deletion.closing.message', values),
    confirmLabel: t('deletion.closing.confirm', values),
    cancelLabel: t('deletion.closing.cancel'),
    isDestructive: true,
  });
  const closing = useConfirmedSubmit(getDialog, async ({ api }) => {
    onFinish({
      account: await api.POST('/business/close').then(getData),
      title: t('deletion.closing.done'),
      message: t('deletion.closing.doneMessage', values),
    });
  });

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
        onPress={closing.submit}
      />
    </Section>
  );
}

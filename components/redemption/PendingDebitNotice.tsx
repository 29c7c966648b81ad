import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useDebitOutcome } from '@/hooks/redemption/useDebitOutcome';
import { usePendingDebit } from '@/hooks/redemption/usePendingDebit';
import { useFormatters } from '@/hooks/useFormatters';
import type { PendingDebit } from '@/store/pendingDebit';

const OUTCOME_TONES = { unknown: 'primary', debited: 'success', notDebited: 'danger' } as const;

function DebitOutcomeBanner({ debit, onDismiss }: { debit: PendingDebit; onDismiss(): void }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(debit.request.amountCents);
  const { status } = useDebitOutcome(debit).outcome;
  // A member who has lost the permission since cannot open Validate.
  const action = useHasPermission('validate')
    ? { label: t('validate.notice.open'), onPress: () => router.navigate('/business/validate') }
    : { label: t('common.close'), onPress: onDismiss };
  return (
    <Banner
      tone={OUTCOME_TONES[status]}
      message={t(`validate.notice.${status}`, { amount })}
      trailing={<Button variant="secondary" isCompact {...action} />}
    />
  );
}

/** Shows the outcome of a debit that got no answer, also after a restart. */
export function PendingDebitNotice(): ReactElement | null {
  const { pendingDebit, removePendingDebit } = usePendingDebit();
  return useIsFocused() && pendingDebit ? (
    <DebitOutcomeBanner debit={pendingDebit} onDismiss={removePendingDebit} />
  ) : null;
}

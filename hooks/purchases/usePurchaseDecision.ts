import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DialogContent } from '@/components/ui/Dialog';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { getData } from '@/services/api/client';
import type { Purchase } from '@/types/api';
import { useFormatters } from '../useFormatters';
import { useCachePurchase } from './usePurchase';

export type Decision = 'confirm' | 'fail' | 'refund';

interface PurchaseDecision {
  /** Asks the owner first, and says what happens to the voucher. */
  requestDecision(decision: Decision): Promise<void>;
  submittingDecision: Decision | undefined;
  errorMessage: string | undefined;
}

export function usePurchaseDecision(purchase: Purchase): PurchaseDecision {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const cachePurchase = useCachePurchase();
  const [lastDecision, setLastDecision] = useState<Decision>();

  function getDialog(decision: Decision): DialogContent {
    const isDestructive = decision !== 'confirm';
    const isCancellable = purchase.voucherStatus === 'active' || purchase.voucherStatus === 'used';
    const sentences = [
      t(`purchases.decisions.${decision}.message`),
      isDestructive && isCancellable && t('purchases.decisions.cancelsVoucher'),
      purchase.spentCents > 0 &&
        t('purchases.decisions.alreadySpent', { amount: formatMoney(purchase.spentCents) }),
    ];
    return {
      title: t(`purchases.decisions.${decision}.title`),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(`purchases.decisions.${decision}.confirmLabel`, {
        amount: formatMoney(purchase.amountCents),
      }),
      isDestructive,
    };
  }

  const { submit, isSubmitting, errorMessage } = useConfirmedSubmit(getDialog, async ({ api }, decision) => {
    setLastDecision(decision);
    const params = { path: { id: purchase.id } };
    cachePurchase(await api.POST(`/purchases/{id}/${decision}`, { params }).then(getData));
  });

  return {
    requestDecision: submit,
    submittingDecision: isSubmitting ? lastDecision : undefined,
    errorMessage,
  };
}

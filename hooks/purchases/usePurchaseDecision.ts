import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/DialogContext';
import { getData } from '@/services/api/client';
import type { Purchase } from '@/types/api';
import { useFormatters } from '../useFormatters';
import { useSubmit } from '../useSubmit';
import { useCachePurchase } from './usePurchase';

export type Decision = 'confirm' | 'fail' | 'refund';

export interface PurchaseDecision {
  /** Asks the owner first, and says what happens to the voucher. */
  requestDecision(decision: Decision): Promise<void>;
  submittingDecision: Decision | undefined;
  errorMessage: string | undefined;
}

export function usePurchaseDecision(purchase: Purchase): PurchaseDecision {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const confirm = useConfirm();
  const cachePurchase = useCachePurchase();
  const [lastDecision, setLastDecision] = useState<Decision>();

  const { submit, isSubmitting, errorMessage } = useSubmit(async ({ api }, decision: Decision) => {
    setLastDecision(decision);
    const params = { path: { id: purchase.id } };
    cachePurchase(await api.POST(`/purchases/{id}/${decision}`, { params }).then(getData));
  });

  async function requestDecision(decision: Decision): Promise<void> {
    const isDestructive = decision !== 'confirm';
    const isCancellable = purchase.voucherStatus === 'active' || purchase.voucherStatus === 'used';
    const sentences = [
      t(`purchases.decisions.${decision}.message`),
      isDestructive && isCancellable && t('purchases.decisions.cancelsVoucher'),
      purchase.spentCents > 0 &&
        t('purchases.decisions.alreadySpent', { amount: formatMoney(purchase.spentCents) }),
    ];
    const isConfirmed = await confirm({
      title: t(`purchases.decisions.${decision}.title`),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(`purchases.decisions.${decision}.confirmLabel`, {
        amount: formatMoney(purchase.amountCents),
      }),
      isDestructive,
    });
    if (isConfirmed) await submit(decision);
  }

  return { requestDecision, submittingDecision: isSubmitting ? lastDecision : undefined, errorMessage };
}

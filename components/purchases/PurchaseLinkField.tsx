import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClearButton } from '@/components/ui/ClearButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useCachePurchase, usePurchase } from '@/hooks/purchases/usePurchase';
import { usePurchases } from '@/hooks/purchases/usePurchases';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase } from '@/types/api';
import { describePayment, getPaymentKind, getPurchaseBadge, PAYMENT_ICONS } from './purchaseTexts';

interface PurchaseLinkFieldProps {
  purchaseId: string | null;
  onChange(purchase: Purchase | null): void;
  errorMessage?: string;
}

/** Picks the purchase that a new voucher is linked to. Absent for a member who cannot list purchases. */
export function PurchaseLinkField({
  purchaseId,
  onChange,
  errorMessage,
}: PurchaseLinkFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatInstant } = useFormatters();
  const canListPurchases = useHasPermission('purchases');
  const cachePurchase = useCachePurchase();
  const [isOpen, setIsOpen] = useState(false);
  const linkableList = usePurchases({ voucher: 'linkable' }, { isEnabled: isOpen });
  const linkedPurchase = usePurchase(canListPurchases ? purchaseId : null).data;
  if (!canListPurchases) return null;

  function selectPurchase(purchase: Purchase): void {
    cachePurchase(purchase);
    onChange(purchase);
    setIsOpen(false);
  }

  function renderOption(purchase: Purchase): ReactElement {
    const badge = getPurchaseBadge(t, purchase);
    return (
      <OptionRow
        key={purchase.id}
        icon={PAYMENT_ICONS[getPaymentKind(purchase)]}
        tone={badge.tone}
        title={formatMoney(purchase.amountCents)}
        subtitle={`${describePayment(t, purchase)}\n${badge.label} · ${formatInstant(purchase.createdAt)}`}
        isSelected={purchase.id === purchaseId}
        onSelect={() => selectPurchase(purchase)}
      />
    );
  }

  const label = t('purchases.linkField.label');
  const isLinked = purchaseId !== null;
  return (
    <>
      <SelectField
        label={label}
        hint={isLinked ? t('purchases.linkField.hint') : undefined}
        errorMessage={errorMessage}
        valueText={
          linkedPurchase &&
          `${formatMoney(linkedPurchase.amountCents)} · ${describePayment(t, linkedPurchase)}`
        }
        placeholder={t(isLinked ? 'common.loading' : 'purchases.linkField.none')}
        onPress={() => setIsOpen(true)}
        trailing={isLinked && <ClearButton fieldLabel={label} onPress={() => onChange(null)} />}
      />
      {isOpen && (
        <Sheet title={t('purchases.linkField.title')} onClose={() => setIsOpen(false)}>
          <QueryContent query={linkableList} skeleton={<SkeletonRows rowCount={3} />}>
            {({ items }) =>
              items.length > 0 ? (
                <OptionGroup label={label}>{items.map(renderOption)}</OptionGroup>
              ) : (
                <EmptyState icon="card-outline" title={t('purchases.linkField.empty')} />
              )
            }
          </QueryContent>
          <NextPageButton query={linkableList} />
        </Sheet>
      )}
    </>
  );
}

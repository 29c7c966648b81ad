import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TotalCard } from '@/components/ui/TotalCard';

interface BalanceAtRiskProps {
  label: string;
  voucherCount: number;
  balanceCents: number;
}

/** The vouchers that deleting an account or closing a business would cancel. */
export function BalanceAtRisk({ label, voucherCount, balanceCents }: BalanceAtRiskProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TotalCard
      label={label}
      cents={balanceCents}
      caption={t('deletion.activeVouchers', { count: voucherCount })}
    />
  );
}

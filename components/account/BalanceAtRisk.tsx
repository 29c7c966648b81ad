import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';

interface BalanceAtRiskProps {
  label: string;
  voucherCount: number;
  balanceCents: number;
}

/** The vouchers that deleting an account or closing a business would cancel. */
export function BalanceAtRisk({ label, voucherCount, balanceCents }: BalanceAtRiskProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View accessible className="gap-0.5 rounded-card bg-surface-inverse p-5">
      <AppText size="sm" color="onInverseMuted">
        {label}
      </AppText>
      <AppText size="2xl" weight="bold" color="onInverse" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(balanceCents)}
      </AppText>
      <AppText size="sm" weight="medium" color="primary">
        {t('deletion.activeVouchers', { count: voucherCount })}
      </AppText>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import type { Voucher } from '@/types/api';
import { Ticket } from './Ticket';
import { getDisplayStatus } from './voucherStatus';
import { describeExpiry } from './voucherTexts';

export function VoucherCard({ voucher, onPress }: { voucher: Voucher; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const status = getDisplayStatus(voucher);
  return (
    <Ticket
      {...voucher}
      expiryText={describeExpiry(t, formatters, voucher)}
      badge={status === 'active' ? undefined : t(`vouchers.status.${status}`)}
      onPress={onPress}
    />
  );
}

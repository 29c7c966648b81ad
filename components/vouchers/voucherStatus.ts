import type { Voucher } from '@/types/api';

/** The status, with an active voucher whose presentation is off as `restricted`. */
export function getDisplayStatus({ status, presentationAllowed }: Voucher): Voucher['status'] | 'restricted' {
  return status === 'active' && !presentationAllowed ? 'restricted' : status;
}

export function hasFinalStatus({ status }: Voucher): boolean {
  return status === 'cancelled' || status === 'expired';
}

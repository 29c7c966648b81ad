import type { Business } from '@/types/api';

export interface BusinessFormValues {
  name: string;
  /** Empty for none. */
  taxId: string;
  timezone: string;
}

export function convertToBusinessBody({
  name,
  taxId,
  timezone,
}: BusinessFormValues): Pick<Business, keyof BusinessFormValues> {
  return { name, timezone, taxId: taxId.trim() || null };
}

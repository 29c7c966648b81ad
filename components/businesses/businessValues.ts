import type { Business } from '@/types/api';

export interface BusinessValues {
  name: string;
  /** Empty for none. */
  taxId: string;
  timezone: string;
}

export function convertToBusinessBody({
  name,
  taxId,
  timezone,
}: BusinessValues): Pick<Business, keyof BusinessValues> {
  return { name, timezone, taxId: taxId.trim() || null };
}

import type { TFunction } from 'i18next';
import { BusinessTile } from '@/components/businesses/BusinessTile';
import type { ListRowProps } from '@/components/ui/ListRow';
import { CUSTOMER_PROFILE_ID, listActiveMemberships } from '@/store/session';
import type { Account } from '@/types/api';

interface ProfileRow extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  profileId: string;
}

/** The customer profile, then one per business. */
export function listProfileRows(t: TFunction, account: Account | null): ProfileRow[] {
  const customerRow = {
    profileId: CUSTOMER_PROFILE_ID,
    title: t('profiles.customer'),
    subtitle: t('profiles.customerHint'),
    icon: 'wallet-outline',
  } as const;
  const businessRows = listActiveMemberships(account).map(({ businessId, businessName, role }) => ({
    profileId: businessId,
    title: businessName,
    subtitle: t(`profiles.roles.${role}`),
    leading: <BusinessTile businessId={businessId} />,
  }));
  return [customerRow, ...businessRows];
}

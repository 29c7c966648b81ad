import { useState } from 'react';
import { convertToBusinessBody, type BusinessValues } from '@/components/businesses/businessValues';
import { useStore } from '@/contexts/RuntimeContext';
import { useAccount } from '@/hooks/useAccount';
import { getData, type ApiClient } from '@/services/api/client';
import type { Account } from '@/types/api';

export interface NewBusinessValues extends BusinessValues {
  /** Empty when the user has a name already. */
  displayName: string;
}

function listOwnedBusinessIds(account: Account | null): string[] {
  return (
    account?.memberships.filter(({ role }) => role === 'owner').map(({ businessId }) => businessId) ?? []
  );
}

/** Returns a function that creates the business, stores the account and resolves to the business id. */
export function useCreateBusiness(): (api: ApiClient, values: NewBusinessValues) => Promise<string> {
  const store = useStore();
  const [earlierBusinessIds] = useState(listOwnedBusinessIds(useAccount()));

  return async (api, { displayName, ...values }) => {
    const account = await api.PATCH('/me', { body: displayName ? { displayName } : {} }).then(getData);
    // An attempt whose answer was lost may have created the business already.
    const createdMembership = account.memberships.find(
      ({ businessId, businessName, role }) =>
        role === 'owner' && businessName === values.name.trim() && !earlierBusinessIds.includes(businessId),
    );
    const businessId =
      createdMembership?.businessId ??
      (await api.POST('/businesses', { body: convertToBusinessBody(values) }).then(getData)).id;
    store.setAccount(await api.GET('/me').then(getData));
    return businessId;
  };
}

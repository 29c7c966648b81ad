import { useTranslation } from 'react-i18next';
import type { DialogContent } from '@/components/ui/Dialog';
import { useStore } from '@/contexts/RuntimeContext';
import { useConfirmedSubmit } from '@/hooks/useConfirmedSubmit';
import { useRunIfMounted } from '@/hooks/useRunIfMounted';
import { useSubmit, type Submission } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import type { Store } from '@/store/createStore';
import { CUSTOMER_PROFILE_ID, replaceMembership } from '@/store/session';
import type { Membership } from '@/types/api';
import { navigateBack } from '@/utils/navigation';
import { useSwitchProfile } from './useSwitchProfile';

function storeMembership(store: Store, membership: Membership): void {
  const account = store.session$.account.peek();
  if (account) store.setAccount(replaceMembership(account, membership));
}

/** Saves `displayName` unless it is empty, accepts, and opens the business. */
export function useAcceptInvitation({ id }: Membership): Submission<{ displayName: string }> {
  const store = useStore();
  const switchProfile = useSwitchProfile();
  const runIfMounted = useRunIfMounted();
  return useSubmit(async ({ api }, { displayName }) => {
    if (displayName) await api.PATCH('/me', { body: { displayName } });
    const membership = await api
      .POST('/invitations/{membershipId}/accept', { params: { path: { membershipId: id } } })
      .then(getData);
    storeMembership(store, membership);
    runIfMounted(() => switchProfile(membership.businessId));
  });
}

export function useDeclineInvitation({ id, businessName }: Membership): Submission<void> {
  const { t } = useTranslation();
  const store = useStore();
  const runIfMounted = useRunIfMounted();
  const getDialog = (): DialogContent => ({
    title: t('profiles.decline.title'),
    message: t('profiles.decline.message', { businessName }),
    confirmLabel: t('profiles.decline.confirm'),
    isDestructive: true,
  });
  return useConfirmedSubmit(getDialog, async ({ api }) => {
    const membership = await api
      .POST('/invitations/{membershipId}/decline', { params: { path: { membershipId: id } } })
      .then(getData);
    runIfMounted(navigateBack);
    storeMembership(store, membership);
  });
}

export function useLeaveTeam(): Submission<Membership> {
  const { t } = useTranslation();
  const store = useStore();
  const switchProfile = useSwitchProfile();
  const getDialog = ({ businessName }: Membership): DialogContent => ({
    title: t('profiles.leave.title', { businessName }),
    message: t('profiles.leave.message'),
    confirmLabel: t('profiles.leave.confirm'),
    isDestructive: true,
  });
  return useConfirmedSubmit(getDialog, async ({ api }, { id }) => {
    const membership = await api
      .POST('/memberships/{membershipId}/leave', { params: { path: { membershipId: id } } })
      .then(getData);
    // In this order, so that the user is not told that they were removed.
    switchProfile(CUSTOMER_PROFILE_ID);
    storeMembership(store, membership);
  });
}

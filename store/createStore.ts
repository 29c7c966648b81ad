import { batch, observable, type Observable } from '@legendapp/state';
import { createApiClient, getData, type ApiClient } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import type { Services } from '@/services/types';
import type { Account, SignInResult } from '@/types/api';
import { createPersistedObservable, type QueryEntries } from './cache';
import { createPendingDebitStore, type PendingDebitStore } from './pendingDebit';
import { applyAccount, createEmptySession, createSignedInSession, type Session } from './session';

const TOKEN_KEY = 'sessionToken';

interface Preferences {
  isProfilePromptDismissed?: boolean;
}

export interface Store {
  session$: Observable<Session>;
  preferences$: Observable<Preferences>;
  /** The customer's vouchers and activity, which outlive the process. */
  persistedQueries$: Observable<QueryEntries>;
  memoryQueries$: Observable<QueryEntries>;
  pendingDebit: PendingDebitStore;
  isOnline$: Observable<boolean>;
  /** Changes whenever what is on screen may be out of date. */
  revision$: Observable<number>;
  invalidateQueries(): void;
  createApi(businessId: string | null): ApiClient;
  getToken(): string | null;
  startSession(result: SignInResult): void;
  /** Wipes the user's data from memory and disk. It does not call the server. */
  clearSession(): void;
  /** Clears the session at once, with or without a connection, and tells the server if it can. */
  signOut(): void;
  setAccount(account: Account): void;
  refreshAccount(): Promise<void>;
  selectProfile(profileId: string): void;
}

export function createStore(services: Services): Store {
  const { secureStorage, cacheStorage } = services;
  const session$ = createPersistedObservable(cacheStorage, 'session', createEmptySession());
  const preferences$ = createPersistedObservable<Preferences>(cacheStorage, 'preferences', {});
  const persistedQueries$ = createPersistedObservable<QueryEntries>(cacheStorage, 'queries', {});
  const memoryQueries$ = observable<QueryEntries>({});
  const pendingDebit = createPendingDebitStore(secureStorage);
  const isOnline$ = observable(true);
  const revision$ = observable(0);
  const accountCounter = { started: 0, applied: 0 };
  let token = secureStorage.getItem(TOKEN_KEY);

  function invalidateQueries(): void {
    revision$.set((revision) => revision + 1);
  }

  function clearSession(): void {
    token = null;
    void secureStorage.deleteItem(TOKEN_KEY);
    cacheStorage.clear();
    batch(() => {
      session$.set(createEmptySession());
      preferences$.set({});
      persistedQueries$.set({});
      memoryQueries$.set({});
      pendingDebit.clear();
    });
  }

  function signOut(): void {
    const endedToken = token;
    clearSession();
    // On failure the session expires on the server unused, since no copy of its token remains.
    createApiClient({ services, businessId: null, getToken: () => endedToken, onRefusal: () => undefined })
      .POST('/auth/sign-out')
      .catch(() => undefined);
  }

  /** Ignores an account that was requested before the current one, and another user's. */
  function applyNewerAccount(account: Account, sequenceNumber: number): void {
    if (sequenceNumber < accountCounter.applied) return;
    if (account.user.id !== session$.account.peek()?.user.id) return;
    accountCounter.applied = sequenceNumber;
    session$.set(applyAccount(session$.peek(), account));
  }

  function setAccount(account: Account): void {
    applyNewerAccount(account, ++accountCounter.started);
  }

  async function refreshAccount(): Promise<void> {
    const sequenceNumber = ++accountCounter.started;
    // The stored account stays in use when this fails.
    const account = await createApi(null)
      .GET('/me')
      .then(getData)
      .catch(() => null);
    if (account) applyNewerAccount(account, sequenceNumber);
  }

  function handleRefusal({ code }: ApiError, businessId: string | null): void {
    const account = session$.account.peek();
    if (!account) return;
    if (code === 'unauthenticated') clearSession();
    if (code === 'permission_denied') void refreshAccount();
    if (code === 'membership_inactive') {
      setAccount({
        ...account,
        memberships: account.memberships.filter((membership) => membership.businessId !== businessId),
      });
    }
  }

  function createApi(businessId: string | null): ApiClient {
    return createApiClient({
      services,
      businessId,
      getToken: () => token,
      onRefusal: (error) => handleRefusal(error, businessId),
    });
  }

  // The iOS keychain outlives an uninstall and the cache does not, so either can exist alone.
  const hasAccount = session$.account.peek() !== null;
  if (hasAccount !== (token !== null)) clearSession();

  services.network.subscribe((isOnline) => {
    const hasReconnected = isOnline && !isOnline$.peek();
    isOnline$.set(isOnline);
    if (hasReconnected) invalidateQueries();
  });

  return {
    session$,
    preferences$,
    persistedQueries$,
    memoryQueries$,
    pendingDebit,
    isOnline$,
    revision$,
    invalidateQueries,
    createApi,
    getToken: () => token,
    startSession({ token: newToken, ...account }) {
      token = newToken;
      secureStorage.setItem(TOKEN_KEY, newToken);
      session$.set(createSignedInSession(account));
    },
    clearSession,
    signOut,
    setAccount,
    refreshAccount,
    selectProfile: (profileId) => session$.profileId.set(profileId),
  };
}

import { useEffect, useEffectEvent, useState } from 'react';
import { getData } from '@/services/api/client';
import { useApi } from '../useApi';

/** The next token is requested this long before the current one ends, so the QR code has no gap. */
const REFRESH_LEAD_MS = 2000;
const RETRY_DELAY_MS = 3000;

export interface DisplayedToken {
  token: string;
  lifetimeSeconds: number;
  /** By the phone's clock, counted from the request, so a wrong clock changes nothing. */
  deadline: number;
}

interface PresentTokenState {
  /** Null while there is none that a cashier could still scan. */
  displayedToken: DisplayedToken | null;
  error: unknown;
  refresh(): void;
}

interface PresentTokenOptions {
  isEnabled: boolean;
  /** `createdAt` is by the server's clock, in milliseconds since the epoch. */
  onCreated(createdAt: number): void;
}

export function usePresentToken(
  voucherId: string,
  { isEnabled, onCreated }: PresentTokenOptions,
): PresentTokenState {
  const api = useApi();
  const [displayedToken, setDisplayedToken] = useState<DisplayedToken | null>(null);
  const [error, setError] = useState<unknown>();
  const [refreshCount, setRefreshCount] = useState(0);
  const reportCreation = useEffectEvent(onCreated);

  useEffect(() => {
    if (!isEnabled) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    async function requestToken(): Promise<void> {
      const requestedAt = Date.now();
      try {
        const { token, expiresAt, expiresInSeconds } = await api
          .POST('/present-token', { body: { voucherId } })
          .then(getData);
        if (isStopped) return;
        const deadline = requestedAt + expiresInSeconds * 1000;
        setDisplayedToken({ token, deadline, lifetimeSeconds: expiresInSeconds });
        setError(undefined);
        reportCreation(Date.parse(expiresAt) - expiresInSeconds * 1000);
        timer = setTimeout(requestToken, deadline - REFRESH_LEAD_MS - Date.now());
      } catch (caughtError) {
        if (isStopped) return;
        setError(caughtError);
        timer = setTimeout(requestToken, RETRY_DELAY_MS);
      }
    }

    void requestToken();
    return () => {
      isStopped = true;
      clearTimeout(timer);
      setDisplayedToken(null);
      setError(undefined);
    };
  }, [api, voucherId, isEnabled, refreshCount]);

  useEffect(() => {
    if (!displayedToken) return;
    const timer = setTimeout(() => setDisplayedToken(null), displayedToken.deadline - Date.now());
    return () => clearTimeout(timer);
  }, [displayedToken]);

  return { displayedToken, error, refresh: () => setRefreshCount(refreshCount + 1) };
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStore } from '@/contexts/RuntimeContext';
import type { ApiClient } from '@/services/api/client';
import { hasErrorCode, isOutcomeUnknown } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { useApi } from './useApi';

export interface SubmitContext {
  api: ApiClient;
  /** The same from an unknown outcome until that is resolved, and new otherwise. */
  idempotencyKey: string;
}

export interface Submission<Input> {
  /** Never rejects, and ignores a call while one is in progress. */
  submit(input: Input): Promise<void>;
  isSubmitting: boolean;
  /** True while the server may have carried out an attempt that it has not confirmed. */
  isUnconfirmed: boolean;
  error: unknown;
  errorMessage: string | undefined;
  clearError(): void;
}

/** Runs one user action that changes data, then refreshes the queries on screen. */
export function useSubmit<Input = void>(
  action: (context: SubmitContext, input: Input) => Promise<unknown>,
  { onError }: { onError?(error: unknown): void } = {},
): Submission<Input> {
  const { t } = useTranslation();
  const { generateUuid, haptics } = useServices();
  const store = useStore();
  const api = useApi();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);
  const retryKey = useRef<string | null>(null);
  const [hasRetryKey, setHasRetryKey] = useState(false);

  async function submit(input: Input): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSubmitting(true);
    setError(undefined);
    const idempotencyKey = retryKey.current ?? generateUuid();
    try {
      await action({ api, idempotencyKey }, input);
      retryKey.current = null;
    } catch (caughtError) {
      // Any other refusal, such as a 429, says nothing about an earlier attempt, whose key therefore stays.
      if (isOutcomeUnknown(caughtError)) retryKey.current = idempotencyKey;
      if (hasErrorCode(caughtError, 'idempotency_key_reused')) retryKey.current = null;
      setError(caughtError);
      haptics.signalError();
      onError?.(caughtError);
    } finally {
      isLocked.current = false;
      setIsSubmitting(false);
      setHasRetryKey(retryKey.current !== null);
      // After a refusal too: it often means that the record has changed.
      store.invalidateQueries();
    }
  }

  return {
    submit,
    isSubmitting,
    isUnconfirmed: isSubmitting || hasRetryKey,
    error,
    errorMessage: error === undefined ? undefined : getErrorMessage(t, error),
    clearError: () => setError(undefined),
  };
}

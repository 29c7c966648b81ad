import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/services/api/errors';
import { formatWaitTime, getErrorMessage } from '@/translation/getErrorMessage';
import { useRemainingSeconds } from './useRemainingSeconds';

interface RateLimitWait {
  isWaiting: boolean;
  /** Pass it as `useSubmit`'s `onError`. */
  handleError(error: unknown): void;
  /** The text for `error`. For a 429 it counts down, and ends with the wait. */
  describeError(error: unknown): string | undefined;
}

export function useRateLimitWait(): RateLimitWait {
  const { t } = useTranslation();
  const [deadline, setDeadline] = useState(0);
  const remainingSeconds = useRemainingSeconds(deadline);
  const isWaiting = remainingSeconds > 0;

  return {
    isWaiting,
    handleError(error) {
      if (hasErrorCode(error, 'rate_limited'))
        setDeadline(Date.now() + (error.details?.retryAfterSeconds ?? 0) * 1000);
    },
    describeError(error) {
      if (isWaiting) return t('errors.codes.rate_limited', { waitTime: formatWaitTime(t, remainingSeconds) });
      return error === undefined || hasErrorCode(error, 'rate_limited')
        ? undefined
        : getErrorMessage(t, error);
    },
  };
}

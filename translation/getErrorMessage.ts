import type { TFunction } from 'i18next';
import { ApiError } from '@/services/api/errors';

export function formatWaitTime(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('common.duration.seconds', { count: seconds });
  if (seconds <= 3600) return t('common.duration.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.duration.hours', { count: Math.ceil(seconds / 3600) });
}

/** The one mapping from an error to text for the user: by its reason if known, else by its code. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.codes.internal_error');
  const waitTime = formatWaitTime(t, error.details?.retryAfterSeconds ?? 60);
  const defaultValue = t(`errors.codes.${error.code}`, {
    defaultValue: t('errors.codes.internal_error'),
    waitTime,
  });
  return error.details?.reason
    ? t(`errorReasons.${error.details.reason}`, { defaultValue, waitTime })
    : defaultValue;
}

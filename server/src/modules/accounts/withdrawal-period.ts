import { millisecondsInDay } from 'date-fns/constants';

/** How long a deletion request can be withdrawn. */
export const WITHDRAWAL_PERIOD_DAYS = 14;
export const WITHDRAWAL_PERIOD_MS = WITHDRAWAL_PERIOD_DAYS * millisecondsInDay;

/** The first nightly job from this instant on erases the account. */
export function getErasureDueAt(deletionRequestedAt: Date): Date {
  return new Date(deletionRequestedAt.getTime() + WITHDRAWAL_PERIOD_MS);
}

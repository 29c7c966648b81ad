import type { Campaign } from '@/types/api';
import { convertToLocalDate } from '@/utils/dates';

/** The status, with an active campaign that cannot issue today as `scheduled` or `ended`. */
export type CampaignPhase = Campaign['status'] | 'scheduled' | 'ended';

export function getCampaignPhase({ status, isIssuing, startsAt, endsAt, rules }: Campaign): CampaignPhase {
  const now = new Date();
  if (status !== 'active') return status;
  if (rules.expiresAt !== null && new Date(rules.expiresAt) < now) return 'ended';
  if (isIssuing) return 'active';
  // The server has decided that today is outside the period. The phone's day only tells on which side.
  return endsAt === null || convertToLocalDate(now) <= startsAt ? 'scheduled' : 'ended';
}

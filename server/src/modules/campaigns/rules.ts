import { CAMPAIGN_STATUSES, type CampaignRow, type CampaignStatus } from '../../db/schema/campaigns.ts';
import { ApiError } from '../../errors.ts';

export function isCampaignIssuing({ status, startsAt, endsAt }: CampaignRow, today: string): boolean {
  return status === 'active' && startsAt <= today && (endsAt === null || today <= endsAt);
}

/** A status stays, or moves one step along draft, active, closed. */
export function assertStatusTransition(currentStatus: CampaignStatus, nextStatus: CampaignStatus): void {
  const stepCount = CAMPAIGN_STATUSES.indexOf(nextStatus) - CAMPAIGN_STATUSES.indexOf(currentStatus);
  if (stepCount !== 0 && stepCount !== 1) {
    throw new ApiError('invalid_state', {
      message: `status cannot change from ${currentStatus} to ${nextStatus}.`,
      field: 'status',
    });
  }
}

export function assertConsistentDates(
  campaign: Pick<CampaignRow, 'startsAt' | 'endsAt' | 'expiryDate' | 'validityDays'>,
): void {
  const { startsAt, endsAt, expiryDate, validityDays } = campaign;
  if (endsAt !== null && endsAt < startsAt) {
    throw new ApiError('invalid_request', {
      message: `endsAt ${endsAt} is before startsAt ${startsAt}.`,
      field: 'endsAt',
      reason: 'ends_before_start',
    });
  }
  if (expiryDate !== null && expiryDate < startsAt) {
    throw new ApiError('invalid_request', {
      message: `rules.expiryDate ${expiryDate} is before startsAt ${startsAt}.`,
      field: 'rules.expiryDate',
      reason: 'expires_before_start',
    });
  }
  if (expiryDate !== null && validityDays !== null) {
    throw new ApiError('invalid_request', {
      message: 'validityDays and rules.expiryDate exclude each other.',
      field: 'validityDays',
    });
  }
}

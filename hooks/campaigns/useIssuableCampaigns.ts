import { fetchAllPages } from '@/hooks/usePagedList';
import { useQuery, type Query } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { IssuableCampaign } from '@/types/api';

/** Every campaign that can issue today. Needs the `issue` permission. */
export function useIssuableCampaigns({ isEnabled = true } = {}): Query<IssuableCampaign[]> {
  return useQuery({
    key: 'campaigns:issuable',
    isEnabled,
    fetch: (api) =>
      fetchAllPages((query) => api.GET('/campaigns/issuable', { params: { query } }).then(getData)),
  });
}

/** The campaign with `campaignId`. Without an id, the business's only campaign counts as selected. */
export function findSelectedCampaign(
  campaigns: IssuableCampaign[] | undefined,
  campaignId: string | null | undefined,
): IssuableCampaign | undefined {
  if (campaignId) return campaigns?.find(({ id }) => id === campaignId);
  return campaigns?.length === 1 ? campaigns[0] : undefined;
}

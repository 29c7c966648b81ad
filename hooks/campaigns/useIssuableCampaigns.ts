import { useQuery, type Query } from '@/hooks/useQuery';
import { getData, type ApiClient } from '@/services/api/client';
import type { IssuableCampaign } from '@/types/api';

const PAGE_SIZE = 100;

async function fetchAllPages(api: ApiClient, cursor?: string): Promise<IssuableCampaign[]> {
  const { items, nextCursor } = await api
    .GET('/campaigns/issuable', { params: { query: { cursor, limit: PAGE_SIZE } } })
    .then(getData);
  return nextCursor === null ? items : [...items, ...(await fetchAllPages(api, nextCursor))];
}

/** Every campaign that can issue today. Needs the `issue` permission. */
export function useIssuableCampaigns({ isEnabled = true } = {}): Query<IssuableCampaign[]> {
  return useQuery({ key: 'campaigns:issuable', isEnabled, fetch: (api) => fetchAllPages(api) });
}

/** The campaign with `campaignId`. Without an id, the business's only campaign counts as selected. */
export function findSelectedCampaign(
  campaigns: IssuableCampaign[] | undefined,
  campaignId: string | null | undefined,
): IssuableCampaign | undefined {
  if (campaignId) return campaigns?.find(({ id }) => id === campaignId);
  return campaigns?.length === 1 ? campaigns[0] : undefined;
}

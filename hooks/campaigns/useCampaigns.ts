import { usePagedList, type Page, type PagedQuery } from '@/hooks/usePagedList';
import { useQuery, type Query } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { Campaign, CampaignStatus } from '@/types/api';

export type CampaignFilter = CampaignStatus | 'all';

export function useCampaigns(filter: CampaignFilter, { isEnabled = true } = {}): PagedQuery<Page<Campaign>> {
  const status = filter === 'all' ? undefined : filter;
  return usePagedList({
    key: `campaigns:${filter}`,
    isEnabled,
    fetchPage: (api, page) => api.GET('/campaigns', { params: { query: { ...page, status } } }).then(getData),
  });
}

/** Until its own request answers, `data` is the campaign in the cached list. */
export function useCampaign(id: string): Query<Campaign> {
  const cachedList = useCampaigns('all', { isEnabled: false });
  const query = useQuery({
    key: `campaign:${id}`,
    fetch: (api) => api.GET('/campaigns/{id}', { params: { path: { id } } }).then(getData),
  });
  const listedCampaign = cachedList.data?.items.find((campaign) => campaign.id === id);
  return query.data || !listedCampaign
    ? query
    : { ...query, data: listedCampaign, updatedAt: cachedList.updatedAt };
}

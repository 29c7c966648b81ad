import { useQuery, type Query } from '@/hooks/useQuery';
import { getData, type ApiClient } from '@/services/api/client';
import type { TeamMember } from '@/types/api';

async function fetchTeam(api: ApiClient, cursor?: string): Promise<TeamMember[]> {
  const { items, nextCursor } = await api
    .GET('/members', { params: { query: { cursor, limit: 100 } } })
    .then(getData);
  return nextCursor === null ? items : [...items, ...(await fetchTeam(api, nextCursor))];
}

/** Every page at once, newest first, because the screen groups members by status. */
export function useTeam(): Query<TeamMember[]> {
  return useQuery({ key: 'members', fetch: (api) => fetchTeam(api) });
}

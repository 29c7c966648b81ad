import { fetchAllPages } from '@/hooks/usePagedList';
import { useQuery, type Query } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { TeamMember } from '@/types/api';

/** Every page at once, newest first, because the screen groups members by status. */
export function useTeam(): Query<TeamMember[]> {
  return useQuery({
    key: 'members',
    fetch: (api) => fetchAllPages((query) => api.GET('/members', { params: { query } }).then(getData)),
  });
}

import { getData } from '@/services/api/client';
import type { Transaction } from '@/types/api';
import { usePagedList, type Page, type PagedQuery } from '../usePagedList';

export function useActivity(): PagedQuery<Page<Transaction>> {
  return usePagedList({
    key: 'activity',
    isPersisted: true,
    fetchPage: (api, query) => api.GET('/activity', { params: { query } }).then(getData),
  });
}

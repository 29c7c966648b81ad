import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Page, PagedQuery } from '@/hooks/usePagedList';
import { Button } from './Button';

/** Loads further pages of a list that is not a `PagedList`, such as one in a sheet. */
export function NextPageButton({
  query,
}: {
  query: Pick<PagedQuery<Page>, 'data' | 'loadNextPage'>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!query.data?.nextCursor) return null;
  return <Button variant="text" label={t('common.showMore')} onPress={query.loadNextPage} />;
}

import type { ReactElement, ReactNode } from 'react';
import type { Query } from '@/hooks/useQuery';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryPlaceholderProps {
  query: Pick<Query<unknown>, 'error' | 'refresh'>;
  /** `SkeletonBlock`s in the shape of the content. */
  skeleton: ReactNode;
}

interface QueryContentProps<Data> extends QueryPlaceholderProps {
  query: Pick<Query<Data>, 'data' | 'error' | 'updatedAt' | 'refresh'>;
  children(data: Data): ReactNode;
}

/** The loading, error and offline states of a query that has no data yet. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactElement {
  return query.error === undefined ? (
    <Skeleton>{skeleton}</Skeleton>
  ) : (
    <ErrorState error={query.error} onRetry={query.refresh} />
  );
}

/** The loading, error, offline and filled states of one query. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactElement {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

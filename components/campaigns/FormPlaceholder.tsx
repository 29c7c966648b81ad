import type { ReactElement } from 'react';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonFields } from '@/components/ui/Skeleton';
import { TicketSkeleton } from '@/components/vouchers/VoucherSkeletons';
import type { Query } from '@/hooks/useQuery';

interface FormPlaceholderProps {
  title: string;
  query: Pick<Query<unknown>, 'error' | 'refresh'>;
}

/** The loading and error states of a ticket form whose initial values come from `query`. */
export function FormPlaceholder({ title, query }: FormPlaceholderProps): ReactElement {
  return (
    <Screen header={<Header title={title} navigation="close" />}>
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <TicketSkeleton />
            <SkeletonFields fieldCount={3} />
          </>
        }
      />
    </Screen>
  );
}

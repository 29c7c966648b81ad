import type { ReactElement } from 'react';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';

export function TicketSkeleton(): ReactElement {
  return <SkeletonBlock className="h-[170px] rounded-ticket" />;
}

export function VoucherDetailSkeleton(): ReactElement {
  return (
    <>
      <TicketSkeleton />
      <SkeletonRows rowCount={4} />
    </>
  );
}

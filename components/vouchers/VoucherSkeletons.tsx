import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useColors } from '@/hooks/useColors';
import { Perforation } from './Perforation';

export function TicketSkeleton(): ReactElement {
  const colors = useColors();
  return (
    <View className="overflow-hidden rounded-ticket bg-surface">
      <View className="h-[130px] px-[18px] pt-5">
        <SkeletonBlock className="h-4 w-2/5 rounded-full" />
        <SkeletonBlock className="mt-2 h-2.5 w-1/4 rounded-full" />
        <SkeletonBlock className="mt-5 h-7 w-1/2 rounded-tile" />
        <SkeletonBlock className="mt-2.5 h-1 w-3/5 rounded-full" />
      </View>
      <Perforation lineColor={colors.textMuted} notchColor={colors.background} />
      <View className="h-10 flex-row items-center justify-between px-[18px]">
        <SkeletonBlock className="h-2.5 w-1/4 rounded-full" />
        <SkeletonBlock className="h-2.5 w-1/4 rounded-full" />
      </View>
    </View>
  );
}

export function VoucherDetailSkeleton(): ReactElement {
  return (
    <>
      <TicketSkeleton />
      <SkeletonRows rowCount={4} />
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExampleVoucherSection } from '@/components/dashboard/ExampleVoucherSection';
import { FirstRunCard } from '@/components/dashboard/FirstRunCard';
import { OpenCampaignsSection } from '@/components/dashboard/OpenCampaignsSection';
import { QuickActions } from '@/components/dashboard/QuickActions';
import { SummaryCard } from '@/components/dashboard/SummaryCard';
import { TrackingSection } from '@/components/dashboard/TrackingSection';
import { BusinessHeader } from '@/components/profiles/BusinessHeader';
import { PendingPurchasesSection } from '@/components/purchases/PendingPurchasesSection';
import { PendingDebitNotice } from '@/components/redemption/PendingDebitNotice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows, SkeletonTotal } from '@/components/ui/Skeleton';
import { useHasPermission } from '@/contexts/MembershipContext';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { Dashboard } from '@/types/api';

/** Other members' debits arrive while the screen stays open. */
const POLL_INTERVAL_MS = 30_000;

const SKELETON_BAR_HEIGHTS = [40, 56, 32, 64, 92, 76, 68];

function DashboardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonTotal>
        <View className="flex-row items-end gap-2.5 opacity-50">
          {SKELETON_BAR_HEIGHTS.map((height) => (
            <View key={height} className="flex-1 rounded-tile bg-inverse-divider" style={{ height }} />
          ))}
        </View>
      </SkeletonTotal>
      <SkeletonBlock className="h-12 rounded-control" />
      <SkeletonRows rowCount={3} />
    </>
  );
}

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const isFirstRun = useHasPermission('owner') && !dashboard.hasVouchers;
  if (isFirstRun) {
    return (
      <>
        <FirstRunCard dashboard={dashboard} />
        <PendingPurchasesSection dashboard={dashboard} />
        {dashboard.openCampaigns.length > 0 ? (
          <OpenCampaignsSection campaigns={dashboard.openCampaigns} />
        ) : (
          <ExampleVoucherSection />
        )}
      </>
    );
  }
  return (
    <>
      <SummaryCard dashboard={dashboard} />
      <QuickActions />
      <PendingPurchasesSection dashboard={dashboard} />
      <OpenCampaignsSection campaigns={dashboard.openCampaigns} />
      <TrackingSection />
    </>
  );
}

export default function DashboardScreen(): ReactElement {
  const query = useQuery({
    key: 'dashboard',
    fetch: (api) => api.GET('/dashboard').then(getData),
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  return (
    <Screen header={<BusinessHeader />} onRefresh={query.refresh}>
      <PendingDebitNotice />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryContent>
    </Screen>
  );
}

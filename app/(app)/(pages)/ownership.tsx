import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosingSection } from '@/components/account/ClosingSection';
import type { OwnershipResult } from '@/components/account/ownership';
import { TransferSection } from '@/components/account/TransferSection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ResultSummary } from '@/components/ui/ResultSummary';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows, SkeletonTotal } from '@/components/ui/Skeleton';
import { MembershipContext, useMembership } from '@/contexts/MembershipContext';
import { useStore } from '@/contexts/RuntimeContext';
import { useAccount } from '@/hooks/useAccount';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import { CUSTOMER_PROFILE_ID, findActiveMembership } from '@/store/session';
import { navigateBack } from '@/utils/navigation';

function OwnershipOptionsScreen({ onFinish }: { onFinish(result: OwnershipResult): void }): ReactElement {
  const { t } = useTranslation();
  const { businessName } = useMembership();
  const query = useQuery({
    key: 'ownershipOptions',
    fetch: (api) => api.GET('/business/ownership-options').then(getData),
  });

  return (
    <Screen header={<Header title={t('deletion.ownership.title')} />} onRefresh={query.refresh}>
      <AppText role="heading" size="xl" weight="bold" numberOfLines={2}>
        {businessName}
      </AppText>
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonRows rowCount={2} />
            <SkeletonTotal />
          </>
        }
      >
        {(options) => (
          <>
            <TransferSection options={options} onFinish={onFinish} />
            <ClosingSection options={options} onFinish={onFinish} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

/** Outside the business routes, since it serves any owned business from any profile. */
export default function OwnershipScreen(): ReactElement {
  const { t } = useTranslation();
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const store = useStore();
  const [result, setResult] = useState<OwnershipResult>();
  const membership = useAccount()?.memberships.find(
    (candidate) => candidate.businessId === businessId && candidate.role === 'owner',
  );

  function applyResult(newResult: OwnershipResult): void {
    const session = store.session$.peek();
    const hasActiveProfileEnded =
      session.profileId === businessId && !findActiveMembership({ ...session, account: newResult.account });
    // Switching first keeps the owner's own closing from being reported as a revoked membership.
    if (hasActiveProfileEnded) store.selectProfile(CUSTOMER_PROFILE_ID);
    store.setAccount(newResult.account);
    setResult(newResult);
  }

  if (result) {
    return (
      <Screen header={<Header />} footer={<Button label={t('common.done')} onPress={navigateBack} />}>
        <ResultSummary outcome="success" title={result.title} message={result.message} />
      </Screen>
    );
  }
  if (!membership) {
    return (
      <Screen header={<Header title={t('deletion.ownership.title')} />}>
        <EmptyState icon="key-outline" title={t('deletion.ownership.notOwner')} />
      </Screen>
    );
  }
  return (
    <MembershipContext value={membership}>
      <OwnershipOptionsScreen onFinish={applyResult} />
    </MembershipContext>
  );
}

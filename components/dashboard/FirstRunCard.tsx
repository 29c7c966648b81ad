import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { Dashboard } from '@/types/api';

interface StepProps {
  number: number;
  title: string;
  hint: string;
  state: 'done' | 'current' | 'upcoming';
}

function Step({ number, title, hint, state }: StepProps): ReactElement {
  const { t } = useTranslation();
  const isCurrent = state === 'current';
  return (
    <View className="flex-row gap-3">
      <View
        accessible
        role="img"
        aria-label={t(state === 'done' ? 'dashboard.firstRun.stepDone' : 'dashboard.firstRun.step', {
          number,
        })}
        className={`size-9 items-center justify-center rounded-full border ${isCurrent ? 'border-primary bg-primary' : 'border-inverse-divider'}`}
      >
        {state === 'done' ? (
          <Icon name="checkmark" color="primary" />
        ) : (
          <AppText
            size="sm"
            weight="bold"
            color={isCurrent ? 'onPrimary' : 'onInverseMuted'}
            allowFontScaling={false}
          >
            {number}
          </AppText>
        )}
      </View>
      <View className="flex-1">
        <AppText size="sm" weight="semibold" color={isCurrent ? 'onInverse' : 'onInverseMuted'}>
          {title}
        </AppText>
        <AppText size="xs" color="onInverseMuted">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

function NextStepButton({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  if (dashboard.openCampaigns.length > 0)
    return <Button icon="add" label={t('dashboard.issue')} onPress={() => router.push('/business/issue')} />;
  if (dashboard.hasCampaigns)
    return (
      <Button
        label={t('dashboard.firstRun.activateCampaign')}
        onPress={() => router.navigate('/business/campaigns')}
      />
    );
  return (
    <Button
      icon="add"
      label={t('dashboard.firstRun.createCampaign')}
      onPress={() => router.push('/business/campaign-editor')}
    />
  );
}

/** Leads the owner of a business without vouchers to a first campaign, and then to a first voucher. */
export function FirstRunCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const hasOpenCampaign = dashboard.openCampaigns.length > 0;
  return (
    <View className="gap-4 rounded-ticket bg-surface-inverse p-5">
      <View className="gap-1">
        <AppText role="heading" size="xl" weight="bold" color="primary">
          {t('dashboard.firstRun.title')}
        </AppText>
        <AppText size="sm" color="onInverseMuted">
          {t('dashboard.firstRun.message')}
        </AppText>
      </View>
      <Step
        number={1}
        title={t('dashboard.firstRun.campaign')}
        hint={t('dashboard.firstRun.campaignHint')}
        state={hasOpenCampaign ? 'done' : 'current'}
      />
      <Step
        number={2}
        title={t('dashboard.firstRun.voucher')}
        hint={t('dashboard.firstRun.voucherHint')}
        state={hasOpenCampaign ? 'current' : 'upcoming'}
      />
      <NextStepButton dashboard={dashboard} />
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessFields } from '@/components/businesses/BusinessFields';
import { getDefaultTimezone } from '@/components/businesses/timezones';
import { OwnNameField } from '@/components/profiles/OwnNameField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { FormScreen } from '@/components/ui/Screen';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useServices } from '@/contexts/RuntimeContext';
import { useCreateBusiness, type NewBusinessValues } from '@/hooks/businesses/useCreateBusiness';
import { useSwitchProfile } from '@/hooks/profiles/useSwitchProfile';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export default function CreateBusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceTimezone } = useServices();
  const [isNameMissing] = useState(useAccount()?.user.displayName === null);
  const form = useForm<NewBusinessValues>({
    defaultValues: { name: '', taxId: '', timezone: getDefaultTimezone(deviceTimezone), displayName: '' },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const createBusiness = useCreateBusiness();
  const switchProfile = useSwitchProfile();

  const creation = useFormSubmit(form, async ({ api }, values) => {
    const businessId = await createBusiness(api, values);
    leaveScreen(() => switchProfile(businessId));
  });

  return (
    <FormScreen
      header={<Header navigation="close" title={t('businesses.create.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={creation.errorMessage} />
          <Button
            label={t('businesses.create.title')}
            isLoading={creation.isSubmitting}
            onPress={creation.submit}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-4 rounded-ticket bg-surface-inverse p-5">
        <View className="flex-1 gap-1">
          <AppText size="lg" weight="semibold" color="primary">
            {t('businesses.create.heading')}
          </AppText>
          <AppText size="sm" color="onInverseMuted">
            {t('businesses.create.introduction')}
          </AppText>
        </View>
        <Icon name="storefront-outline" size={44} color="primary" />
      </View>
      <FormProvider {...form}>
        {isNameMissing && <OwnNameField />}
        <BusinessFields />
      </FormProvider>
    </FormScreen>
  );
}

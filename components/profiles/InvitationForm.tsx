import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessTile } from '@/components/businesses/BusinessTile';
import { listGrantedPermissions } from '@/components/members/permissions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FooterNote } from '@/components/ui/FooterNote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { FormScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/profiles/useOwnMembership';
import { useAccount } from '@/hooks/useAccount';
import type { Membership } from '@/types/api';
import { OwnNameField } from './OwnNameField';

export function InvitationForm({ invitation }: { invitation: Membership }): ReactElement {
  const { t } = useTranslation();
  const [isNameMissing] = useState(useAccount()?.user.displayName === null);
  const form = useForm({ defaultValues: { displayName: '' } });
  const acceptance = useAcceptInvitation(invitation);
  const refusal = useDeclineInvitation(invitation);

  return (
    <FormScreen
      header={<Header navigation="close" title={t('profiles.invitation.title')} />}
      footer={
        <>
          <SubmitStatus errorMessage={acceptance.errorMessage ?? refusal.errorMessage} />
          <View className="flex-row gap-2.5">
            <Button
              variant="secondary"
              className="flex-1"
              label={t('profiles.decline.action')}
              isLoading={refusal.isSubmitting}
              onPress={refusal.submit}
            />
            <Button
              className="flex-1"
              label={t('profiles.invitation.accept')}
              isLoading={acceptance.isSubmitting}
              onPress={form.handleSubmit(acceptance.submit)}
            />
          </View>
        </>
      }
    >
      <View className="items-center gap-1 py-2">
        <BusinessTile businessId={invitation.businessId} isLarge />
        <AppText role="heading" size="xl" weight="bold" className="mt-3 max-w-full text-center">
          {invitation.businessName}
        </AppText>
        <AppText size="sm" color="textMuted" className="text-center">
          {t('profiles.invitation.introduction')}
        </AppText>
      </View>
      {isNameMissing && (
        <FormProvider {...form}>
          <OwnNameField />
        </FormProvider>
      )}
      <Section title={t('profiles.invitation.abilities')}>
        <RowGroup>
          {listGrantedPermissions(invitation.permissions).map(({ permission, icon }) => (
            <ListRow
              key={permission}
              icon={icon}
              title={t(`members.permissions.${permission}.title`)}
              subtitle={t(`members.permissions.${permission}.description`)}
            />
          ))}
          <ListRow
            icon="stats-chart-outline"
            title={t('members.dashboard.title')}
            subtitle={t('members.dashboard.description')}
          />
        </RowGroup>
      </Section>
      <FooterNote>{t('profiles.invitation.privacy')}</FooterNote>
    </FormScreen>
  );
}

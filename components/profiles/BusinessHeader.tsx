import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useMembership } from '@/contexts/MembershipContext';
import { useAccount } from '@/hooks/useAccount';
import { listInvitations } from '@/store/session';
import { AvatarButton } from './AvatarButton';
import { ProfileSwitcher } from './ProfileSwitcher';

/** The Dashboard's header: the business name opens the profile switcher, and the avatar Account. */
export function BusinessHeader(): ReactElement {
  const { t } = useTranslation();
  const { businessName, role } = useMembership();
  const invitationCount = listInvitations(useAccount()).length;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 py-2">
      <Pressable
        role="button"
        aria-label={`${t('profiles.switchProfile')}: ${businessName}`}
        onPress={() => setIsSwitcherOpen(true)}
        className="min-h-11 flex-1 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <AppText size="xl" weight="bold" numberOfLines={1} className="shrink">
            {businessName}
          </AppText>
          <Icon name="chevron-down" />
        </View>
        <AppText size="xs" color="textMuted" numberOfLines={1}>
          {t(`profiles.roles.${role}`)}
          {invitationCount > 0 && (
            <AppText size="xs" weight="semibold" color="primaryText">
              {` · ${t('profiles.invitation.count', { count: invitationCount })}`}
            </AppText>
          )}
        </AppText>
      </Pressable>
      <AvatarButton label={t('common.tabs.account')} onPress={() => router.push('/business/account')} />
      {isSwitcherOpen && <ProfileSwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </View>
  );
}

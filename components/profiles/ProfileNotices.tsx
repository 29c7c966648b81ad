import { useValue } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { useStore } from '@/contexts/RuntimeContext';
import { InvitationRows } from './InvitationRows';

/** Pending invitations and the notice of an ended membership, at the top of the Wallet. */
export function ProfileNotices(): ReactElement {
  const { t } = useTranslation();
  const { session$ } = useStore();
  const businessName = useValue(session$.revokedBusinessName);
  return (
    <>
      {businessName !== null && (
        <Banner
          message={t('profiles.revoked', { businessName })}
          trailing={
            <View className="-my-2 -mr-2.5">
              <IconButton
                name="close"
                size={18}
                color="primaryText"
                label={t('profiles.dismiss')}
                onPress={() => session$.revokedBusinessName.set(null)}
              />
            </View>
          }
        />
      )}
      <InvitationRows />
    </>
  );
}

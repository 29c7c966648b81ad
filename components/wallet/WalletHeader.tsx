import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileButton } from '@/components/profiles/ProfileButton';
import { AppText } from '@/components/ui/AppText';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';

interface WalletHeaderProps {
  availableCents: number | undefined;
  /** False once the request has failed. */
  isLoading: boolean;
}

export function WalletHeader({ availableCents, isLoading }: WalletHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      <View accessible className="flex-1">
        <AppText size="sm" color="textMuted">
          {t('wallet.available')}
        </AppText>
        {availableCents === undefined && isLoading ? (
          <SkeletonBlock className="my-[5px] h-6 w-36 rounded-tile" />
        ) : (
          <AppText role="heading" size="2xl" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
            {availableCents === undefined ? '—' : formatMoney(availableCents)}
          </AppText>
        )}
      </View>
      <ProfileButton />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Ticket } from '@/components/vouchers/Ticket';
import { THEMES, VOUCHER_COLORS } from '@/constants/tokens';

/** On a shorter screen the illustration would push the e-mail field out of view. */
const MIN_HEIGHT_FOR_TICKETS = 740;

/** The brand block above the sign-in form. It reaches the screen's edges. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const hasEnoughHeight = useWindowDimensions().height >= MIN_HEIGHT_FOR_TICKETS;
  const notchColor = THEMES.light.primary;
  return (
    <View className="-mx-5 -mt-1 mb-2 overflow-hidden rounded-b-[32px] bg-primary px-5 pb-6 pt-4">
      <View className="flex-row items-center gap-3">
        <Logo size={44} />
        <AppText size="xl" weight="bold" color="onPrimary">
          Valinho
        </AppText>
      </View>
      {hasEnoughHeight && (
        <View aria-hidden className="mt-6 h-[276px] w-full max-w-[380px] self-center">
          <View className="absolute left-12 right-0 top-4 rotate-[7deg]">
            <Ticket
              businessName={t('signIn.sample.firstBusiness')}
              campaignName={t('signIn.sample.firstCampaign')}
              category="books"
              color={VOUCHER_COLORS.red}
              valueCents={12_000}
              balanceCents={12_000}
              expiryText=""
              notchColor={notchColor}
            />
          </View>
          <View className="absolute left-0 right-10 top-[88px] -rotate-[5deg]">
            <Ticket
              businessName={t('signIn.sample.secondBusiness')}
              campaignName={t('signIn.sample.secondCampaign')}
              category="food"
              color={VOUCHER_COLORS.teal}
              valueCents={5000}
              balanceCents={3000}
              expiryText={t('vouchers.expiry.inDays', { count: 5 })}
              notchColor={notchColor}
            />
          </View>
        </View>
      )}
    </View>
  );
}

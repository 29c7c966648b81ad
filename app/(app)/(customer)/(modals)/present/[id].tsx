import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenStatusBar } from '@/components/navigation/ScreenStatusBar';
import { CustomerReceipt } from '@/components/present/CustomerReceipt';
import { QrTicket } from '@/components/present/QrTicket';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { summarizeRules } from '@/components/vouchers/voucherTexts';
import { VOUCHER_COLORS } from '@/constants/tokens';
import { usePresentation } from '@/hooks/present/usePresentation';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { getTextColorOn } from '@/utils/contrast';

export default function PresentScreen(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsShortScreen();
  const { id } = useLocalSearchParams<{ id: string }>();
  const presentation = usePresentation(id);
  const { voucher, debit } = presentation;
  if (voucher && debit) return <CustomerReceipt debit={debit} voucher={voucher} />;

  const backgroundColor = voucher?.color ?? VOUCHER_COLORS.charcoal;
  const textStyle = { color: getTextColorOn(backgroundColor), textAlign: 'center' } as const;
  const balanceText = voucher && formatters.formatMoney(voucher.balanceCents);
  const notes = voucher && [
    !voucher.isValidToday && t('errors.codes.weekday_not_allowed'),
    summarizeRules(t, formatters, { ...voucher.rules, singleUse: false }).join(' · '),
    voucher.rules.singleUse && t('present.singleUse', { amount: balanceText }),
  ];

  return (
    <Screen
      backgroundColor={backgroundColor}
      header={<Header title={t('present.title')} navigation="close" customColor={textStyle.color} />}
    >
      <ScreenStatusBar backgroundColor={backgroundColor} />
      <View className={`grow justify-center ${isCompact ? 'gap-2.5' : 'gap-4'}`}>
        <View accessible className={isCompact ? 'min-h-[58px]' : 'min-h-[72px]'}>
          <AppText weight="semibold" numberOfLines={1} style={textStyle}>
            {voucher?.businessName}
          </AppText>
          <AppText
            size={isCompact ? '2xl' : '3xl'}
            weight="bold"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={textStyle}
          >
            {balanceText}
          </AppText>
        </View>
        <QrTicket presentation={presentation} notchColor={backgroundColor} />
        <AppText size={isCompact ? 'xs' : 'sm'} className={isCompact ? 'px-4' : ''} style={textStyle}>
          {notes?.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </Screen>
  );
}

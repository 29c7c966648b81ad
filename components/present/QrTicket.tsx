import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { QrCode } from '@/components/ui/QrCode';
import { Perforation } from '@/components/vouchers/Perforation';
import { SCREEN_PADDING, THEMES, WHITE } from '@/constants/tokens';
import type { Presentation } from '@/hooks/present/usePresentation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { CodeReveal } from './CodeReveal';
import { Countdown } from './Countdown';

const { text, textMuted } = THEMES.light;
const MAX_QR_SIZE = 340;

function UnavailableMessage({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  const message = getErrorMessage(t, error);
  useAnnouncement(message);
  return (
    <>
      <Icon
        name={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        size={48}
        customColor={textMuted}
      />
      <AppText role="alert" weight="semibold" className="text-center" style={{ color: text }}>
        {message}
      </AppText>
      {isOffline && (
        <AppText size="sm" className="text-center" style={{ color: textMuted }}>
          {t('present.connect')}
        </AppText>
      )}
    </>
  );
}

/** White in both themes, so that scanners read it. */
export function QrTicket({
  presentation,
  notchColor,
}: {
  presentation: Presentation;
  notchColor: string;
}): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { displayedToken, error, code, refreshToken } = presentation;
  const qrSize = Math.round(Math.min(width - 2 * SCREEN_PADDING, height * 0.42, MAX_QR_SIZE));
  const isUnavailable = !displayedToken && error !== undefined;

  return (
    <View className="overflow-hidden rounded-ticket" style={{ backgroundColor: WHITE }}>
      <View className="items-center justify-center" style={{ minHeight: qrSize + 48 }}>
        {displayedToken ? (
          <>
            <QrCode value={displayedToken.token} size={qrSize} label={t('present.qrLabel')} />
            <Countdown displayedToken={displayedToken} onRefresh={refreshToken} />
          </>
        ) : (
          <View className="items-center gap-2 p-6">
            {isUnavailable ? (
              <UnavailableMessage error={error} />
            ) : (
              <ActivityIndicator aria-label={t('common.loading')} size="large" color={textMuted} />
            )}
          </View>
        )}
      </View>
      {!isUnavailable && (
        <>
          <Perforation lineColor={textMuted} notchColor={notchColor} />
          <CodeReveal code={code} />
        </>
      )}
    </View>
  );
}

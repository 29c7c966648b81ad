import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SCRIM, THEMES } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';
const { primary } = THEMES.dark;

interface ViewfinderProps {
  message: string;
  isBusy: boolean;
  isTorchOn: boolean;
  onToggleTorch(): void;
}

/** What lies over the camera's picture. */
export function Viewfinder({ message, isBusy, isTorchOn, onToggleTorch }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(width * 0.66, height * 0.36);
  useAnnouncement(message);

  return (
    <View className="flex-1 items-center justify-center gap-5 px-5">
      <View className="items-center justify-center">
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100" aria-hidden>
          <Path d={CORNERS_PATH} fill="none" stroke={primary} strokeWidth={2.2} strokeLinecap="round" />
        </Svg>
        {isBusy && <ActivityIndicator aria-hidden className="absolute" size="large" color={primary} />}
      </View>
      <View className="rounded-card px-4 py-2" style={{ backgroundColor: SCRIM }}>
        <AppText size="sm" weight="medium" color="onInverse" className="text-center">
          {message}
        </AppText>
      </View>
      <Pressable
        role="switch"
        aria-label={t('validate.scanner.torch')}
        aria-checked={isTorchOn}
        onPress={onToggleTorch}
        className={`size-[52px] items-center justify-center rounded-full active:opacity-70 ${isTorchOn ? 'bg-primary' : 'bg-inverse-divider'}`}
      >
        <Icon
          name={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          size={24}
          color={isTorchOn ? 'onPrimary' : 'onInverse'}
        />
      </Pressable>
    </View>
  );
}

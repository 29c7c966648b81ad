import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BannerProps {
  /** Nothing is rendered without one. */
  message: string | undefined;
  /** Spoken in place of a `message` that counts down. */
  announcement?: string;
  tone?: Tone;
  icon?: IconName;
  textSize?: 'xs' | 'sm';
  trailing?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

export function Banner({
  message,
  announcement = message,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  textSize = 'sm',
  trailing,
}: BannerProps): ReactElement | null {
  useAnnouncement(message && announcement);
  if (!message) return null;
  const { foreground, backgroundClass } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-2.5 rounded-control px-3.5 py-2.5 ${backgroundClass}`}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText role="alert" size={textSize} weight="medium" color={foreground} className="flex-1">
        {message}
      </AppText>
      {trailing}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Pressable, View } from 'react-native';
import type { ColorToken } from '@/constants/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorToken;
  /** After the value. A pressable row with neither shows a chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** A value that leaves the title less than this moves to a line of its own. */
const MIN_TEXT_WIDTH = 84;
const ROW_CLASS = 'min-h-[60px] flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  valueColor,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }}>
          <AppText size="sm" weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText size="xs" color="textMuted" numberOfLines={value === undefined ? undefined : 2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value !== undefined && (
          <AppText size="sm" weight="semibold" color={valueColor} className="max-w-full">
            {value}
          </AppText>
        )}
      </View>
      {trailing ??
        (onPress && value === undefined && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}

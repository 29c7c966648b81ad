import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '@/utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** `close` for a screen that slides up from the bottom. */
  navigation?: 'back' | 'close';
  onNavigate?(): void;
  /** One `IconButton`. */
  trailing?: ReactNode;
  /** On a background outside the theme. */
  customColor?: string;
}

/** The header of a screen above the tabs. */
export function Header({
  title,
  navigation = 'back',
  onNavigate = navigateBack,
  trailing,
  customColor,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton
        name={navigation === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${navigation}`)}
        onPress={onNavigate}
        customColor={customColor}
      />
      <View className="flex-1">
        {title ? (
          <AppText
            role="heading"
            weight="semibold"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center"
            style={customColor ? { color: customColor } : undefined}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}

/** The large header of a tab. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 py-2">
      <AppText role="heading" size="xl" weight="bold" numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

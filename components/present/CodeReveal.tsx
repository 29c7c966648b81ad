import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { THEMES } from '@/constants/tokens';

const { text, textMuted } = THEMES.light;

/** The code alone can spend the voucher, so it stays hidden from the queue until the customer taps. */
export function CodeReveal({ code }: { code: string | null }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className="items-center px-4 pb-2 pt-4">
      <AppText size="xs" className="text-center" style={{ color: textMuted }}>
        {t('present.codeHint')}
      </AppText>
      <Pressable
        role="button"
        onPress={() => setIsRevealed(!isRevealed)}
        className="min-h-11 flex-row items-center gap-2 px-3 active:opacity-60"
      >
        {isRevealed && code ? (
          <AppText
            aria-label={[...code].join(' ')}
            size="xl"
            weight="bold"
            style={{ color: text, letterSpacing: 3 }}
          >
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </AppText>
        ) : (
          <>
            <Icon name="eye-outline" customColor={text} />
            <AppText weight="semibold" style={{ color: text }}>
              {t('present.revealCode')}
            </AppText>
          </>
        )}
      </Pressable>
    </View>
  );
}

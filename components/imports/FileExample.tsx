import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

const ROW_KEYS = ['header', 'withValue', 'withoutValue'] as const;

/** The columns of a recipient list, drawn as a spreadsheet. */
export function FileExample(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.example.title')}>
      <RowGroup>
        {ROW_KEYS.map((rowKey) => {
          const textProps = {
            size: 'sm',
            weight: rowKey === 'header' ? 'semibold' : 'regular',
            numberOfLines: 1,
          } as const;
          return (
            <View key={rowKey} accessible className="flex-row">
              <AppText {...textProps} className="flex-1 py-2.5 pr-2">
                {t(`imports.example.${rowKey}.email`)}
              </AppText>
              <View className="w-px bg-divider" />
              <AppText {...textProps} className="w-1/4 py-2.5 text-right">
                {t(`imports.example.${rowKey}.value`)}
              </AppText>
            </View>
          );
        })}
      </RowGroup>
      <AppText size="xs" color="textMuted">
        {t('imports.example.hint')}
      </AppText>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RowGroup } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SubmitStatus } from '@/components/ui/SubmitStatus';
import { EXPORT_NAMES, useExport, type ExportName } from '@/hooks/reports/useExport';
import { useColors } from '@/hooks/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Period } from './periods';

const EXPORT_ICONS: Record<ExportName, IconName> = {
  transactions: 'swap-vertical-outline',
  vouchers: 'ticket-outline',
  purchases: 'card-outline',
};

export function ExportSection({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { submit, error, activeName } = useExport(period);

  return (
    <Section title={t('reports.exports.title')}>
      <SubmitStatus errorMessage={error === undefined ? undefined : t('reports.exports.failed')} />
      <RowGroup>
        {EXPORT_NAMES.map((name) => (
          <ListRow
            key={name}
            icon={EXPORT_ICONS[name]}
            tone={isOnline ? 'primary' : 'neutral'}
            title={t(`reports.exports.${name}.title`)}
            subtitle={t(
              name === activeName ? 'reports.exports.preparing' : `reports.exports.${name}.description`,
            )}
            trailing={
              name === activeName ? (
                <ActivityIndicator aria-hidden color={colors.textMuted} />
              ) : (
                isOnline && <Icon name="share-outline" color="textMuted" />
              )
            }
            onPress={isOnline ? () => submit(name) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Permission } from '@/types/api';
import { PERMISSIONS } from './permissions';

interface PermissionsFieldProps {
  /** Sorted, so that switching one off and on again is no edit. */
  value: Permission[];
  onChange(permissions: Permission[]): void;
}

export function PermissionsField({ value, onChange }: PermissionsFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('members.permissionsTitle')}>
      <RowGroup>
        {PERMISSIONS.map(({ permission, icon }) => (
          <SwitchRow
            key={permission}
            icon={icon}
            title={t(`members.permissions.${permission}.title`)}
            subtitle={t(`members.permissions.${permission}.description`)}
            value={value.includes(permission)}
            onChange={(isGranted) =>
              onChange(
                isGranted ? [...value, permission].sort() : value.filter((other) => other !== permission),
              )
            }
          />
        ))}
      </RowGroup>
      <AppText size="xs" color="textMuted">
        {t('members.permissionsHint')}
      </AppText>
    </Section>
  );
}

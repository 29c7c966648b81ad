import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { findTimezoneGroup, TIMEZONE_GROUPS } from './timezones';

interface TimezoneFieldProps {
  value: string;
  onChange(timezone: string): void;
  isFixed: boolean;
}

export function TimezoneField({ value, onChange, isFixed }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('businesses.timezone');
  const selectedGroup = findTimezoneGroup(value);
  const formatGroup = ({ name, offset }: (typeof TIMEZONE_GROUPS)[number]): string =>
    `${t(`businesses.timezones.${name}.title`)} (${offset})`;
  const valueText = selectedGroup ? formatGroup(selectedGroup) : value;

  if (isFixed) {
    return (
      <Field label={label} hint={t('businesses.timezoneFixed')}>
        <Card className="px-4">
          <ListRow icon="lock-closed-outline" tone="neutral" title={valueText} />
        </Card>
      </Field>
    );
  }
  return (
    <>
      <SelectField
        label={label}
        hint={t('businesses.timezoneHint')}
        valueText={valueText}
        placeholder=""
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionGroup label={label}>
            {TIMEZONE_GROUPS.map((group) => (
              <OptionRow
                key={group.name}
                title={formatGroup(group)}
                subtitle={t(`businesses.timezones.${group.name}.regions`)}
                isSelected={group === selectedGroup}
                onSelect={() => {
                  setIsOpen(false);
                  onChange(group.timezone);
                }}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const CONSEQUENCES = [
  { key: 'erased', icon: 'person-remove-outline' },
  { key: 'vouchers', icon: 'ticket-outline' },
  { key: 'kept', icon: 'receipt-outline' },
] as const;

export function DeletionConsequences({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('deletion.consequences.title', { date })}>
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`deletion.consequences.${key}`)}
            subtitle={t(`deletion.consequences.${key}Hint`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

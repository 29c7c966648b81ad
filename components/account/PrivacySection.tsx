import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { User } from '@/types/api';
import { DataExportRow } from './DataExportRow';

export function PrivacySection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('account.privacy')}>
      <RowGroup>
        <DataExportRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t(user.erasureDueAt ? 'deletion.pending.title' : 'deletion.request')}
          onPress={() => router.push('/delete-account')}
        />
      </RowGroup>
    </Section>
  );
}

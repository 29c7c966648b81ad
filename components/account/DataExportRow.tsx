import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/RuntimeContext';
import { useSubmit } from '@/hooks/useSubmit';
import { getData } from '@/services/api/client';
import { convertToLocalDate } from '@/utils/dates';
import { ActionRow } from './ActionRow';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();

  const dataExport = useSubmit(async ({ api }) => {
    const data = await api.GET('/me/export').then(getData);
    await files.shareFile({
      name: `valinho-${convertToLocalDate(new Date(data.exportedAt))}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    });
  });

  return (
    <ActionRow
      icon="download-outline"
      title={t('account.export')}
      subtitle={t('account.exportHint')}
      submission={dataExport}
      onPress={dataExport.submit}
    />
  );
}

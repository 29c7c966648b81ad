import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from './Banner';

/** Goes above a submit button: says that the phone is offline, or else why the last attempt failed. */
export function SubmitStatus({ errorMessage }: { errorMessage: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Banner tone="danger" message={errorMessage} />
  ) : (
    <Banner icon="cloud-offline-outline" message={t('common.offline')} />
  );
}

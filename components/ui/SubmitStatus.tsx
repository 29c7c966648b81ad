import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from './Banner';

interface SubmitStatusProps {
  errorMessage: string | undefined;
  /** Spoken in place of an `errorMessage` that counts down. */
  announcement?: string;
}

/** Goes above a submit button: says that the phone is offline, or else why the last attempt failed. */
export function SubmitStatus({ errorMessage, announcement }: SubmitStatusProps): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Banner tone="danger" message={errorMessage} announcement={announcement} />
  ) : (
    <Banner icon="cloud-offline-outline" message={t('common.offline')} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '@/translation/getErrorMessage';
import { EmptyState } from './EmptyState';

/** In place of content that could not be loaded. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefreshControl(onRetry);
  const action = {
    label: t('common.retry'),
    variant: 'secondary',
    isLoading: refreshing,
    onPress: onRefresh,
  } as const;
  const message = getErrorMessage(t, error);
  useAnnouncement(message);

  return hasErrorCode(error, 'offline') ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={message}
      message={t('common.offlineHint')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
      action={action}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Query } from '@/hooks/useQuery';
import { hasErrorCode } from '@/services/api/errors';
import { Banner } from './Banner';

/** Says how old the data on screen is, when the phone is offline or a refresh failed. */
export function StaleDataBanner({
  query,
}: {
  query: Pick<Query<unknown>, 'error' | 'updatedAt'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isOffline = !useIsOnline() || hasErrorCode(query.error, 'offline');
  if (query.updatedAt === undefined || (!isOffline && query.error === undefined)) return null;

  const time = formatInstant(query.updatedAt);
  return (
    <Banner
      textSize="xs"
      icon="cloud-offline-outline"
      message={t(isOffline ? 'common.offlineSince' : 'common.staleSince', { time })}
    />
  );
}

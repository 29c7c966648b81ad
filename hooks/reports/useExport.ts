import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/components/reports/periods';
import { useMembership } from '@/contexts/MembershipContext';
import { useServices, useStore } from '@/contexts/RuntimeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmit, type Submission } from '@/hooks/useSubmit';

export const EXPORT_NAMES = ['transactions', 'vouchers', 'purchases'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

/** Bypasses the API client, which would decode the file in memory and time out on a large one. */
export function useExport({ from, to }: Period): Submission<ExportName> & { activeName: ExportName | null } {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { apiUrl, files } = useServices();
  const store = useStore();
  const { businessId } = useMembership();
  const [lastName, setLastName] = useState<ExportName | null>(null);
  const download = useRef<AbortController | null>(null);
  // No share sheet may open over another screen.
  useEffect(() => () => download.current?.abort(), []);

  const submission = useSubmit((_context, name: ExportName) => {
    setLastName(name);
    download.current = new AbortController();
    return files.shareRemoteFile({
      name: `valinho-${t(`reports.exports.${name}.fileName`)}-${from}_${to}.csv`,
      mimeType: 'text/csv',
      url: `${apiUrl}/business/exports/${name}.csv?${new URLSearchParams({ from, to, locale })}`,
      headers: { Authorization: `Bearer ${store.getToken()}`, 'X-Business-Id': businessId },
      signal: download.current.signal,
    });
  });
  return { ...submission, activeName: submission.isSubmitting ? lastName : null };
}

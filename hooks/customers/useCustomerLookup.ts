import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useQuery } from '@/hooks/useQuery';
import { getData } from '@/services/api/client';
import type { CustomerMatch } from '@/types/api';
import { isPlausibleEmail, normalizeEmail } from '@/utils/email';
import { isPlausiblePhone } from '@/utils/phone';

/** Lookups are rate limited, so one is sent only after a pause in typing. */
export const LOOKUP_DEBOUNCE_MS = 500;

export interface CustomerLookup {
  /** Null while the text is neither a whole address nor a whole phone. */
  contactType: 'email' | 'phone' | null;
  matches: CustomerMatch[] | undefined;
  error: unknown;
  retry(): Promise<void>;
}

function getContactType(text: string): CustomerLookup['contactType'] {
  if (isPlausibleEmail(text)) return 'email';
  return isPlausiblePhone(text) ? 'phone' : null;
}

export function useCustomerLookup(text: string): CustomerLookup {
  const contactType = getContactType(text);
  const query = contactType === 'email' ? normalizeEmail(text) : text.trim();
  const debouncedQuery = useDebouncedValue(query, LOOKUP_DEBOUNCE_MS);

  const { data, error, refresh } = useQuery({
    key: `customers:${query}`,
    isEnabled: contactType !== null && query === debouncedQuery,
    fetch: (api) => api.POST('/customers/lookup', { body: { query } }).then(getData),
  });

  return { contactType, matches: data?.items, error, retry: refresh };
}

import type { TFunction } from 'i18next';
import type { CustomerMatch, CustomerSummary } from '@/types/api';
import { isPlausibleEmail, normalizeEmail } from '@/utils/email';
import { isPlausiblePhone } from '@/utils/phone';

/** An e-mail address identifies the customer by itself. A phone needs one of its matches picked. */
export interface CustomerEntry {
  text: string;
  match: CustomerMatch | null;
}

export const EMPTY_CUSTOMER_ENTRY: CustomerEntry = { text: '', match: null };

/** Preselects a customer whom the business already knows, unless their data was erased. */
export function createCustomerEntry(customer: CustomerSummary | null | undefined): CustomerEntry {
  if (!customer?.email || !customer.displayName) return EMPTY_CUSTOMER_ENTRY;
  // The server shows a business the whole address only on records for which it sent that address.
  if (!customer.email.includes('•')) return { text: customer.email, match: null };
  return {
    text: '',
    match: { id: customer.id, displayName: customer.displayName, maskedEmail: customer.email },
  };
}

/** The request fields that identify the customer, or null while `entry` identifies nobody. */
export function getCustomerReference({
  text,
  match,
}: CustomerEntry): { customerUserId: string } | { customerEmail: string } | null {
  if (match) return { customerUserId: match.id };
  return isPlausibleEmail(text) ? { customerEmail: normalizeEmail(text) } : null;
}

/** A `validate` rule for react-hook-form. */
export function validateCustomerEntry(
  t: TFunction,
  entry: CustomerEntry,
  { isOptional = false } = {},
): true | string {
  if (getCustomerReference(entry) || (isOptional && entry.text.trim() === '')) return true;
  if (entry.text.includes('@')) return t('errors.errorReasons.invalid_email');
  return t(isPlausiblePhone(entry.text) ? 'issue.customer.matchRequired' : 'issue.customer.required');
}

export function describeCustomerEntry({ text, match }: CustomerEntry): string {
  if (!match) return normalizeEmail(text);
  return match.displayName === match.maskedEmail
    ? match.maskedEmail
    : `${match.displayName} · ${match.maskedEmail}`;
}

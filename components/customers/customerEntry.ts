import type { TFunction } from 'i18next';
import type { CustomerMatch } from '@/types/api';
import { isPlausibleEmail, normalizeEmail } from '@/utils/email';

/** An e-mail address identifies the customer by itself. A phone needs one of its matches picked. */
export interface CustomerEntry {
  text: string;
  match: CustomerMatch | null;
}

export const EMPTY_CUSTOMER_ENTRY: CustomerEntry = { text: '', match: null };

/** An area code and eight digits. */
const MIN_PHONE_DIGIT_COUNT = 10;

export function isPlausiblePhone(text: string): boolean {
  return !/[@a-z]/i.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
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

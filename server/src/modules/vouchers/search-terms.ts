import { ApiError } from '../../errors.ts';
import { phoneSchema } from '../users/phone.ts';
import { getCodeLastFour } from './codes.ts';

/** One reading of a search query. */
export interface SearchTerm {
  kind: 'any' | 'name' | 'email' | 'phone' | 'codeSuffix';
  value: string;
}

/**
 * Of a whole code, too, only the last four characters are compared: otherwise a search would confirm
 * guesses of the first four. Eight characters without a digit are taken for a name.
 */
function findCodeSuffix(query: string): string | null {
  const characters = query.replace(/[\s\p{Dash}•]/gu, '').toUpperCase();
  const isCode = /^[0-9A-Z]{4}$/.test(characters) || /^(?=.*\d)[0-9A-Z]{8}$/.test(characters);
  return isCode ? getCodeLastFour(characters) : null;
}

function findPhone(query: string): string | null {
  const { data, error } = phoneSchema.safeParse(query);
  const [issue] = error?.issues ?? [];
  if (issue?.code === 'custom' && issue.params?.reason === 'phone_missing_ninth_digit') {
    throw new ApiError('invalid_request', {
      message: `query: ${issue.message}`,
      field: 'query',
      reason: 'phone_missing_ninth_digit',
    });
  }
  return data ?? null;
}

/** A query such as "mara" has two readings: a name, and the end of a code. */
export function parseSearchTerms(query: string): SearchTerm[] {
  if (query === '') return [{ kind: 'any', value: '' }];
  if (query.includes('@')) return [{ kind: 'email', value: query.toLowerCase() }];

  const nameTerm: SearchTerm = { kind: 'name', value: query };
  const codeSuffix = findCodeSuffix(query);
  if (codeSuffix) return [nameTerm, { kind: 'codeSuffix', value: codeSuffix }];

  const phone = findPhone(query);
  return [phone ? { kind: 'phone', value: phone } : nameTerm];
}

import { ApiError } from '@/services/api/errors';
import { collectTexts, createTranslator } from '..';
import { getErrorMessage } from '../getErrorMessage';

/** Maps each dotted key to the sorted names of its placeholders. */
function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys and placeholders', () => {
  const [english, portuguese] = ['en', 'pt-BR'].map((locale) =>
    Object.fromEntries(listPlaceholders(collectTexts(locale))),
  );

  expect(portuguese).toEqual(english);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.replaceProperty(globalThis, 'Intl', {
    ...Intl,
    getCanonicalLocales: Intl.getCanonicalLocales,
  });
  const { t } = createTranslator('pt-BR');

  const texts = [1, 2].map((count) => t('common.duration.minutes', { count }));
  pluralRules.restore();

  expect(texts).toEqual(['1 minuto', '2 minutos']);
});

test("an error's reason gives a more exact text than its code", () => {
  const error = new ApiError('invalid_request', { reason: 'phone_missing_ninth_digit' });

  expect(getErrorMessage(createTranslator('en').t, error)).toMatch(/ninth digit/);
});

test('an unknown reason falls back to the text of the code', () => {
  const error = new ApiError('voucher_used', { reason: 'from_a_newer_server' });

  expect(getErrorMessage(createTranslator('en').t, error)).toBe('This voucher has no balance left.');
});

test('an unknown code gets the general text', () => {
  expect(getErrorMessage(createTranslator('en').t, new ApiError('from_a_newer_server'))).toMatch(
    /Something went wrong/,
  );
});

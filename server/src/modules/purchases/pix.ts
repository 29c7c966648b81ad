import { formatCnpj, formatCpf, generatePixPayload, getPixKeyInfo } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import type { BusinessRow } from '../../db/schema/businesses.ts';
import { nameSchema, rejectValue, textSchema } from '../../utils/schemas.ts';

/** A BR Code holds ASCII only, and needs at least one character of the name and of the city. */
function hasAsciiLetterOrDigit(text: string): boolean {
  return /[a-z0-9]/i.test(text.normalize('NFD'));
}

/** Outputs the key in the form that a BR Code holds. */
const pixKeySchema = textSchema.max(100).transform((text, context) => {
  const key = getPixKeyInfo(text);
  if (!key) {
    return rejectValue(
      context,
      'invalid_pix_key',
      'must be a CPF, CNPJ, e-mail address, mobile or random key',
    );
  }
  // Guessing would send the payments to whoever holds the other key.
  if (key.type === 'cpf' && getPixKeyInfo(`+55${text}`) && !text.includes('.')) {
    return rejectValue(context, 'ambiguous_pix_key', 'is both a CPF and a phone: add the CPF mask or +55');
  }
  return key.value;
});

export const newPixSettingsSchema = z
  .strictObject({
    pixKey: pixKeySchema,
    pixCity: nameSchema.refine(hasAsciiLetterOrDigit, 'must contain a Latin letter'),
  })
  .meta({ id: 'NewPixSettings' });

export const pixSettingsSchema = z
  .object({
    pixKey: z.string().nullable().describe('A CPF or CNPJ has its mask.'),
    pixKeyType: z.enum(['cpf', 'cnpj', 'email', 'phone', 'evp']).nullable(),
    pixCity: z.string().nullable(),
  })
  .meta({ id: 'PixSettings' });

export type PixColumns = Pick<BusinessRow, 'pixKey' | 'pixCity'>;
export type PixSettings = z.output<typeof pixSettingsSchema>;

export function serializePixSettings({ pixKey, pixCity }: PixColumns): PixSettings {
  const key = pixKey === null ? null : getPixKeyInfo(pixKey);
  if (key?.type === 'cpf') return { pixKey: formatCpf(key.value), pixKeyType: key.type, pixCity };
  if (key?.type === 'cnpj') {
    return { pixKey: formatCnpj(key.value, { version: 2 }), pixKeyType: key.type, pixCity };
  }
  return { pixKey, pixKeyType: key?.type ?? null, pixCity };
}

/** Returns null when the business has no Pix key. */
export function createPixPayload(
  { name, pixKey, pixCity }: PixColumns & Pick<BusinessRow, 'name'>,
  amountCents: number,
  reference: string,
): string | null {
  if (pixKey === null || pixCity === null) return null;
  return generatePixPayload({
    key: pixKey,
    // The payer's bank shows the key holder's registered name, whatever this field holds.
    merchantName: hasAsciiLetterOrDigit(name) ? name : 'Valinho',
    merchantCity: pixCity,
    amount: amountCents / 100,
    txid: reference,
  });
}

import { isValidCnpj, isValidCpf } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import { instantSchema, nameSchema, rejectValue } from '../../utils/schemas.ts';

/** Outputs the canonical IANA name. */
export const timezoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z]/, 'must be an IANA time zone name, not an offset')
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      return rejectValue(context, 'invalid_timezone', 'must be an IANA time zone name');
    }
  });

/** Outputs a CPF or CNPJ in upper case, without punctuation. */
export const taxIdSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const taxId = text.replace(/[\s./-]/g, '').toUpperCase();
    const isValid = /^[0-9A-Z]+$/.test(taxId) && (isValidCpf(taxId) || isValidCnpj(taxId, { version: 2 }));
    return isValid ? taxId : rejectValue(context, 'invalid_tax_id', 'must be a valid CPF or CNPJ');
  });

export const newBusinessSchema = z.strictObject({
  name: nameSchema,
  timezone: timezoneSchema,
  taxId: taxIdSchema.nullish(),
});

export const businessUpdateSchema = newBusinessSchema.partial();

export const businessSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    taxId: z.string().nullable(),
    timezone: z.string(),
    isTimezoneFixed: z.boolean().describe('True once the business has issued a voucher.'),
    currency: z.literal('BRL'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Business' });

export type NewBusiness = z.output<typeof newBusinessSchema>;
export type BusinessUpdate = z.output<typeof businessUpdateSchema>;
export type Business = z.output<typeof businessSchema>;

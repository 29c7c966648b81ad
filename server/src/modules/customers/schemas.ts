import { z } from 'zod';
import { emailSchema, rejectValue } from '../../utils/schemas.ts';
import { phoneSchema } from '../users/phone.ts';

export const customerSummarySchema = z
  .object({
    id: z.string(),
    displayName: z.string().nullable().describe('The short name, or else the address. Null after erasure.'),
    email: z.string().nullable().describe('Masked unless the business typed it. Null after erasure.'),
  })
  .meta({ id: 'CustomerSummary' });

const contactSchema = z.string().transform((query, context) => {
  if (query.includes('@')) {
    const email = emailSchema.safeParse(query).data;
    return email ? { email } : rejectValue(context, 'invalid_email', 'must be an e-mail address');
  }
  const result = phoneSchema.safeParse(query);
  if (result.success) return { phone: result.data };
  for (const issue of result.error.issues) context.addIssue({ ...issue });
  return z.NEVER;
});

export const customerLookupSchema = z.strictObject({ query: contactSchema });

export const customerMatchSchema = z
  .object({ id: z.string(), displayName: z.string(), maskedEmail: z.string() })
  .meta({ id: 'CustomerMatch' });

export type CustomerSummary = z.output<typeof customerSummarySchema>;
export type Contact = z.output<typeof contactSchema>;
export type CustomerMatch = z.output<typeof customerMatchSchema>;

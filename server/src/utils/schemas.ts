import { z } from 'zod';

export const MAX_AMOUNT_CENTS = 10_000_000;

/** PostgreSQL refuses NUL and lone surrogates, so every free-text input starts from this schema. */
export const textSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'must not contain NUL or a lone surrogate')
  .normalize('NFC')
  .trim();

/** Direction controls would reverse the text that follows a name, such as an e-mail's amount. */
const INVISIBLE_CHARACTERS = /[\p{Bidi_Control}\u200b\u2060]/gu;

/** One line of 1 to 80 characters. Runs of white space and control characters become one space. */
export const nameSchema = textSchema
  .overwrite((name) =>
    name
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/[\s\p{Control}]+/gu, ' ')
      .trim(),
  )
  .min(1)
  .max(80);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const amountCentsSchema = z.int().min(1).max(MAX_AMOUNT_CENTS);
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.strictObject({ id: idSchema });
export const localDateSchema = z.iso.date().regex(/^2/, 'must be in the years 2000 to 2999');
/** In responses, where the server produced the value and a format check would only cost time. */
export const instantSchema = z.string().meta({ format: 'date-time' });
export const noContentSchema = z.undefined().describe('No content');

export const pageQuerySchema = z.strictObject({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Fails a transform with a `reason` that the client receives in `details`. */
export function rejectValue(context: z.RefinementCtx, reason: string, message: string): never {
  context.addIssue({ code: 'custom', message, params: { reason } });
  return z.NEVER;
}

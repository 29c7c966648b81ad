import { z } from 'zod';
import { errorResponseSchema } from '../../plugins/errors.ts';
import { PROBLEM_CODES } from './problems.ts';

export const importQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false).describe('true previews the import and writes nothing.'),
  expectedTotalCents: z.coerce
    .number()
    .int()
    .optional()
    .describe("The preview's totalCents. Another total is refused with the reason total_changed."),
});

export const importFileSchema = z
  .custom<Buffer>(Buffer.isBuffer, 'must be sent as text/csv')
  .meta({ type: 'string', format: 'binary' });

const problemSchema = z
  .object({
    rowNumber: z.int().nullable().describe('As in the spreadsheet. Null for a problem of the whole file.'),
    columnName: z.string().nullable(),
    cellText: z.string().nullable(),
    firstRowNumber: z.int().nullable().describe('For duplicate_email.'),
    code: z.enum(PROBLEM_CODES).meta({ id: 'ImportProblemCode' }),
    message: z.string(),
  })
  .meta({ id: 'ImportProblem' });

export const importResultSchema = z
  .object({
    rowCount: z.int().describe('Rows without a problem.'),
    totalCents: z.int(),
    deferredMailCount: z.int().describe('E-mails that wait because of the daily limit.'),
    errors: z.array(problemSchema),
  })
  .meta({ id: 'ImportResult' });

export const importPreviewSchema = importResultSchema
  .extend({
    firstRecipients: z.array(z.object({ rowNumber: z.int(), email: z.string(), valueCents: z.int() })),
    defaultValueCents: z.int(),
    defaultValueCount: z.int().describe("Rows that take the campaign's default value."),
    existingRecipientCount: z.int().describe('Addresses that were already sent a voucher of this campaign.'),
    ignoredColumnNames: z.array(z.string()),
    expiryDate: z.string().nullable(),
  })
  .meta({ id: 'ImportPreview' });

export const importRefusalSchema = errorResponseSchema.extend({
  errors: z.array(problemSchema).optional().describe('With the reason invalid_rows.'),
});

export type ImportResult = z.output<typeof importResultSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;

import { z } from 'zod';
import type { VoucherRow } from '../../db/schema/vouchers.ts';
import { getEndOfLocalDate, getLocalDate } from '../../utils/local-date.ts';
import { amountCentsSchema, instantSchema, localDateSchema } from '../../utils/schemas.ts';

export const newRulesSchema = z
  .strictObject({
    minSpendCents: amountCentsSchema.nullish(),
    maxPerUseCents: amountCentsSchema.nullish(),
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).nullish().describe('0 is Sunday.'),
    expiryDate: localDateSchema.nullish().describe("The last valid day in the business's time zone."),
    expiresAt: z.iso
      .datetime({ offset: true })
      .regex(/^2/, 'must be in the years 2000 to 2999')
      .nullish()
      .describe('Ignored when expiryDate is given.'),
    singleUse: z.boolean().optional(),
  })
  .meta({ id: 'NewRules' });

export const rulesSchema = z
  .object({
    minSpendCents: z.int().nullable(),
    maxPerUseCents: z.int().nullable(),
    weekdays: z.array(z.int()).nullable(),
    expiryDate: z.string().nullable(),
    expiresAt: instantSchema.nullable(),
    singleUse: z.boolean(),
  })
  .meta({ id: 'Rules' });

export type NewRules = z.output<typeof newRulesSchema>;
export type Rules = z.output<typeof rulesSchema>;
export type RuleColumns = Pick<VoucherRow, keyof Rules>;

function resolveExpiry(
  { expiryDate, expiresAt }: NewRules,
  timezone: string,
): Pick<RuleColumns, 'expiryDate' | 'expiresAt'> {
  if (expiryDate) return { expiryDate, expiresAt: getEndOfLocalDate(expiryDate, timezone) };
  if (expiresAt)
    return { expiryDate: getLocalDate(new Date(expiresAt), timezone), expiresAt: new Date(expiresAt) };
  return { expiryDate: null, expiresAt: null };
}

export function convertToRuleColumns(rules: NewRules, timezone: string): RuleColumns {
  const weekdays = rules.weekdays ? [...new Set(rules.weekdays)].sort() : null;
  return {
    minSpendCents: rules.minSpendCents ?? null,
    maxPerUseCents: rules.maxPerUseCents ?? null,
    weekdays: weekdays?.length === 7 ? null : weekdays,
    singleUse: rules.singleUse ?? false,
    ...resolveExpiry(rules, timezone),
  };
}

export function pickRuleColumns(row: RuleColumns): RuleColumns {
  const { minSpendCents, maxPerUseCents, weekdays, expiryDate, expiresAt, singleUse } = row;
  return { minSpendCents, maxPerUseCents, weekdays, expiryDate, expiresAt, singleUse };
}

export function serializeRules(row: RuleColumns): Rules {
  return { ...pickRuleColumns(row), expiresAt: row.expiresAt?.toISOString() ?? null };
}

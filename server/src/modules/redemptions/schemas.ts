import { z } from 'zod';
import { amountCentsSchema, idSchema, instantSchema } from '../../utils/schemas.ts';
import { voucherCodeSchema } from '../vouchers/codes.ts';

const credentialFields = {
  token: z.string().trim().min(1).max(200).optional().describe("The QR code's content."),
  code: voucherCodeSchema.optional(),
};

export interface Credential {
  token?: string | undefined;
  code?: string | undefined;
}

function hasOneCredential({ token, code }: Credential): boolean {
  return (token === undefined) !== (code === undefined);
}

const ONE_CREDENTIAL_ISSUE = { path: ['token'], error: 'exactly one of token and code is required' };

export const previewRequestSchema = z
  .strictObject(credentialFields)
  .refine(hasOneCredential, ONE_CREDENTIAL_ISSUE);

export const redemptionRequestSchema = z
  .strictObject({
    ...credentialFields,
    amountCents: amountCentsSchema,
    billCents: amountCentsSchema.optional(),
  })
  .refine(hasOneCredential, ONE_CREDENTIAL_ISSUE)
  .meta({ id: 'RedemptionRequest' });

export const presentTokenRequestSchema = z.strictObject({ voucherId: idSchema });

export const presentTokenSchema = z
  .object({ token: z.string(), expiresAt: instantSchema, expiresInSeconds: z.int() })
  .meta({ id: 'PresentToken' });

export type RedemptionRequest = z.output<typeof redemptionRequestSchema>;
export type PresentToken = z.output<typeof presentTokenSchema>;

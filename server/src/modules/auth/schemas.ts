import { z } from 'zod';
import { emailSchema } from '../../utils/schemas.ts';
import { accountSchema, localeSchema } from '../users/schemas.ts';

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be 6 digits');

export const codeRequestSchema = z.strictObject({ email: emailSchema, locale: localeSchema.optional() });
export const verificationSchema = codeRequestSchema.extend({ code: signInCodeSchema });
export const signInResultSchema = accountSchema.extend({ token: z.string() }).meta({ id: 'SignInResult' });

export type Verification = z.output<typeof verificationSchema>;
export type SignInResult = z.output<typeof signInResultSchema>;

import { z } from 'zod';
import { MEMBERSHIP_STATUSES, PERMISSIONS, ROLES } from '../../db/schema/businesses.ts';
import { LOCALES } from '../../db/schema/users.ts';
import { instantSchema, nameSchema } from '../../utils/schemas.ts';
import { phoneSchema } from './phone.ts';

export const localeSchema = z.enum(LOCALES).meta({ id: 'Locale' });
export const permissionSchema = z.enum(PERMISSIONS).meta({ id: 'Permission' });

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    displayName: z.string().nullable(),
    locale: localeSchema.nullable(),
    emailNotificationsEnabled: z.boolean(),
    createdAt: instantSchema,
    deletionRequestedAt: instantSchema.nullable(),
    erasureDueAt: instantSchema.nullable().describe('Until when the deletion request can be withdrawn.'),
  })
  .meta({ id: 'User' });

export const membershipSchema = z
  .object({
    id: z.string(),
    businessId: z.string(),
    businessName: z.string(),
    timezone: z.string(),
    userId: z.string(),
    role: z.enum(ROLES),
    permissions: z.array(permissionSchema),
    status: z.enum(MEMBERSHIP_STATUSES),
  })
  .meta({ id: 'Membership' });

export const accountSchema = z
  .object({ user: userSchema, memberships: z.array(membershipSchema).describe('Active and invited ones.') })
  .meta({ id: 'Account' });

export const userUpdateSchema = z
  .strictObject({
    displayName: nameSchema,
    phone: phoneSchema.nullable(),
    locale: localeSchema,
    emailNotificationsEnabled: z.boolean(),
  })
  .partial();

export type Membership = z.output<typeof membershipSchema>;
export type Account = z.output<typeof accountSchema>;
export type UserUpdate = z.output<typeof userUpdateSchema>;

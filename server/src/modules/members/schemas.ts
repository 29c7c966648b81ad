import { z } from 'zod';
import { MEMBERSHIP_STATUSES, PERMISSIONS } from '../../db/schema/businesses.ts';
import { emailSchema, idSchema, pageQuerySchema } from '../../utils/schemas.ts';
import { membershipSchema, permissionSchema } from '../users/schemas.ts';

/** Outputs each permission once, in the order of `PERMISSIONS`. An empty list allows the dashboard only. */
const permissionListSchema = z
  .array(permissionSchema)
  .overwrite((permissions) => PERMISSIONS.filter((permission) => permissions.includes(permission)));

export const newInvitationSchema = z
  .strictObject({ email: emailSchema, permissions: permissionListSchema })
  .meta({ id: 'NewInvitation' });

export const memberUpdateSchema = z.strictObject({ permissions: permissionListSchema });
export const memberQuerySchema = pageQuerySchema.extend({ status: z.enum(MEMBERSHIP_STATUSES).optional() });
export const membershipParamsSchema = z.strictObject({ membershipId: idSchema });

export const teamMemberSchema = membershipSchema
  .omit({ businessName: true, timezone: true })
  .extend({
    email: z.string(),
    displayName: z.string().nullable().describe('Null unless the membership is active.'),
  })
  .meta({ id: 'TeamMember', description: "A membership as the business's owner sees it." });

export type NewInvitation = z.output<typeof newInvitationSchema>;
export type MemberQuery = z.output<typeof memberQuerySchema>;
export type TeamMember = z.output<typeof teamMemberSchema>;

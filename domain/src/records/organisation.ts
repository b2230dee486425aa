import { z } from 'zod';

import { countSchema, idSchema } from '../fields';

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  crmConnected: z.boolean(),
  crmInstanceUrl: z.string().nullable(),
  /** Incremented in the transaction of every server write to a document or presentation. */
  contentRevision: countSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const roleSchema = z.enum(['rep', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  teamIds: z.array(idSchema),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const teamSchema = z.object({ id: idSchema, orgId: idSchema, name: z.string() });
export type Team = z.infer<typeof teamSchema>;

export function canManageContent(user: Pick<User, 'role'>): boolean {
  return user.role !== 'rep';
}

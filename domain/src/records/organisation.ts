import { z } from 'zod';

import { AppError } from '../errors';
import { countSchema, idSchema, timestampSchema } from '../fields';
import { LATE_UPLOAD_PERIOD_MS } from '../limits';

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** An IANA name. It defines the days of reports. */
  timeZone: z.string(),
  crmConnected: z.boolean(),
  crmInstanceUrl: z.string().nullable(),
  /** Incremented in the transaction of every server write to a document or presentation. */
  contentRevision: countSchema,
  /** Incremented after client data is redacted. Absent before the first time. */
  erasureRevision: countSchema.optional(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const roleSchema = z.enum(['rep', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_NAMES: Record<Role, string> = {
  rep: 'Sales rep',
  manager: 'Content manager',
  admin: 'Administrator',
};

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  teamIds: z.array(idSchema),
  /** True for an invited user, and false for a deleted one. */
  active: z.boolean(),
  /** When the newest invitation was requested. Null from the first sign-in. */
  invitedAt: timestampSchema.nullable().default(null),
  deactivatedAt: timestampSchema.nullable().default(null),
  /** A deleted user has an empty `email` and the name `DELETED_USER_NAME`. */
  deletedAt: timestampSchema.nullable().default(null),
});
export type User = z.infer<typeof userSchema>;

export const DELETED_USER_NAME = 'Deleted user';

export type UserStatus = 'active' | 'invited' | 'deactivated' | 'deleted';

export function getUserStatus(user: User): UserStatus {
  if (user.deletedAt !== null) return 'deleted';
  if (!user.active) return 'deactivated';
  return user.invitedAt === null ? 'active' : 'invited';
}

export function assertUserActive({ id, active, deletedAt }: User): void {
  if (deletedAt !== null) throw new AppError('account-deleted', `user ${id} is deleted`);
  if (!active) throw new AppError('account-deactivated', `user ${id} is not active`);
}

export const teamSchema = z.object({ id: idSchema, orgId: idSchema, name: z.string() });
export type Team = z.infer<typeof teamSchema>;

export function canManageContent(user: Pick<User, 'role'>): boolean {
  return user.role !== 'rep';
}

export function isSameTeamName(first: string, second: string): boolean {
  const normaliseName = (name: string) => name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
  return normaliseName(first) === normaliseName(second);
}

/** Includes an active user, who can be reactivated while their phone uploads. */
export function canUploadLateRecords(user: User, now: number): boolean {
  if (user.active) return true;
  if (user.deletedAt !== null || user.deactivatedAt === null) return false;
  return now <= user.deactivatedAt + LATE_UPLOAD_PERIOD_MS;
}

/** Includes a deactivated user whose phone can hold records, and needs a token to upload them. */
export function canSignIn(user: User, now: number): boolean {
  return user.active || (user.invitedAt === null && canUploadLateRecords(user, now));
}

import { z } from 'zod';

import { idSchema, timestampSchema } from '../fields';

const auditActionSchema = z.enum([
  'user-invited',
  'invitation-resent',
  'invitation-cancelled',
  'user-role-changed',
  'user-teams-changed',
  'user-deactivated',
  'user-reactivated',
  'account-deleted',
  'team-created',
  'team-renamed',
  'team-deleted',
  'team-members-changed',
  'organisation-updated',
  'content-transferred',
  'item-transferred',
  'crm-connected',
  'crm-disconnected',
  'presentation-published',
  'presentation-updated',
  'presentation-restored',
  'presentation-archived',
  'presentation-unarchived',
  'presentation-assigned',
  'document-assigned',
  'document-deleted',
  'link-revoked',
  'client-erased',
  'session-redacted',
  'reports-rebuilt',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

const auditTargetSchema = z.object({
  kind: z.enum(['user', 'team', 'organisation', 'presentation', 'document', 'link', 'session']),
  id: idSchema,
  /** As it was at the time of the event. Empty for a link or a Session, which concern a client. */
  name: z.string(),
});
export type AuditTarget = z.infer<typeof auditTargetSchema>;

/** No field holds a client's name or address: the target of `client-erased` is the organisation. */
export const auditEventSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  actorId: idSchema,
  actorName: z.string(),
  action: auditActionSchema,
  target: auditTargetSchema,
  /** A short line for administrators, such as "Version 2", or the empty string. */
  detail: z.string(),
  /** The user whom `detail` names, so that deleting their account can clear it. */
  detailUserId: idSchema.optional(),
  createdAt: timestampSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

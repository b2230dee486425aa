import type { AuditAction, AuditEvent } from '@deckroam/domain';

/** Each follows the actor's name. `name` is the name of the event's target. */
const PREDICATES: Record<AuditAction, (name: string) => string> = {
  'user-invited': (name) => `invited ${name}`,
  'invitation-resent': (name) => `resent the invitation to ${name}`,
  'invitation-cancelled': (name) => `cancelled the invitation to ${name}`,
  'user-role-changed': (name) => `changed the role of ${name}`,
  'user-teams-changed': (name) => `changed the teams of ${name}`,
  'user-deactivated': (name) => `deactivated ${name}`,
  'user-reactivated': (name) => `reactivated ${name}`,
  'account-deleted': () => 'deleted their account',
  'team-created': (name) => `created the team “${name}”`,
  'team-renamed': (name) => `renamed a team to “${name}”`,
  'team-deleted': (name) => `deleted the team “${name}”`,
  'team-members-changed': (name) => `changed the members of “${name}”`,
  'organisation-updated': () => 'changed the organisation’s details',
  'content-transferred': (name) => `transferred the content and links of ${name}`,
  'item-transferred': (name) => (name ? `transferred “${name}”` : 'transferred a link'),
  'crm-connected': () => 'connected Salesforce',
  'crm-disconnected': () => 'disconnected Salesforce',
  'presentation-published': (name) => `published “${name}”`,
  'presentation-updated': (name) => `updated “${name}”`,
  'presentation-restored': (name) => `restored a version of “${name}”`,
  'presentation-archived': (name) => `archived “${name}”`,
  'presentation-unarchived': (name) => `unarchived “${name}”`,
  'presentation-assigned': (name) => `changed who gets “${name}”`,
  'document-assigned': (name) => `changed who gets “${name}”`,
  'document-deleted': (name) => `deleted “${name}”`,
  'link-revoked': () => 'revoked a link',
  'client-erased': () => 'erased a client’s data',
  'session-redacted': () => 'erased the client’s details from a meeting',
  'reports-rebuilt': () => 'rebuilt the reports',
};

export function describeAuditEvent({ actorName, action, target }: AuditEvent): string {
  return `${actorName} ${PREDICATES[action](target.name)}`;
}

import type { z } from 'zod';

import { auditEventSchema } from './records/audit-event';
import { conversationSchema, messageSchema, readMarkerSchema } from './records/conversation';
import { crmLogRequestSchema } from './records/crm';
import { deviceSchema, userActivitySchema } from './records/device';
import { documentSchema } from './records/document';
import { emailActivitySchema } from './records/email-activity';
import { emailSendSchema } from './records/email-send';
import { organisationSchema, teamSchema, userSchema } from './records/organisation';
import { personalisationSchema } from './records/personalisation';
import {
  presentationDraftSchema,
  presentationSchema,
  presentationVersionSchema,
} from './records/presentation';
import { scriptErrorSchema } from './records/script-error';
import { sessionSchema } from './records/session';

const schemas = {
  organisations: organisationSchema,
  users: userSchema,
  teams: teamSchema,
  auditEvents: auditEventSchema,
  documents: documentSchema,
  presentationDrafts: presentationDraftSchema,
  presentations: presentationSchema,
  presentationVersions: presentationVersionSchema,
  personalisations: personalisationSchema,
  sessions: sessionSchema,
  scriptErrors: scriptErrorSchema,
  emailSends: emailSendSchema,
  emailActivities: emailActivitySchema,
  crmLogRequests: crmLogRequestSchema,
  conversations: conversationSchema,
  messages: messageSchema,
  readMarkers: readMarkerSchema,
  devices: deviceSchema,
  userActivities: userActivitySchema,
};

/** A Firestore collection that clients can read. Every record stores its own `id`. */
export type CollectionName = keyof typeof schemas;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof schemas)[Name]>;

export function parseRecord<Name extends CollectionName>(
  collection: Name,
  data: unknown,
): RecordOf<Name> {
  return schemas[collection].parse(data) as RecordOf<Name>;
}

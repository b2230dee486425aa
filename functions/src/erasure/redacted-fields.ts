import {
  type CrmLogRequest,
  type EmailActivity,
  emailItemSchema,
  type EmailSend,
  type Personalisation,
  type Session,
  UNKNOWN_CLIENT,
} from '@deckroam/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseAnswers } from '../reports/record-content';

// The rules cannot check the items of a list, and a malformed list must not stop an erasure.
const itemsSchema = z.array(emailItemSchema).catch([]);

function failIfQueued(record: DocumentSnapshot) {
  if (record.get('status') !== 'queued') return {};
  return { status: 'failed', errorCode: 'client-erased' } as const;
}

/** Keeps the keys of the answers, which reports count. */
export function getRedactedSession(session: DocumentSnapshot, erasedAt: number): Partial<Session> {
  const keys = [...parseAnswers(session.get('captures')).keys()];
  return {
    ...UNKNOWN_CLIENT,
    contactRef: null,
    personalValues: {},
    notes: '',
    captures: keys.map((key) => ({ key, value: '', at: session.get('startedAt') })),
    erasedAt,
  };
}

export function getRedactedPersonalisation(erasedAt: number): Partial<Personalisation> {
  return { ...UNKNOWN_CLIENT, contactRef: null, values: {}, erasedAt };
}

export function getRedactedSend(send: DocumentSnapshot, erasedAt: number): Partial<EmailSend> {
  const items = itemsSchema.parse(send.get('items'));
  return {
    ...failIfQueued(send),
    to: '',
    toName: '',
    subject: '',
    body: '',
    items: items.map((item) => ({ ...item, values: {}, captures: [] })),
    errorDetail: null,
    linkRevokedAt: send.get('linkRevokedAt') ?? erasedAt,
    erasedAt,
  };
}

export function getRedactedActivity(erasedAt: number): Partial<EmailActivity> {
  return { slideViews: [], answers: [], events: [], erasedAt };
}

export function getRedactedLogRequest(
  request: DocumentSnapshot,
  erasedAt: number,
): Partial<CrmLogRequest> {
  return { ...failIfQueued(request), contactId: '', contactName: '', errorDetail: null, erasedAt };
}

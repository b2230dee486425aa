import { createHash } from 'node:crypto';

import {
  idSchema,
  type Outcome,
  outcomeSchema,
  type SentStatus,
  sentStatusSchema,
  timestampSchema,
} from '@deckroam/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';

import { listPresentationIds, parseAnswers, parseSlideViews } from './record-content';

/** What a Session contributes to a report. It holds no slide title and no answer value. */
export type SessionFact = [
  startedAt: number,
  userId: string,
  presentationId: string,
  outcome: Outcome,
  lastSlideHash: string,
  views: [slideHash: string, ms: number][],
  answers: [key: string, valueHash: string | null][],
];

export type SendFact = [
  sentAt: number,
  userId: string,
  presentationIds: string[],
  status: SentStatus,
];

export interface FactByCollection {
  sessions: SessionFact;
  emailSends: SendFact;
}

export type SourceCollection = keyof FactByCollection;

export const SOURCE_COLLECTIONS: SourceCollection[] = ['sessions', 'emailSends'];

/** No report's range reaches a later time. */
const timeSchema = timestampSchema.max(Date.UTC(3001, 0));

const sessionFieldsSchema = z.object({
  userId: idSchema,
  presentationId: idSchema,
  startedAt: timeSchema,
  outcome: outcomeSchema,
  lastSlideId: idSchema,
});

const sendFieldsSchema = z.object({
  userId: idSchema,
  sentAt: timeSchema,
  status: sentStatusSchema,
});

/** Returns 60 bits: a collision among 100,000 texts has a probability of 4 in a billion. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 10);
}

function createSessionFact(data: DocumentData): SessionFact | null {
  const session = sessionFieldsSchema.safeParse(data).data;
  if (!session) return null;
  return [
    session.startedAt,
    session.userId,
    session.presentationId,
    session.outcome,
    hashText(session.lastSlideId),
    [...parseSlideViews(data.slideViews)].map(([slideId, { ms }]) => [hashText(slideId), ms]),
    [...parseAnswers(data.captures)].map(([key, value]) => [
      key,
      value.trim() === '' ? null : hashText(value),
    ]),
  ];
}

function createSendFact(data: DocumentData): SendFact | null {
  const send = sendFieldsSchema.safeParse(data).data;
  return send ? [send.sentAt, send.userId, listPresentationIds(data.items), send.status] : null;
}

/** Returns null for a record that no report counts: deleted, unsent or invalid. */
export function createFact(
  collection: SourceCollection,
  data: DocumentData | undefined,
): SessionFact | SendFact | null {
  if (!data) return null;
  return collection === 'sessions' ? createSessionFact(data) : createSendFact(data);
}

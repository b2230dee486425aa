import { createHash } from 'node:crypto';

import {
  calculateDurationMs,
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
export interface SessionFact {
  /** All that the totals need. */
  summary: {
    time: number;
    userId: string;
    presentationId: string;
    outcome: Outcome;
    durationMs: number;
  };
  details: {
    id: string;
    lastSlideHash: string;
    slideHashes: string[];
    /** One for each of `slideHashes`. */
    dwellsMs: number[];
    answerKeys: string[];
    /** One for each of `answerKeys`. Null for a blank value. */
    valueHashes: (string | null)[];
  };
}

export interface SendFact {
  summary: { time: number; userId: string; presentationIds: string[]; status: SentStatus };
  details: { id: string };
}

export type Fact = SessionFact | SendFact;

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

function createSessionFact(id: string, data: DocumentData): SessionFact | null {
  const session = sessionFieldsSchema.safeParse(data).data;
  if (!session) return null;
  const { startedAt, userId, presentationId, outcome, lastSlideId } = session;
  const slideViews = [...parseSlideViews(data.slideViews).values()];
  const durationMs = calculateDurationMs({ slideViews });
  const answers = parseAnswers(data.captures);
  return {
    summary: { time: startedAt, userId, presentationId, outcome, durationMs },
    details: {
      id,
      lastSlideHash: hashText(lastSlideId),
      slideHashes: slideViews.map(({ slideId }) => hashText(slideId)),
      dwellsMs: slideViews.map(({ ms }) => ms),
      answerKeys: [...answers.keys()],
      valueHashes: [...answers.values()].map((value) => (value.trim() ? hashText(value) : null)),
    },
  };
}

function createSendFact(id: string, data: DocumentData): SendFact | null {
  const send = sendFieldsSchema.safeParse(data).data;
  if (!send) return null;
  const { sentAt, userId, status } = send;
  const presentationIds = listPresentationIds(data.items);
  return { summary: { time: sentAt, userId, presentationIds, status }, details: { id } };
}

/** Returns null for a record that no report counts: deleted, unsent or invalid. */
export function createFact(
  collection: SourceCollection,
  id: string,
  data: DocumentData | undefined,
): Fact | null {
  if (!data) return null;
  return collection === 'sessions' ? createSessionFact(id, data) : createSendFact(id, data);
}

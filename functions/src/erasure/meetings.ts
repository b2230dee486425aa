import {
  AppError,
  type CallableOutput,
  listedMeetingSchema,
  MEETING_PAGE_SIZE,
  type ParsedInput,
  type User,
} from '@deckroam/domain';
import { FieldPath } from 'firebase-admin/firestore';

import { redactAndNotifyDevices } from './redact-records';
import { recordAuditEvent } from '../audit/record-audit-event';
import { assertAdministrator, assertSameOrganisation } from '../auth/authorisation';
import type { ServerContext } from '../server-context';

export async function eraseMeeting(
  context: ServerContext,
  caller: User,
  { sessionId }: ParsedInput<'eraseMeeting'>,
): Promise<CallableOutput<'eraseMeeting'>> {
  const reference = context.firestore.collection('sessions').doc(sessionId);
  await context.firestore.runTransaction(async (transaction) => {
    const session = await transaction.get(reference);
    assertSameOrganisation(caller, { orgId: session.get('orgId') });
    if (session.get('userId') !== caller.id && caller.role !== 'admin') {
      throw new AppError('not-owner', `user ${caller.id} does not own Session ${sessionId}`);
    }
    if (!(await redactAndNotifyDevices(context, transaction, reference))) return;
    recordAuditEvent(context, transaction, {
      actor: caller,
      action: 'session-redacted',
      target: { kind: 'session', id: sessionId, name: '' },
    });
  });
  return {};
}

export async function listMeetings(
  { firestore }: ServerContext,
  caller: User,
  { userId, latestStartedAt, after }: ParsedInput<'listMeetings'>,
): Promise<CallableOutput<'listMeetings'>> {
  assertAdministrator(caller);
  let query = firestore.collection('sessions').where('orgId', '==', caller.orgId);
  if (userId !== null) query = query.where('userId', '==', userId);
  if (latestStartedAt !== null) query = query.where('startedAt', '<=', latestStartedAt);
  query = query.orderBy('startedAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  if (after) query = query.startAfter(after.startedAt, after.id);

  const { docs } = await query
    .select(...Object.keys(listedMeetingSchema.shape))
    .limit(MEETING_PAGE_SIZE)
    .get();
  return { meetings: docs.map((snapshot) => listedMeetingSchema.parse(snapshot.data())) };
}

import type { AuditEvent, User } from '@deckroam/domain';

import { createEmail, type TestServer } from './test-server';
import { runCleanupJob } from '../src/organisations/cleanup-jobs';
import { getCollection } from '../src/store/records';
import { findUserByEmail } from '../src/users/user-emails';

/** In no particular order. */
export async function listAuditEvents({ context, admin }: TestServer): Promise<AuditEvent[]> {
  const events = getCollection(context.firestore, 'auditEvents').where('orgId', '==', admin.orgId);
  return (await events.get()).docs.map((snapshot) => snapshot.data());
}

/** Runs the trigger of each pending cleanup job of the organisation. */
export async function runCleanupJobs({ context, admin }: TestServer): Promise<void> {
  const jobs = context.firestore.collection('cleanupJobs').where('orgId', '==', admin.orgId);
  for (const { id } of (await jobs.get()).docs) await runCleanupJob(context, id);
}

export async function inviteUser(
  server: TestServer,
  { email = createEmail(), role = 'rep', teamIds = [] }: Partial<User> = {},
): Promise<User> {
  await server.call(server.admin, 'inviteUsers', { emails: [email], role, teamIds });
  const user = await findUserByEmail(server.context.firestore, email);
  if (!user) throw new Error(`email ${email} was not invited`);
  return user;
}

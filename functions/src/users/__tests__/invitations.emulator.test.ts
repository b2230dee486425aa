import { DAY_MS, INVITATION_RESEND_INTERVAL_MS, LIMITS } from '@deckroam/domain';
import { beforeEach, expect, test, vi } from 'vitest';

import { inviteUser, runCleanupJobs } from '../../../test-support/administration';
import { createReadyDocument } from '../../../test-support/content';
import { createEmail, createTestServer, matchFailure } from '../../../test-support/test-server';
import { sendSignInCode } from '../../auth/send-sign-in-code';
import { getSignInRequests } from '../../auth/sign-in-records';
import { MailError } from '../../email/mailer';
import { getInvitationEmails } from '../invitation-records';
import { sendInvitation } from '../send-invitation';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

async function inviteAddresses(emails, caller = server.admin) {
  const { results } = await server.call(caller, 'inviteUsers', {
    emails,
    role: 'rep',
    teamIds: [],
  });
  return results.map(({ status }) => status);
}

async function sendInvitations({ id }) {
  const emails = await getInvitationEmails(server.context.firestore)
    .where('userId', '==', id)
    .get();
  for (const email of emails.docs) await sendInvitation(server.context, email.id);
  return server.mailer.sentEmails;
}

function setRemainingQuota(remainingCount) {
  return server.context.firestore
    .collection('invitationQuotas')
    .doc(server.admin.orgId)
    .set({
      day: Math.floor(server.clock.now / DAY_MS),
      invitationCount: LIMITS.invitationsPerDay - remainingCount,
    });
}

test('returns one result for each distinct address', async () => {
  const [email, invited, other] = [
    createEmail(),
    await inviteUser(server),
    await createTestServer(),
  ];

  const statuses = await inviteAddresses([
    email,
    email.toUpperCase(),
    'no address',
    invited.email,
    server.manager.email,
    other.admin.email,
  ]);

  expect(statuses).toEqual([
    'invited',
    'invalid',
    'already-invited',
    'already-member',
    'unavailable',
  ]);
});

test('invites a full request', async () => {
  const emails = Array.from({ length: LIMITS.invitationsPerRequest }, createEmail);

  expect(await inviteAddresses(emails)).toEqual(emails.map(() => 'invited'));
});

test('gives an address to one of two organisations that invite it at once', async () => {
  const [email, other] = [createEmail(), await createTestServer()];

  const statuses = await Promise.all([
    inviteAddresses([email]),
    inviteAddresses([email], other.admin),
  ]);

  expect(statuses.flat().sort()).toEqual(['invited', 'unavailable']);
});

test('answers alike for free and unavailable addresses past the daily limit', async () => {
  const other = await createTestServer();
  await setRemainingQuota(1);

  const statuses = await inviteAddresses([createEmail(), createEmail(), other.admin.email]);

  expect(statuses).toEqual(['invited', 'limit-reached', 'limit-reached']);
});

test('resets the limit on the next day', async () => {
  await setRemainingQuota(0);
  server.clock.now += DAY_MS;

  expect(await inviteAddresses([createEmail()])).toEqual(['invited']);
});

test('escapes the organisation’s name in the email', async () => {
  await server.call(server.admin, 'updateOrganisation', { name: '<b>Example</b>' });

  const [email] = await sendInvitations(await inviteUser(server));

  expect(email.html).toContain('Join &lt;b&gt;Example&lt;/b&gt; on Deckroam');
});

test('sends the email on a retry after a temporary failure', async () => {
  const user = await inviteUser(server);
  const error = new MailError('temporary', null, new Error('connection refused'));
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(error);
  await expect(sendInvitations(user)).rejects.toBe(error);

  expect(await sendInvitations(user)).toMatchObject([{ to: user.email }]);
});

test('sends one more email for a repeated resend', async () => {
  const user = await inviteUser(server);
  await sendInvitations(user);
  server.clock.now += INVITATION_RESEND_INTERVAL_MS;

  await server.call(server.admin, 'resendInvitation', { userId: user.id });
  await server.call(server.admin, 'resendInvitation', { userId: user.id });

  expect(await sendInvitations(user)).toHaveLength(2);
});

test('the first sign-in accepts the invitation', async () => {
  const { id, email } = await inviteUser(server);
  await server.call(null, 'requestSignInCode', { email });
  const requests = await getSignInRequests(server.context).where('email', '==', email).get();
  await sendSignInCode(server.context, requests.docs[0].id);
  const code = server.mailer.sentEmails[0].subject.slice(0, 6);

  await server.call(null, 'verifySignInCode', { email, code });

  expect(await server.getRecord('users', id)).toMatchObject({ active: true, invitedAt: null });
});

test('cancelling frees the address for another organisation', async () => {
  const [user, other] = [await inviteUser(server), await createTestServer()];

  await server.call(server.admin, 'cancelInvitation', { userId: user.id });

  expect(await inviteAddresses([user.email], other.admin)).toEqual(['invited']);
});

test('cancelling stops an unsent email', async () => {
  const user = await inviteUser(server);

  await server.call(server.admin, 'cancelInvitation', { userId: user.id });

  expect(await sendInvitations(user)).toEqual([]);
});

test('cancelling removes the user from assignments', async () => {
  const [user, { id }] = [await inviteUser(server), await createReadyDocument(server)];
  await server.updateRecord('documents', id, { assignedUserIds: [user.id] });

  await server.call(server.admin, 'cancelInvitation', { userId: user.id });
  await runCleanupJobs(server);

  expect((await server.getRecord('documents', id)).assignedUserIds).toEqual([]);
});

test.each(['resendInvitation', 'cancelInvitation'])(
  '%s refuses a user who has signed in',
  async (name) => {
    await expect(
      server.call(server.admin, name, { userId: server.manager.id }),
    ).rejects.toMatchObject(matchFailure('invitation-accepted'));
  },
);

import { expect, test } from 'vitest';

import { runBackgroundWork, signInRep } from '@/lib/__tests__/fixtures';

import { createEmailActivity, createEmailSend } from '../../../../test-support/email-builders';
import {
  CACHED_ACTIVITY_COUNT,
  createActivityOptions,
  listChangedAnswers,
  listTimelineEvents,
  watchActivity,
} from '../email-activity';

const USER = { id: 'rep', orgId: 'organisation' };

test.each([
  ['a changed answer', 'budget', '7500', [{ oldValue: '5000', newValue: '7500' }]],
  ['a new answer', 'timeline', 'Q2', [{ oldValue: '', newValue: 'Q2' }]],
  ['an answer that was changed back', 'budget', '5000', []],
])('compares %s with what was sent', (_description, key, value, expected) => {
  const send = createEmailSend(USER);
  const activity = createEmailActivity(send, { answers: [{ itemIndex: 0, key, value, at: 1 }] });

  expect(listChangedAnswers(send, activity)).toMatchObject(expected);
});

test('lists events newest first, with the revocation among them', () => {
  const send = createEmailSend(USER, { sentAt: 1, linkRevokedAt: 3 });

  const events = listTimelineEvents(send, [
    { type: 'link-opened', at: 2 },
    { type: 'unsubscribed', at: 4 },
  ]);

  expect(events.map(({ type }) => type)).toEqual([
    'unsubscribed',
    'revoked',
    'link-opened',
    'sent',
  ]);
});

test('keeps only the most recently seen activities offline', async () => {
  const { workspace, server, rep, device, restart } = await signInRep();
  const sends = Array.from({ length: CACHED_ACTIVITY_COUNT + 1 }, () => createEmailSend(rep));
  for (const send of sends) {
    server.setRecord('emailActivities', createEmailActivity(send));
    const stop = watchActivity(workspace.context, workspace.queryCache.client, send.id);
    await runBackgroundWork();
    stop();
  }

  device.setConnected(false);
  const { context, queryCache } = (await restart()).workspace;

  const cachedSends = sends.filter(({ id }) =>
    queryCache.client.getQueryData(createActivityOptions(context, id).queryKey),
  );
  expect(cachedSends).toEqual(sends.slice(1));
});

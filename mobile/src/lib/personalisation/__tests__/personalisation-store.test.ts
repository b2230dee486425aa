import { expect, test, vi } from 'vitest';

import {
  FIRST_SLIDE,
  recordSession,
  runBackgroundWork,
  SECOND_SLIDE,
  signInRep,
} from '@/lib/__tests__/fixtures';

const CLIENT = {
  clientName: 'Sample Client',
  clientCompany: 'Example Foods',
  clientEmail: 'client@example.com',
};

async function startPersonalisedSession(fields = {}) {
  const app = await signInRep();
  const { personalisations, recorder, downloads } = app.workspace;
  const personalisation = {
    ...personalisations.createBlank(app.presentation.id),
    ...CLIENT,
    skippedSlideIds: [SECOND_SLIDE.id],
    ...fields,
  };
  await personalisations.prepared.set(personalisation.id, personalisation);
  const [installed] = downloads.installed.listValues();
  recorder.start(installed, [FIRST_SLIDE, SECOND_SLIDE], FIRST_SLIDE, personalisation);
  await runBackgroundWork();
  return { ...app, personalisation };
}

async function finishSession({ recorder }) {
  await recorder.finish();
  await runBackgroundWork();
}

test('the Session carries the client and the skipped slides', async () => {
  const { workspace, server, personalisation } = await startPersonalisedSession();

  await finishSession(workspace);

  expect(server.listRecords('sessions')).toMatchObject([
    {
      ...CLIENT,
      personalisationId: personalisation.id,
      skippedSlideIds: ['slide-2'],
      slideCount: 1,
    },
  ]);
});

test('saving the meeting moves the Personalisation to the server', async () => {
  const { workspace, server, personalisation } = await startPersonalisedSession();

  await finishSession(workspace);

  expect(server.listRecords('personalisations')).toEqual([personalisation]);
  expect(workspace.personalisations.prepared.listValues()).toEqual([]);
});

test('the next Session has no client', async () => {
  const { workspace, server } = await startPersonalisedSession();
  await finishSession(workspace);

  const sessionId = await recordSession(workspace);

  expect(server.getRecord('sessions', sessionId)).toMatchObject({
    personalisationId: null,
    clientName: '',
  });
});

test('discarding the meeting leaves the Personalisation prepared', async () => {
  const { workspace, restart, personalisation } = await startPersonalisedSession();

  await workspace.recorder.discard();

  expect((await restart()).workspace.personalisations.prepared.listValues()).toEqual([
    personalisation,
  ]);
});

test('a running Session keeps its Personalisation when the app is killed', async () => {
  const { restart, personalisation } = await startPersonalisedSession();

  const { workspace } = await restart();

  expect(workspace.recorder.session.get().personalisation).toEqual(personalisation);
});

test('a refused Personalisation does not hold back its Session', async () => {
  const { workspace, server } = await startPersonalisedSession({ id: 'other-user_1' });

  await finishSession(workspace);

  expect(workspace.queue.items.listValues()).toMatchObject([
    { id: 'other-user_1', status: 'failed' },
  ]);
  expect(server.listRecords('sessions')).toHaveLength(1);
});

test('a restart uses up the Personalisation of a Session that was already queued', async () => {
  const { workspace, device, restart, personalisation } = await startPersonalisedSession();
  device.setConnected(false);
  vi.spyOn(workspace.personalisations, 'consume').mockReturnValue(new Promise(() => {}));
  void workspace.recorder.finish();
  await runBackgroundWork();

  const { queue, personalisations } = (await restart()).workspace;

  expect(queue.items.get(personalisation.id)).toBeDefined();
  expect(personalisations.prepared.listValues()).toEqual([]);
});

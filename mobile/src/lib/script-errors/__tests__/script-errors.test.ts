import { afterEach, expect, test } from 'vitest';

import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp, signInAs, syncWorkspace } from '../../../../test-support/test-app';
import { groupScriptErrors } from '../group-script-errors';
import { redactMessage } from '../redact-message';
import {
  MAXIMUM_QUEUED_REPORT_COUNT,
  MAXIMUM_SESSION_REPORT_COUNT,
  ScriptErrorReporter,
} from '../script-error-reporter';

const SLIDE = { id: 'slide-1', title: 'Calculator' };

let device;
afterEach(() => device && killApp(device));

async function setUp() {
  const scenario = createRepScenario();
  device = scenario.device;
  const { workspace } = await signInAs(device, scenario.rep);
  await syncWorkspace(workspace);

  function startSession(id = 'session') {
    const session = { id, presentationId: 'deck', presentationVersion: 2 };
    const reporter = new ScriptErrorReporter(workspace.context, workspace.queue, session);
    return (message, privateValues = []) =>
      reporter.report({ slide: SLIDE, message, privateValues });
  }

  async function listSentRecords() {
    await syncWorkspace(workspace);
    return scenario.server.listRecords('scriptErrors');
  }

  return { ...scenario, workspace, startSession, listSentRecords };
}

test('sends a repeated error once in a Session', async () => {
  const { startSession, listSentRecords } = await setUp();
  const report = startSession();

  await Promise.all([report('total is not defined'), report('total is not defined')]);

  expect(await listSentRecords()).toMatchObject([
    { slideId: 'slide-1', message: 'total is not defined', presentationVersion: 2 },
  ]);
});

test('sends no private value', async () => {
  const { startSession, listSentRecords } = await setUp();

  await startSession()('No tariff for example foods', ['Example Foods']);

  expect(await listSentRecords()).toMatchObject([{ message: 'No tariff for [hidden]' }]);
});

test('limits the reports of one Session', async () => {
  const { startSession, listSentRecords } = await setUp();
  const report = startSession();

  for (let index = 0; index < 50; index++) await report(`error ${index}`);

  expect(await listSentRecords()).toHaveLength(MAXIMUM_SESSION_REPORT_COUNT);
});

test('limits the reports that wait offline', async () => {
  const { workspace, startSession } = await setUp();
  device.setConnected(false);

  for (let index = 0; index < 120; index++) await startSession(`session-${index}`)('error');

  expect(workspace.queue.items.listValues()).toHaveLength(MAXIMUM_QUEUED_REPORT_COUNT);
});

test('drops a report that the rules deny', async () => {
  const { workspace, listSentRecords } = await setUp();
  const operation = { type: 'report', collection: 'scriptErrors', record: { id: 'other_1' } };

  await workspace.queue.add({ id: 'other_1', title: 'Slide error', operation });

  expect(await listSentRecords()).toEqual([]);
  expect(workspace.queue.items.listValues()).toEqual([]);
});

test('redacts one word of a longer value', () => {
  expect(redactMessage('"Example"... is not JSON', ['Example (UK) Ltd'])).toBe(
    '"[hidden]"... is not JSON',
  );
});

test('counts the distinct Sessions of each slide and message', () => {
  const records = [
    { id: 'a', slideId: 'one', message: 'first', sessionId: '2' },
    { id: 'b', slideId: 'two', message: 'first', sessionId: '2' },
    { id: 'c', slideId: 'one', message: 'first', sessionId: '1' },
    { id: 'd', slideId: 'one', message: 'first', sessionId: '1' },
  ];

  expect(groupScriptErrors(records)).toMatchObject([
    { newest: { id: 'a' }, sessionCount: 2 },
    { newest: { id: 'b' }, sessionCount: 1 },
  ]);
});

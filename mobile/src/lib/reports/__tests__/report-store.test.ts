import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createRepScenario } from '../../../../test-support/rep-scenario';
import { createSession } from '../../../../test-support/report-builders';
import { killApp, restartApp, signInAs, syncWorkspace } from '../../../../test-support/test-app';
import { exportReport } from '../export-report';
import { DEFAULT_SELECTION } from '../report-selection';
import { AGGREGATION_DELAY_MS } from '../report-store';

let server, manager, rep, device, workspace;

beforeEach(async () => {
  ({ server, manager, rep, device } = createRepScenario());
  server.setRecord('sessions', createSession(rep));
  ({ workspace } = await signInAs(device, manager));
  await syncWorkspace(workspace);
});

afterEach(() => {
  killApp(device);
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function createOptions() {
  return workspace.reports.createReportOptions(workspace.reports.view.getState());
}

async function loadReport() {
  const loadedReport = await workspace.queryCache.client.fetchQuery(createOptions());
  await workspace.reports.saveLastReport(loadedReport);
  return loadedReport;
}

function getShownReport() {
  return new QueryObserver(workspace.queryCache.client, createOptions()).getCurrentResult().data;
}

async function runExport(kind, options = {}) {
  await exportReport(workspace.context, kind, await loadReport(), {
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
}

function listExportPaths() {
  return [...device.files.keys()].filter((path) => path.includes('/exports/'));
}

/** Makes the server answer `listReportSessions` with `pageCount` copies of its only page. */
function repeatSessionPage(pageCount, rowsPerPage = 1) {
  const { backend } = workspace.context;
  const call = backend.call.bind(backend);
  vi.spyOn(backend, 'call').mockImplementation(async (name, input) => {
    const output = await call(name, input);
    if (name !== 'listReportSessions') return output;
    const time = (input.cursor?.time ?? 0) + 1;
    return {
      sessions: Array(rowsPerPage).fill(output.sessions[0]),
      nextCursor: time < pageCount ? { time, id: 'cursor' } : null,
    };
  });
}

test('restores the last report and its filter after an offline restart', async () => {
  workspace.reports.select({ range: 'Last 7 days' });
  const loadedReport = await loadReport();
  device.setConnected(false);

  ({ workspace } = await restartApp(device));

  expect(getShownReport()).toEqual(loadedReport);
});

test('does not show the last report for another filter', async () => {
  await loadReport();

  workspace.reports.select({ tag: { id: 'spring', label: 'spring' } });

  expect(getShownReport()).toBeUndefined();
});

test("deletes the organisation's figures, filters and exports when a manager becomes a rep", async () => {
  workspace.reports.select({ rep: { id: rep.id, label: rep.displayName } });
  await runExport('summary');

  server.updateRecord('users', manager.id, { role: 'rep' });
  await syncWorkspace(workspace);

  expect(workspace.reports.view.getState()).toEqual({ scope: 'own', selection: DEFAULT_SELECTION });
  expect(getShownReport()).toBeUndefined();
  expect([...device.files.values()].join()).not.toContain('Welcome');
});

test("takes today from the organisation's time zone", async () => {
  server.updateRecord('organisations', manager.orgId, { timeZone: 'Pacific/Auckland' });
  await syncWorkspace(workspace);

  device.clockOffsetMs = Date.parse('2027-01-10T20:00Z') - Date.now();

  expect(workspace.reports.getToday()).toBe('2027-01-11');
});

test('reloads an open report once an uploaded meeting can have been counted', async () => {
  await loadReport();
  const unsubscribe = new QueryObserver(workspace.queryCache.client, createOptions()).subscribe(
    () => {},
  );
  vi.useFakeTimers();

  workspace.reports.invalidateReports();
  server.setRecord('sessions', createSession(manager));
  await vi.advanceTimersByTimeAsync(AGGREGATION_DELAY_MS);

  expect(getShownReport().report.totals.sessionCount).toBe(2);
  unsubscribe();
});

test('exports an answer key that is a formula as text, and a numeric answer as a number', async () => {
  const captures = [{ key: '=1+1', value: '-5', at: Date.now() }];
  server.setRecord('sessions', createSession(rep, { captures, notes: 'Café' }));

  await runExport('meetings');

  expect(device.sharedFiles[0].text).toContain(`"Notes","'=1+1"\r\n`);
  expect(device.sharedFiles[0].text).toContain('"Café",-5\r\n');
});

test('exports every page, and reports progress after each', async () => {
  repeatSessionPage(3);
  const onProgress = vi.fn();

  await runExport('meetings', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3]);
  expect(device.sharedFiles[0].text.match(/"Pitch"/g)).toHaveLength(3);
});

test('a cancelled export shares nothing', async () => {
  repeatSessionPage(3);
  const controller = new AbortController();

  const exporting = runExport('meetings', {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
  expect(device.sharedFiles).toEqual([]);
});

test('refuses an export of more rows than the limit', async () => {
  repeatSessionPage(3, 10_000);

  await expect(runExport('meetings')).rejects.toMatchObject({ code: 'export-too-large' });
});

test('keeps only the newest export', async () => {
  await runExport('summary');
  await runExport('emails');

  expect(listExportPaths()).toEqual([
    expect.stringContaining(`users/${manager.id}/exports/deckroam-emails-`),
  ]);
});

test('deletes the export at the next launch', async () => {
  await runExport('summary');

  await restartApp(device);

  expect(listExportPaths()).toEqual([]);
});

test("uses the phone's day when it lacks the organisation's time zone", () => {
  vi.useFakeTimers({ now: new Date(2027, 0, 9, 23, 30) });
  workspace.context.profile.setState(({ organisation }) => ({
    organisation: { ...organisation, timeZone: 'Mars/Olympus_Mons' },
  }));

  expect(workspace.reports.getToday()).toBe('2027-01-09');
});

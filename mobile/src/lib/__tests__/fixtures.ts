import { listManifestFiles, type Presentation } from '@deckroam/domain';
import { afterEach, beforeEach, vi } from 'vitest';

import { getItemId } from '@/lib/content/content-item';
import { getFileName } from '@/lib/downloads/media-fetcher';
import type { Workspace } from '@/lib/workspace';

import {
  addDocument,
  addTeam,
  addUser,
  assignPresentation,
  createDraftContent,
  publishPresentation,
} from '../../../test-support/builders';
import { FakeDevice } from '../../../test-support/fake-device';
import { FakeServer } from '../../../test-support/fake-server';
import { restartApp, signInAs } from '../../../test-support/test-app';

export const FIRST_SLIDE = { id: 'slide-1', title: 'Page 1' };
export const SECOND_SLIDE = { id: 'slide-2', title: 'Page 2' };

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

export const advanceTime = vi.advanceTimersByTimeAsync;

/** Lets background work finish, in less time than any timeout or retry delay. */
export function runBackgroundWork() {
  return advanceTime(500);
}

/** Returns a server with one three-slide presentation assigned to a rep's team, and a phone. */
export function createScenario() {
  const server = new FakeServer();
  const team = addTeam(server);
  const manager = addUser(server, { role: 'manager' });
  const rep = addUser(server, { teamIds: [team.id] });
  const document = addDocument(server, manager);
  const content = createDraftContent([document]);

  function addAssignedPresentation(
    newContent = createDraftContent([addDocument(server, manager)]),
  ) {
    const { id } = publishPresentation(server, manager, newContent);
    return assignPresentation(server, id, { assignedTeamIds: [team.id] });
  }

  const presentation = addAssignedPresentation(content);
  const device = new FakeDevice(server);
  return {
    server,
    manager,
    rep,
    document,
    content,
    presentation,
    itemId: getPresentationItemId(presentation),
    device,
    faults: device.faults,
    addAssignedPresentation,
    /** Publishes a version that shares no file with version 1, unless `documents` is given. */
    publishNextVersion: (documents = [addDocument(server, manager)]) =>
      publishPresentation(server, manager, createDraftContent(documents), presentation.id),
    listVersionFiles: ({ manifest }: Presentation) =>
      [manifest, ...listManifestFiles(server.media.readManifest(manifest))].map(getFileName).sort(),
    listStoredFiles: (directory = 'media') =>
      [...device.files.keys()]
        .filter((path) => path.includes(`/${directory}/`))
        .map((path) => path.replace(/.*\//, ''))
        .sort(),
    async signIn(user = rep) {
      const app = await signInAs(device, user);
      await runBackgroundWork();
      return app;
    },
    async restart() {
      const app = await restartApp(device);
      await runBackgroundWork();
      return app;
    },
  };
}

export async function signInRep() {
  const scenario = createScenario();
  return { ...scenario, ...(await scenario.signIn()) };
}

export async function signInManager() {
  const scenario = createScenario();
  return { ...scenario, ...(await scenario.signIn(scenario.manager)) };
}

export function getPresentationItemId({ id }: Presentation) {
  return getItemId({ kind: 'presentation', id });
}

export async function runSyncPass(workspace: Workspace) {
  void workspace.scheduler.triggerSync();
  await runBackgroundWork();
}

export function startSession({ recorder, downloads }: Workspace) {
  recorder.start(downloads.installed.listValues()[0], [FIRST_SLIDE, SECOND_SLIDE], FIRST_SLIDE);
}

/** Resolves to the Session's id. */
export async function recordSession(workspace: Workspace) {
  startSession(workspace);
  const sessionId = await workspace.recorder.finish();
  await runBackgroundWork();
  return sessionId;
}

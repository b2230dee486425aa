import { AppError, EMPTY_WEB_STORAGE } from '@deckroam/domain';
import { afterEach, expect, test, vi } from 'vitest';

import { RESERVED_BYTES } from '@/lib/downloads/free-space';

import { assignPresentation, createDraftContent } from '../../../../test-support/builders';
import { addPackageDocument } from '../../../../test-support/fake-packages';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp, restartApp, signInAs, syncWorkspace } from '../../../../test-support/test-app';

const STATE = {
  slideId: 'slide-1',
  pagePath: 'index.html',
  slides: [],
  captures: [],
  storage: EMPTY_WEB_STORAGE,
  personalFields: [{ key: 'company', label: 'Company', value: 'Example Foods' }],
};

let device;
afterEach(() => killApp(device));

async function setUp() {
  const scenario = createRepScenario();
  const { server, manager, rep, publishToRep } = scenario;
  device = scenario.device;

  function publishScript(script, presentationId?) {
    const document = addPackageDocument(server, manager, { script });
    return publishToRep({ slides: createDraftContent([document]).slides }, presentationId);
  }

  const presentation = publishScript('first()');
  const app = await signInAs(device, rep);
  await syncWorkspace(app.workspace);
  const [installed] = app.workspace.downloads.installed.listValues();
  const [[id, htmlPackage]] = Object.entries(
    server.media.readManifest(installed.manifest).packages,
  );
  const openHostPage = () =>
    app.workspace.downloads.packages.openHostPage(
      { ...htmlPackage, id, source: installed.source },
      STATE,
    );
  return { ...app, server, presentation, installed, publishScript, openHostPage };
}

const listPaths = (suffix) => [...device.files.keys()].filter((path) => path.endsWith(suffix));
const readFiles = (suffix) => listPaths(suffix).map((path) => device.files.get(path).toString());
const hasPersonalValue = () => readFiles('').some((text) => text.includes('Example Foods'));

test('lays a package out by path when its version installs', async () => {
  await setUp();

  expect(readFiles('/package/js/app.js')).toEqual(['first()']);
});

test('puts the CSP ahead of a page’s markup', async () => {
  await setUp();

  expect(readFiles('/package/index.html')[0]).toMatch(/Content-Security-Policy[^]*<h1>Calculator/);
});

test('opens an installed slide offline without copying a file', async () => {
  const { services, openHostPage } = await setUp();
  device.setConnected(false);
  const copy = vi.spyOn(services.files, 'copy');

  const path = await openHostPage().written;

  expect(device.files.get(path).toString()).toContain('Example Foods');
  expect(copy).not.toHaveBeenCalled();
});

test('deletes a host page that is closed while it is being written', async () => {
  const { openHostPage } = await setUp();

  await openHostPage().close();

  expect(hasPersonalValue()).toBe(false);
});

test('deletes a killed app’s host page at launch', async () => {
  const { openHostPage } = await setUp();
  await openHostPage().written;

  await restartApp(device);

  expect(hasPersonalValue()).toBe(false);
});

test('deletes a package with its version', async () => {
  const { workspace, presentation, publishScript } = await setUp();

  publishScript('second()', presentation.id);
  await syncWorkspace(workspace);

  expect(readFiles('/app.js')).toEqual(['second()']);
});

test('keeps the package of a running Session', async () => {
  const { server, workspace, presentation, installed } = await setUp();
  const slide = { id: 'slide-1', title: 'Page 1' };
  workspace.recorder.start(installed, [slide], slide, null);

  assignPresentation(server, presentation.id, {});
  await syncWorkspace(workspace);

  expect(readFiles('/app.js')).toEqual(['first()']);
});

test('keeps a package that is playing after its download is removed', async () => {
  const { workspace, installed, openHostPage } = await setUp();
  await openHostPage().written;

  await workspace.downloads.remove(installed.itemId);

  expect(readFiles('/app.js')).toEqual(['first()']);
});

test('repairs a missing file offline', async () => {
  const { workspace } = await setUp();
  device.setConnected(false);
  device.files.delete(listPaths('/app.js')[0]);

  await workspace.downloads.repairMissingFiles();

  expect(readFiles('/app.js')).toEqual(['first()']);
});

test('replaces a corrupt file when downloads are verified', async () => {
  const { workspace } = await setUp();
  device.files.set(listPaths('/app.js')[0], Buffer.from('corrupt'));

  await workspace.downloads.verifyFiles();

  expect(readFiles('/app.js')).toEqual(['first()']);
});

test('keeps the previous version when the next package can’t be laid out', async () => {
  const { services, workspace, presentation, publishScript } = await setUp();
  vi.spyOn(services.files, 'copy').mockRejectedValue(new AppError('storage-full', 'disk is full'));

  publishScript('second()', presentation.id);
  await syncWorkspace(workspace);

  expect(workspace.downloads.installed.listValues()).toMatchObject([{ version: 1 }]);
  expect(workspace.downloads.activities.listFailures()).toMatchObject([
    { errorCode: 'storage-full' },
  ]);
});

test('fetches a package that is not downloaded', async () => {
  const { workspace, installed, openHostPage } = await setUp();
  await workspace.downloads.remove(installed.itemId);
  expect(readFiles('/app.js')).toEqual([]);

  await openHostPage().written;

  expect(readFiles('/app.js')).toEqual(['first()']);
});

test('refuses to fetch a package into the reserved space', async () => {
  const { workspace, installed, openHostPage } = await setUp();
  await workspace.downloads.remove(installed.itemId);
  device.freeBytes = RESERVED_BYTES;

  await expect(openHostPage().written).rejects.toMatchObject({ code: 'storage-full' });
});

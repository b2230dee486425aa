import { expect, onTestFinished, test } from 'vitest';

import { launchViewerBrowser } from '../../../../player/test-support/viewer-browser';
import { createShareScenario } from '../../../test-support/share-scenario';

test('the reload after an item is withdrawn counts no open, unlike the client’s next one', async () => {
  const { server, presentation, urls, getSend } = await createShareScenario();
  const browser = await launchViewerBrowser();
  onTestFinished(browser.close);
  const page = await browser.openPage(`${urls.viewer}#2.1`);
  await server.updateRecord('presentations', presentation.id, { status: 'archived' });

  await Promise.all([page.waitForEvent('load'), page.evaluate('location.hash = "#2"')]);
  expect((await getSend()).opens).toBe(1);

  await page.reload();
  expect((await getSend()).opens).toBe(2);
});

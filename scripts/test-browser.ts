// Usage: test-browser.ts PLAYWRIGHT_PROJECT [PLAYWRIGHT_ARGUMENT...]
import { getPorts } from '@deckroam/dev/ports';
import { runCommand } from '@deckroam/dev/process/command';
import { findFreeBasePort, isPortFree } from '@deckroam/dev/process/port-availability';
import { findChromium } from '@deckroam/dev/process/prerequisites';
import { readBasePort } from '@deckroam/dev/settings';

import { runPlaywright, startPreviewServer } from './playwright';
import { startTestBackend } from './test-backend';

runCommand(async () => {
  const [project = 'acceptance', ...args] = process.argv.slice(2);
  findChromium();
  const basePort = readBasePort() ?? (await findFreeBasePort());
  const ports = getPorts(basePort);

  async function prepareBackend(): Promise<void> {
    if (await isPortFree(ports.functions)) await startTestBackend(basePort);
    else console.log(`Using the running backend on base port ${basePort}`);
  }

  async function preparePreview(): Promise<void> {
    if (await isPortFree(ports.preview)) await startPreviewServer(ports.preview);
    else console.log(`Using the running preview on port ${ports.preview}`);
  }

  await Promise.all([prepareBackend(), preparePreview()]);
  await runPlaywright(project, basePort, args);
});

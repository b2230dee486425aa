import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getOrigin } from '@deckroam/dev/http-server';
import { HOST } from '@deckroam/dev/ports';
import {
  assertPortsFree,
  findFreeBasePort,
  waitUntilListening,
} from '@deckroam/dev/process/port-availability';
import { readBasePort } from '@deckroam/dev/settings';

import type { TestBrowser } from './browser';

/** Autoplay and popups are allowed, so that only the sandbox can stop them. */
const CAPABILITIES = {
  'webkitgtk:browserOptions': {
    args: [
      '--automation',
      '--autoplay-policy=allow',
      '--javascript-can-open-windows-automatically=true',
    ],
  },
};

/** Drives WebKitGTK's MiniBrowser over WebDriver. It needs a display. */
export async function launchWebKit(): Promise<TestBrowser> {
  const port = readBasePort() ?? (await findFreeBasePort());
  await assertPortsFree([port]);
  const driver = spawn('WebKitWebDriver', [`--host=${HOST}`, `--port=${port}`], {
    stdio: 'ignore',
  });
  await once(driver, 'spawn');
  await waitUntilListening(port, '/status');

  async function sendCommand(method: string, path: string, body?: object): Promise<unknown> {
    const response = await fetch(getOrigin(port) + path, { method, body: JSON.stringify(body) });
    const { value } = (await response.json()) as { value: unknown };
    if (!response.ok) throw new Error(`${method} ${path} failed: ${JSON.stringify(value)}`);
    return value;
  }

  const { sessionId } = (await sendCommand('POST', '/session', {
    capabilities: { alwaysMatch: CAPABILITIES },
  }).catch((error: unknown) => {
    driver.kill();
    throw error;
  })) as { sessionId: string };
  const sessionPath = `/session/${sessionId}`;

  return {
    open: async (url) => void (await sendCommand('POST', `${sessionPath}/url`, { url })),
    evaluate: (expression) =>
      sendCommand('POST', `${sessionPath}/execute/sync`, {
        script: `return ${expression}`,
        args: [],
      }),
    async typeText(position, text) {
      const click = [
        { type: 'pointerMove', ...position },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ];
      const keys = [...text].flatMap((value) => [
        { type: 'keyDown', value },
        { type: 'keyUp', value },
      ]);
      for (const [type, actions] of Object.entries({ pointer: click, key: keys })) {
        await sendCommand('POST', `${sessionPath}/actions`, {
          actions: [{ id: type, type, actions }],
        });
      }
    },
    async close() {
      await sendCommand('DELETE', sessionPath).finally(() => driver.kill());
    },
  };
}

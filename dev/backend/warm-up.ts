import { randomUUID } from 'node:crypto';

import type { CallableName } from '@deckroam/domain';

import { getOrigin } from '../http-server';
import { type Ports, PROJECT_ID } from '../ports';
import { CommandError } from '../process/command';

async function callFunction(ports: Ports, name: CallableName, input: object): Promise<void> {
  const url = `${getOrigin(ports.functions)}/${PROJECT_ID}/us-central1/deckroam-call`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { name, input } }),
  });
  if (response.status === 404 || response.status >= 500) {
    throw new CommandError(`The function ${name} answered ${response.status}.`);
  }
}

/**
 * The emulator starts one process for each function at its first call, which takes seconds.
 * This starts those that sign-in and the first sync use. A refused call starts its process too.
 */
export async function warmUpFunctions(ports: Ports): Promise<void> {
  await Promise.all([
    // An unknown address runs the sendSignInCode trigger without sending mail.
    callFunction(ports, 'requestSignInCode', { email: `${randomUUID()}@example.com` }),
    callFunction(ports, 'getMediaUrls', {}),
  ]);
}

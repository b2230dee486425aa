import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { getOrigin } from '../http-server';
import { getPorts, HOST } from '../ports';
import { waitUntil } from '../wait-until';
import { CommandError } from './command';

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

async function findBusyPort(ports: number[]): Promise<number | undefined> {
  const areFree = await Promise.all(ports.map(isPortFree));
  return ports.find((_, index) => !areFree[index]);
}

export async function assertPortsFree(ports: number[]): Promise<void> {
  const busyPort = await findBusyPort(ports);
  if (busyPort !== undefined) {
    throw new CommandError(
      `Port ${busyPort} is in use: stop the program that holds it, or set DECKROAM_BASE_PORT.`,
    );
  }
}

/** Selects among 11000 to 19980, below the ephemeral range that outgoing connections take. */
export function findFreeBasePort(): Promise<number> {
  return waitUntil('a base port is free', async () => {
    const basePort = 11_000 + 20 * randomInt(450);
    return (await findBusyPort(Object.values(getPorts(basePort)))) === undefined && basePort;
  });
}

export async function waitUntilListening(port: number, path: string): Promise<void> {
  const url = getOrigin(port) + path;
  await waitUntil(`${url} answers`, () => fetch(url, { method: 'HEAD' }).catch(() => false));
}

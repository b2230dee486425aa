import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HOST } from './ports';

export interface RunningServer {
  port: number;
  stop: () => Promise<void>;
}

export function getOrigin(port: number): string {
  return `http://${HOST}:${port}`;
}

/** Listens on loopback. Port 0 selects a free port. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

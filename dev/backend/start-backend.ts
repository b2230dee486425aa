import { join } from 'node:path';

import { sweepConversionJobs } from '@deckroam/functions/conversion/sweep-conversion-jobs';
import { maintainCrmConnections } from '@deckroam/functions/crm/connection/maintain-connections';
import { sweepCrmLogJobs } from '@deckroam/functions/crm/logging/sweep-log-jobs';
import { pollBounceMailbox } from '@deckroam/functions/email/bounces/poll-bounce-mailbox';
import { sweepEmailDeliveries } from '@deckroam/functions/email/delivery/sweep-email-deliveries';
import { collectMedia } from '@deckroam/functions/media/collection/collect-media';
import type { ServerContext } from '@deckroam/functions/server-context';

import { connectToBackend } from './connect-to-backend';
import { startEmulators } from './emulators';
import { startMailServer } from '../mail/mail-server';
import { startMediaServer } from '../media/media-server';
import { getPorts } from '../ports';
import { MEDIA_URL_SECRET } from './local-services';
import { runWithoutTriggers } from './triggers';
import { registerCleanup } from '../process/command';
import { assertPortsFree } from '../process/port-availability';
import { findPrerequisite } from '../process/prerequisites';
import { startSalesforceServer } from '../salesforce/salesforce-server';

/** The Functions emulator does not run scheduled functions, so a timer calls their handlers. */
const SCHEDULED_HANDLERS = [
  { handler: sweepConversionJobs, intervalMs: 60_000 },
  { handler: maintainCrmConnections, intervalMs: 60_000 },
  { handler: collectMedia, intervalMs: 60_000 },
  { handler: sweepEmailDeliveries, intervalMs: 15_000 },
  { handler: sweepCrmLogJobs, intervalMs: 15_000 },
  { handler: pollBounceMailbox, intervalMs: 3_000 },
];

interface BackendOptions {
  basePort: number;
  dataDirectory: string;
  /** An empty file for the emulators' output. */
  logPath: string;
}

export async function assertBackendCanStart(basePort: number): Promise<void> {
  findPrerequisite('firebase');
  findPrerequisite('java');
  const { preview, ...backendPorts } = getPorts(basePort);
  await assertPortsFree(Object.values(backendPorts));
}

function startScheduler(context: ServerContext): void {
  for (const { handler, intervalMs } of SCHEDULED_HANDLERS) {
    const timer = setInterval(() => handler(context).catch(console.error), intervalMs);
    registerCleanup(() => clearInterval(timer));
  }
}

/**
 * Starts the emulators, and the mail, media and Salesforce servers. Call it inside `runCommand`, after
 * `assertBackendCanStart`. They stop when the command ends.
 */
export async function startBackend({ basePort, dataDirectory, logPath }: BackendOptions) {
  const ports = getPorts(basePort);
  const directory = join(dataDirectory, 'media');

  const mailServer = await startMailServer(ports);
  registerCleanup(mailServer.stop);
  const mediaServer = await startMediaServer({
    directory,
    port: ports.media,
    secret: MEDIA_URL_SECRET,
  });
  registerCleanup(mediaServer.stop);
  const salesforceServer = await startSalesforceServer(ports.salesforce);
  registerCleanup(salesforceServer.stop);

  const emulators = await startEmulators({
    ports,
    exportDirectory: join(dataDirectory, 'emulators'),
    logPath,
    functionsEnv: { DECKROAM_BASE_PORT: String(basePort), DECKROAM_MEDIA_DIRECTORY: directory },
  });

  const context = await connectToBackend(ports);
  startScheduler(context);
  return {
    context,
    ...emulators,
    runWithoutTriggers: (operation: () => Promise<void>) => runWithoutTriggers(ports, operation),
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

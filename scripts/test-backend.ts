import {
  assertBackendCanStart,
  type Backend,
  startBackend,
} from '@deckroam/dev/backend/start-backend';
import { TEST_RESULTS_DIRECTORY } from '@deckroam/dev/paths';
import { createTemporaryDirectory } from '@deckroam/dev/process/command';
import { createLogFile } from '@deckroam/dev/process/log-file';
import { seedBackend } from '@deckroam/dev/seed/seed-backend';

/** Starts a backend with no records, whose data is deleted when the command ends. */
export async function startEmptyBackend(basePort: number): Promise<Backend> {
  await assertBackendCanStart(basePort);
  const logPath = await createLogFile(TEST_RESULTS_DIRECTORY, `backend-${basePort}`);
  console.log(`Starting a backend on base port ${basePort} (log: ${logPath})`);
  const dataDirectory = await createTemporaryDirectory();
  return startBackend({ basePort, dataDirectory, logPath });
}

/** Like `startEmptyBackend`, with the seed. */
export async function startTestBackend(basePort: number): Promise<void> {
  await seedBackend(await startEmptyBackend(basePort));
}

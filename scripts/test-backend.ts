import { assertBackendCanStart, startBackend } from '@deckroam/dev/backend/start-backend';
import { TEST_RESULTS_DIRECTORY } from '@deckroam/dev/paths';
import { createTemporaryDirectory } from '@deckroam/dev/process/command';
import { createLogFile } from '@deckroam/dev/process/log-file';
import { seedBackend } from '@deckroam/dev/seed/seed-backend';

/** Starts a seeded backend whose data is deleted when the command ends. */
export async function startTestBackend(basePort: number): Promise<void> {
  await assertBackendCanStart(basePort);
  const logPath = await createLogFile(TEST_RESULTS_DIRECTORY, `backend-${basePort}`);
  console.log(`Starting a backend on base port ${basePort} (log: ${logPath})`);
  const dataDirectory = await createTemporaryDirectory();
  await seedBackend(await startBackend({ basePort, dataDirectory, logPath }));
}

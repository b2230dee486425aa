// Usage: run.ts [CHECK_NAME]
import { CommandError, runCommand } from '@deckroam/dev/process/command';
import { findFreeBasePort } from '@deckroam/dev/process/port-availability';
import { readBasePort } from '@deckroam/dev/settings';

import { checkBackendRestart } from './backend-restart';
import { checkConcurrentUploads } from './concurrent-uploads';
import { runSuites } from '../scripts/run-suites';
import { startEmptyBackend } from '../scripts/test-backend';

const CHECKS = {
  'backend-restart': checkBackendRestart,
  'concurrent-uploads': checkConcurrentUploads,
};

runCommand(async () => {
  const [selectedName] = process.argv.slice(2);
  const checks = Object.entries(CHECKS).filter(([name]) => !selectedName || name === selectedName);
  if (checks.length === 0) {
    throw new CommandError(`CHECK_NAME must be one of ${Object.keys(CHECKS).join(', ')}.`);
  }

  const basePort = readBasePort() ?? (await findFreeBasePort());
  const backend = await startEmptyBackend(basePort);
  const failedNames = await runSuites(
    Object.fromEntries(checks.map(([name, runCheck]) => [name, () => runCheck(backend, basePort)])),
  );
  if (failedNames.length > 0) throw new CommandError(`Failed: ${failedNames.join(', ')}.`);
});

import { availableParallelism } from 'node:os';

import { getEmulatorEnv } from '@deckroam/dev/backend/connect-to-backend';
import { assertBackendCanStart } from '@deckroam/dev/backend/start-backend';
import { getPorts } from '@deckroam/dev/ports';
import { CommandError, runCommand } from '@deckroam/dev/process/command';
import { assertPortsFree, findFreeBasePort } from '@deckroam/dev/process/port-availability';
import { findChromium } from '@deckroam/dev/process/prerequisites';
import { runProgram } from '@deckroam/dev/process/subprocess';
import { readBasePort } from '@deckroam/dev/settings';

import { runPlaywright, startPreviewServer } from './playwright';
import { runSuites } from './run-suites';
import { startTestBackend } from './test-backend';

/** With a backend, the emulators need the other cores. */
function getWorkerOption(backendEnv?: Record<string, string>): string {
  return `--maxWorkers=${backendEnv ? 2 : Math.min(availableParallelism(), 4)}`;
}

function runVitest(project: string, env?: Record<string, string>): Promise<void> {
  const args = ['run', `--project=${project}`, getWorkerOption(env)];
  return runProgram({ name: 'Vitest', command: 'vitest', args, env });
}

function runJest(configName: string, env?: Record<string, string>): Promise<void> {
  const args = [`--config=mobile/${configName}`, getWorkerOption(env)];
  return runProgram({ name: 'Jest', command: 'jest', args, env });
}

runCommand(async () => {
  const basePort = readBasePort() ?? (await findFreeBasePort());
  const ports = getPorts(basePort);
  const backendEnv = { ...getEmulatorEnv(ports), DECKROAM_BASE_PORT: String(basePort) };
  findChromium();
  await assertPortsFree([ports.preview]);
  await assertBackendCanStart(basePort);

  let backendStart: Promise<void> | undefined;
  const ensureBackend = () => (backendStart ??= startTestBackend(basePort));

  const failedSuiteNames = await runSuites({
    'Unit tests': () => runVitest('unit'),
    'Phone presets': () => runJest('jest.config.js'),
    async 'Functions and rules'() {
      await ensureBackend();
      await runVitest('emulator', backendEnv);
    },
    async 'Phone presets with the backend'() {
      await ensureBackend();
      await runJest('jest.emulator.config.js', backendEnv);
    },
    async 'Acceptance checks'() {
      await ensureBackend();
      await startPreviewServer(ports.preview);
      await runPlaywright('acceptance', basePort, []);
    },
  });
  if (failedSuiteNames.length > 0)
    throw new CommandError(`Failed: ${failedSuiteNames.join(', ')}.`);
});

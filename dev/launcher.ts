import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { assertBackendCanStart, startBackend } from './backend/start-backend';
import { getOrigin } from './http-server';
import { DEFAULT_BASE_PORT, getPorts } from './ports';
import { CommandError, registerCleanup, runCommand } from './process/command';
import { createExpoProgram } from './process/expo';
import { createLogFile } from './process/log-file';
import { assertPortsFree, waitUntilListening } from './process/port-availability';
import { startProgram } from './process/subprocess';
import { DEMO_APP } from './salesforce/demo-app';
import { DEMO_ORGANISATION, EMPTY_ORGANISATION } from './seed/organisations';
import { seedBackend } from './seed/seed-backend';
import { readBasePort, readDataDirectory } from './settings';

function parseFlags() {
  try {
    const flag = { type: 'boolean', default: false } as const;
    return parseArgs({ options: { phone: flag, 'backend-only': flag, reset: flag } }).values;
  } catch (error) {
    throw new CommandError(`${(error as Error).message}: use --phone, --backend-only or --reset.`);
  }
}

/** Deletes only what the backend writes: the directory itself can be any of the developer's. */
async function deleteData(dataDirectory: string): Promise<void> {
  for (const name of ['emulators', 'media']) {
    await rm(join(dataDirectory, name), { recursive: true, force: true });
  }
}

async function startSeededBackend(basePort: number, dataDirectory: string): Promise<void> {
  const logPath = await createLogFile(dataDirectory, 'backend');
  const backend = await startBackend({ basePort, dataDirectory, logPath });
  if (!backend.hasImportedData) {
    console.log('Creating the sample data…');
    await seedBackend(backend);
    await backend.exportData();
  }
  // Registered only now, so that an interrupted start never saves partial data.
  registerCleanup(() => {
    console.log('\nSaving the data and stopping…');
    return backend.exportData();
  });
}

async function startExpo(isPhone: boolean, basePort: number, dataDirectory: string) {
  const { preview: port } = getPorts(basePort);
  const [projectPath, targetFlag] = isPhone
    ? (['dev/phone', '--dev-client'] as const)
    : (['dev/preview', '--web'] as const);
  startProgram({
    ...createExpoProgram(projectPath, ['start', targetFlag, '--localhost', `--port=${port}`], {
      EXPO_PUBLIC_BASE_PORT: String(basePort),
      // Makes Metro's `localhost` the IPv4 loopback address, as for the other servers.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    }),
    logPath: await createLogFile(dataDirectory, 'expo'),
  });
  await waitUntilListening(port, '/status');
}

function printSummary(rows: string[][]): void {
  const formatRow = ([label = '', value]: string[]) => `  ${label.padEnd(14)}${value}`;
  const loginRows = [DEMO_ORGANISATION, EMPTY_ORGANISATION].flatMap(({ name, admin, members }) =>
    [admin, ...members].map(({ email }, index) => [index === 0 ? name : '', email]),
  );
  console.log(`
Deckroam is ready. Ctrl-C stops it.

${rows.map(formatRow).join('\n')}

Test logins (the code arrives in the inbox):

${loginRows.map(formatRow).join('\n')}`);
}

runCommand(async () => {
  const flags = parseFlags();
  const basePort = readBasePort() ?? DEFAULT_BASE_PORT;
  const ports = getPorts(basePort);
  const dataDirectory = readDataDirectory();
  const hasApp = !flags['backend-only'];

  if (hasApp) await assertPortsFree([ports.preview]);
  await assertBackendCanStart(basePort);
  if (flags.reset) await deleteData(dataDirectory);

  console.log('Starting Deckroam…');
  await Promise.all([
    startSeededBackend(basePort, dataDirectory),
    hasApp && startExpo(flags.phone, basePort, dataDirectory),
  ]);

  printSummary([
    ...(hasApp ? [[flags.phone ? 'Metro' : 'Preview', getOrigin(ports.preview)]] : []),
    ['Inbox', getOrigin(ports.inbox)],
    [
      'Salesforce',
      `${getOrigin(ports.salesforce)} (key ${DEMO_APP.clientId}, secret ${DEMO_APP.clientSecret})`,
    ],
    ['Logs', join(dataDirectory, 'logs')],
  ]);
  // Runs until a signal, or the exit of a program, ends the command.
  await new Promise(() => {});
});

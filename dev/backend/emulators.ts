import { existsSync } from 'node:fs';
import { readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { bundleFunctions } from '@deckroam/functions/scripts/bundle-functions';

import { getRepositoryPath } from '../paths';
import { HOST, type Ports, PROJECT_ID } from '../ports';
import { CommandError, createTemporaryDirectory } from '../process/command';
import { type Program, runProgram, startProgram } from '../process/subprocess';
import { waitUntil } from '../wait-until';
import { warmUpFunctions } from './warm-up';

interface EmulatorOptions {
  ports: Ports;
  /** Where `exportData` saves Auth and Firestore. Its content is imported when it exists. */
  exportDirectory: string;
  logPath: string;
  /** Environment variables for the functions. */
  functionsEnv: Record<string, string>;
}

function createFirebaseConfig(ports: Ports) {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host: HOST, port: ports.auth },
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: HOST, port: ports.functions },
      hub: { host: HOST, port: ports.hub },
      logging: { host: HOST, port: ports.logging },
      eventarc: { host: HOST, port: ports.eventarc },
      tasks: { host: HOST, port: ports.tasks },
      ui: { enabled: false },
      // The rules tests use a second project id.
      singleProjectMode: false,
    },
  };
}

/** Each instance has its own Firebase project directory, so that several can run at once. */
async function createProjectDirectory(ports: Ports): Promise<string> {
  const directory = await createTemporaryDirectory();
  await writeFile(join(directory, 'firebase.json'), JSON.stringify(createFirebaseConfig(ports)));
  for (const name of ['firestore.rules', 'node_modules']) {
    await symlink(getRepositoryPath(name), join(directory, name));
  }
  await bundleFunctions({
    entryPoint: getRepositoryPath('dev/functions/index.ts'),
    outputDirectory: join(directory, 'functions'),
    nodeVersion: 20,
  });
  return directory;
}

/** Ignores the first `logOffset` characters, which an earlier start wrote. */
async function waitUntilEmulatorsReady(logPath: string, logOffset: number): Promise<void> {
  const log = await waitUntil(`the emulators are ready (see ${logPath})`, async () => {
    const text = (await readFile(logPath, 'utf8')).slice(logOffset);
    return text.includes('All emulators ready') && text;
  });
  if (log.includes('Failed to load function definition')) {
    throw new CommandError(`The functions did not load. See ${logPath}.`);
  }
}

/** Starts the Auth, Firestore and Functions emulators, and waits until they are ready. */
export async function startEmulators(options: EmulatorOptions) {
  const { ports, exportDirectory, logPath, functionsEnv } = options;
  const projectDirectory = await createProjectDirectory(ports);

  function createFirebaseProgram(args: string[]): Program {
    return {
      name: 'The Firebase CLI',
      command: 'firebase',
      args: [...args, '--project', PROJECT_ID, '--non-interactive'],
      cwd: projectDirectory,
      logPath,
      env: {
        ...functionsEnv,
        FORCE_COLOR: '0',
        // The CLI locates its hub through a file in TMPDIR that is named after the project id.
        TMPDIR: projectDirectory,
        // Discovers functions through a file instead of a random port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Skips the look-ups that stall without a network.
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
      },
    };
  }

  /** Returns the function that stops the emulators. */
  async function launchEmulators(): Promise<() => Promise<void>> {
    const logOffset = (await readFile(logPath, 'utf8')).length;
    const args = ['emulators:start', '--only', 'auth,firestore,functions'];
    if (existsSync(exportDirectory)) args.push('--import', exportDirectory);
    const stopProgram = startProgram(createFirebaseProgram(args));
    await waitUntilEmulatorsReady(logPath, logOffset);
    await warmUpFunctions(ports);
    return stopProgram;
  }

  const exportData = () =>
    runProgram(createFirebaseProgram(['emulators:export', exportDirectory, '--force']));
  const hasImportedData = existsSync(exportDirectory);
  let stopEmulators = await launchEmulators();

  return {
    hasImportedData,
    exportData,

    /** Keeps the data, except for writes that commit between the export and the stop. */
    async restartEmulators(onStopped: () => Promise<void>): Promise<void> {
      await exportData();
      await stopEmulators();
      await onStopped();
      stopEmulators = await launchEmulators();
    },
  };
}

import { mkdtemp, rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';

/** An expected failure, printed as one line without a stack trace. */
export class CommandError extends Error {}

const cleanups: (() => unknown)[] = [];
let isExiting = false;

/** Cleanups run when the command ends for any reason, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function printError(error: unknown): void {
  console.error(error instanceof CommandError ? error.message : error);
}

export function isCommandExiting(): boolean {
  return isExiting;
}

async function exitCommand(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  process.exitCode = exitCode;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      printError(error);
      process.exitCode = 1;
    }
  }
  process.exit();
}

export function failCommand(error: unknown): void {
  // Work that a shutdown interrupts fails as a consequence, and is not reported.
  if (!isExiting) printError(error);
  void exitCommand(1);
}

/** Runs a script's `main`, then its cleanups, also after an error or a termination signal. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitCommand(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failCommand);
  main().then(() => exitCommand(0), failCommand);
}

/** The directory is deleted when the command ends. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'deckroam-'));
  registerCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

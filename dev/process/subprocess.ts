import { execa, type Options } from 'execa';

import { ROOT_DIRECTORY } from '../paths';
import { CommandError, failCommand, registerCleanup } from './command';

const STOP_TIMEOUT_MS = 30_000;

export interface Program {
  /** The program's name in messages. */
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** The file that output is appended to. Without it, output goes to the terminal. */
  logPath?: string;
  /** Defaults to SIGINT. SIGKILL follows after `STOP_TIMEOUT_MS`. */
  stopSignal?: NodeJS.Signals;
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // Every process of the group has already exited.
  }
}

/**
 * Each program gets its own process group. Ctrl-C then reaches only this process, whose cleanups
 * stop the programs in order.
 */
function spawnProgram(program: Program) {
  const { command, args, cwd = ROOT_DIRECTORY, env, logPath, stopSignal = 'SIGINT' } = program;
  const output: Options['stdout'] = logPath ? { file: logPath, append: true } : 'inherit';
  const subprocess = execa(command, args, {
    cwd,
    env,
    stdio: ['ignore', output, output],
    preferLocal: true,
    detached: true,
    buffer: false,
    reject: false,
    killSignal: stopSignal,
    forceKillAfterDelay: STOP_TIMEOUT_MS,
  });
  const { pid } = subprocess;
  if (pid !== undefined) subprocess.on('exit', () => killProcessGroup(pid));
  registerCleanup(async () => {
    subprocess.kill();
    await subprocess;
  });
  return subprocess;
}

function createExitError({ name, logPath }: Program, exitCode: number | undefined): CommandError {
  const logHint = logPath ? ` See ${logPath}.` : '';
  return new CommandError(`${name} stopped with exit code ${exitCode ?? 'none'}.${logHint}`);
}

/** Runs a program to completion, and rejects unless its exit code is 0. */
export async function runProgram(program: Program): Promise<void> {
  const { exitCode } = await spawnProgram(program);
  if (exitCode !== 0) throw createExitError(program, exitCode);
}

/**
 * Starts a program that runs until the command ends or the returned function stops it. An earlier
 * exit fails the command.
 */
export function startProgram(program: Program): () => Promise<void> {
  const subprocess = spawnProgram(program);
  let isStopRequested = false;
  void subprocess.then(({ exitCode }) => {
    if (!isStopRequested) failCommand(createExitError(program, exitCode));
  });
  return async () => {
    isStopRequested = true;
    subprocess.kill();
    await subprocess;
  };
}

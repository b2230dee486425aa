import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { expect, test } from 'vitest';

function runScript(mainBody) {
  const script = `
    import { CommandError, registerCleanup, runCommand } from './command.ts';
    import { runProgram, startProgram } from './subprocess.ts';
    const createProgram = (code) => ({ name: 'Child', command: 'node', args: ['-e', code] });
    runCommand(async () => { ${mainBody} });`;
  return execa('node', ['--import=tsx', '--input-type=module', '-e', script], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    reject: false,
  });
}

test('prints a CommandError as one line and exits with code 1', async () => {
  const result = await runScript(`throw new CommandError('Port 1 is in use.');`);

  expect(result).toMatchObject({ exitCode: 1, stderr: 'Port 1 is in use.' });
});

test('runs cleanups in reverse order after a failure', async () => {
  const { stdout } = await runScript(`
    registerCleanup(() => console.log('first'));
    registerCleanup(() => console.log('second'));
    throw new Error();`);

  expect(stdout).toBe('second\nfirst');
});

test('fails when a program exits with an error', async () => {
  const result = await runScript(`await runProgram(createProgram('process.exit(3)'));`);

  expect(result).toMatchObject({ exitCode: 1, stderr: 'Child stopped with exit code 3.' });
});

test('fails when a long-running program exits early', async () => {
  const result = await runScript(`startProgram(createProgram('')); await new Promise(() => {});`);

  expect(result).toMatchObject({ exitCode: 1, stderr: 'Child stopped with exit code 0.' });
});

test.each(['SIGINT', 'SIGTERM', 'SIGHUP'])('stops its programs on %s', async (signal) => {
  const command = runScript(`
    startProgram(createProgram('process.stdout.write(String(process.pid)); setTimeout(() => {}, 120_000)'));
    await new Promise(() => {});`);
  const [output] = await once(command.stdout, 'data');

  command.kill(signal);
  await command;

  expect(() => process.kill(Number(output), 0)).toThrow('ESRCH');
});

import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { bundleFunctions } from '../bundle-functions';

const ENTRY_POINT = resolve(import.meta.dirname, '../../src/index.ts');
const runFile = promisify(execFile);

let directory;
beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'deckroam-install-'));
  await bundleFunctions({ entryPoint: ENTRY_POINT, outputDirectory: directory });
  await runFile('npm', ['install', '--omit=dev', '--no-audit', '--no-fund'], { cwd: directory });
});
afterAll(() => rm(directory, { recursive: true, force: true }));

/** Runs `script` beside the installed bundle, with no parameter or secret set. */
async function runScript(script) {
  const env = { GCLOUD_PROJECT: 'demo-deckroam', METADATA_SERVER_DETECTION: 'none' };
  const args = ['--input-type=module', '--eval', script];
  return (await runFile(process.execPath, args, { cwd: directory, env })).stdout.trim();
}

test('the installed bundle exports its functions', async () => {
  const output = await runScript(`
    import { deckroam } from './index.js';
    console.log(JSON.stringify(Object.keys(deckroam)));`);

  expect(JSON.parse(output)).toEqual(expect.arrayContaining(['call', 'web', 'runConversionJob']));
});

test('the native packages that a conversion imports are installed', async () => {
  const output = await runScript(`
    import { transform } from 'esbuild';
    import sharp from 'sharp';
    await sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } }).webp().toBuffer();
    console.log((await transform('1 + 1', { minify: true, footer: 'loaded' })).code);`);

  expect(output).toBe('loaded');
});

test('an invocation names the missing parameters and secrets', async () => {
  const invocation = runScript(`
    import { deckroam } from './index.js';
    await deckroam.call.run({ data: {} });`);

  await expect(invocation).rejects.toThrow(/MAIL_FROM is not set;.* SIGNING_SECRET is not set/);
});

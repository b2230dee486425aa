import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { expect, test } from 'vitest';

import { createTestDirectory } from '../../src/conversion/converter/test-support/conversion';
import {
  createEncryptedPdf,
  createTextPdf,
} from '../../src/conversion/converter/test-support/pdf-fixtures';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../..');

function runScript(callerDirectory, scriptName, ...scriptArguments) {
  const npmArguments = ['run', '--silent', '--prefix', ROOT_DIRECTORY, scriptName];
  return spawnSync('npm', [...npmArguments, '--', ...scriptArguments], {
    cwd: callerDirectory,
    encoding: 'utf8',
  });
}

async function runConvert(content) {
  const directory = await createTestDirectory();
  await writeFile(join(directory, 'deck.pdf'), content);
  const { status, stdout } = runScript(directory, 'convert', 'deck.pdf', 'output');
  return { directory, exitCode: status, result: JSON.parse(stdout) };
}

async function runSampleCheck(expected) {
  const directory = await createTestDirectory();
  await mkdir(join(directory, 'documents'));
  await writeFile(join(directory, 'documents/deck.pdf'), await createTextPdf('Pricing'));
  await writeFile(
    join(directory, 'documents/manifest.json'),
    JSON.stringify([{ file: 'deck.pdf', expected }]),
  );
  return runScript(directory, 'test:samples', '.');
}

const MATCHING_EXPECTATION = {
  outcome: 'ready',
  page_count: 1,
  page_sizes_pt: ['800 x 400'],
  text_probe: { page: 1, word: 'Pricing' },
};

test('convert writes its pages relative to the caller and prints them', async () => {
  const { directory, exitCode, result } = await runConvert(await createTextPdf('Pricing'));

  expect(exitCode).toBe(0);
  expect(result).toMatchObject({
    status: 'ready',
    error: null,
    pageCount: 1,
    pages: [{ text: 'Pricing', notes: '' }],
  });
  expect(existsSync(join(directory, 'output/page-001.webp'))).toBe(true);
});

test('convert names the cause of a failure and exits with 1', async () => {
  const { exitCode, result } = await runConvert(await createEncryptedPdf('secret'));

  expect(exitCode).toBe(1);
  expect(result).toMatchObject({
    status: 'failed',
    error: expect.stringMatching(/needs a password.*error code 4/),
  });
});

test('test:samples passes a sample that matches its manifest', async () => {
  expect(await runSampleCheck(MATCHING_EXPECTATION)).toMatchObject({
    status: 0,
    stdout: 'PASS documents/deck.pdf\n',
  });
});

test('test:samples names a mismatch and exits with 1', async () => {
  expect(await runSampleCheck({ ...MATCHING_EXPECTATION, rotations: [90] })).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('1920x960, expected 960x1920'),
  });
});

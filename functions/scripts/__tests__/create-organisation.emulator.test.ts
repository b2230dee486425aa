import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { PROJECT_ID } from '../../test-support/emulators';
import { createEmail } from '../../test-support/test-server';

const SCRIPT_PATH = fileURLToPath(new URL('../create-organisation.ts', import.meta.url));

function runScript(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH, ...args], {
    encoding: 'utf8',
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
  });
}

function runWithEmail(email) {
  const organisationArgs = ['--project', PROJECT_ID, '--name', 'Example'];
  return runScript(...organisationArgs, '--admin-email', email, '--admin-name', 'Demo Admin');
}

test('creates an organisation once for an address', () => {
  const email = createEmail();

  expect(runWithEmail(email)).toMatchObject({ status: 0, stdout: expect.stringContaining(email) });
  expect(runWithEmail(email)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already belongs to a user'),
  });
});

test('names the missing options', () => {
  expect(runScript('--project', PROJECT_ID, '--name', 'Example')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Missing --admin-email, --admin-name'),
  });
});

test('explains an invalid address', () => {
  expect(runWithEmail('admin')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Enter an email address'),
  });
});

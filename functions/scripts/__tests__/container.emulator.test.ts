import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, symlink } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join, resolve } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDirectory } from '../../src/conversion/converter/test-support/conversion';
import { assertEmulatorsConfigured } from '../../test-support/emulators';
import { bundleFunctions } from '../bundle-functions';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../..');
/** The Functions emulator watches another project, so it takes no job from here. */
const PROJECT_ID = 'demo-conversion-container';

assertEmulatorsConfigured();

async function startClosingServer() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { server, port: server.address().port };
}

/** Starts the production bundle with the Dockerfile's ENV and CMD, and returns its URL. */
async function startContainerCommand() {
  const directory = await createTestDirectory();
  const entryPoint = join(ROOT_DIRECTORY, 'functions/src/index.ts');
  await bundleFunctions({ entryPoint, outputDirectory: directory });
  await symlink(join(ROOT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  const dockerfile = await readFile(join(ROOT_DIRECTORY, 'functions/Dockerfile'), 'utf8');
  const [command, ...args] = JSON.parse(/^CMD (.*)$/m.exec(dockerfile)[1]);
  const variables = /^ENV (.*)$/m.exec(dockerfile)[1].split(' ');

  const { port: servicePort } = await startClosingServer();
  const { server, port } = await startClosingServer();
  server.close();
  const child = spawn(command, args, {
    cwd: directory,
    stdio: 'ignore',
    env: {
      ...process.env,
      ...Object.fromEntries(variables.map((variable) => variable.split('='))),
      PORT: String(port),
      GCLOUD_PROJECT: PROJECT_ID,
      MAIL_FROM: 'no-reply@example.com',
      PUBLIC_URL: 'https://share.example.com',
      SMTP_URL: `smtps://127.0.0.1:${servicePort}`,
      S3_ENDPOINT: `https://127.0.0.1:${servicePort}`,
      S3_REGION: 'us-east-1',
      S3_BUCKET: 'media',
      S3_ACCESS_KEY_ID: randomUUID(),
      S3_SECRET_ACCESS_KEY: randomUUID(),
      SIGNING_SECRET: randomUUID(),
      CRM_ENCRYPTION_SECRET: randomUUID(),
    },
  });
  onTestFinished(() => void child.kill());
  const url = `http://127.0.0.1:${port}`;
  await expect.poll(() => fetch(`${url}/robots.txt`), { timeout: 40_000 }).toBeDefined();
  return url;
}

/** Encodes a length-delimited protobuf field of fewer than 128 bytes. */
function encodeField(fieldNumber, content) {
  return Buffer.concat([Buffer.from([fieldNumber * 8 + 2, content.length]), content]);
}

/** Encodes a DocumentEventData whose document has a name, a createTime and an updateTime. */
function encodeEventData(documentName) {
  const timestamp = Buffer.from([0x08, 1]);
  const name = encodeField(1, Buffer.from(documentName));
  return encodeField(
    1,
    Buffer.concat([name, encodeField(3, timestamp), encodeField(4, timestamp)]),
  );
}

/** Sends the event as Eventarc does: a protobuf DocumentEventData in binary content mode. */
function sendCreatedEvent(url, documentPath) {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  return fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/protobuf',
      'ce-specversion': '1.0',
      'ce-id': randomUUID(),
      'ce-type': 'google.cloud.firestore.document.v1.created',
      'ce-source': `//firestore.googleapis.com/${database}`,
      'ce-subject': `documents/${documentPath}`,
      'ce-database': '(default)',
      'ce-namespace': '(default)',
      'ce-document': documentPath,
    },
    body: encodeEventData(`${database}/documents/${documentPath}`),
  });
}

test('the container command claims the job that a Firestore event names', async () => {
  const url = await startContainerCommand();
  const documentId = randomUUID();
  const job = getFirestore(initializeApp({ projectId: PROJECT_ID })).doc(
    `conversionJobs/${documentId}`,
  );
  await job.set({
    orgId: 'a',
    documentId,
    uploadId: 'b',
    sizeBytes: 1,
    leaseId: null,
    deadline: 1,
  });

  const response = await sendCreatedEvent(url, job.path);

  expect(response.status).toBe(204);
  expect((await job.get()).get('leaseId')).toEqual(expect.any(String));
});

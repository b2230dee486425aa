import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { getOrigin } from '@deckroam/dev/http-server';
import { TEST_RESULTS_DIRECTORY } from '@deckroam/dev/paths';
import { HOST } from '@deckroam/dev/ports';
import { createTemporaryDirectory, runCommand } from '@deckroam/dev/process/command';
import { createLogFile } from '@deckroam/dev/process/log-file';
import {
  assertPortsFree,
  findFreeBasePort,
  waitUntilListening,
} from '@deckroam/dev/process/port-availability';
import { findPrerequisite } from '@deckroam/dev/process/prerequisites';
import { runProgram, startProgram } from '@deckroam/dev/process/subprocess';
import { readBasePort } from '@deckroam/dev/settings';

const REGION = 'us-east-1';
const BUCKET = 'deckroam-test';
const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };

/** The S3 gateway is first, so it listens on the base port. */
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((server) => [
  `-${server}.port`,
  `-${server}.port.grpc`,
]);

async function startSeaweedFs(basePort: number): Promise<void> {
  const command = findPrerequisite('weed');
  await assertPortsFree(PORT_FLAGS.map((_, index) => basePort + index));
  const directory = await createTemporaryDirectory();
  const identity = {
    name: 'test',
    credentials: [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));
  startProgram({
    name: 'SeaweedFS',
    command,
    args: [
      'server',
      `-dir=${directory}`,
      `-ip=${HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${join(directory, 's3.sock')}`,
      `-filer.localSocket=${join(directory, 'filer.sock')}`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${basePort + index}`),
    ],
    cwd: directory,
    // A graceful stop takes over 30 s, and the data is discarded.
    stopSignal: 'SIGKILL',
    logPath: await createLogFile(TEST_RESULTS_DIRECTORY, `seaweedfs-${basePort}`),
  });
  await waitUntilListening(basePort, '/');
}

runCommand(async () => {
  const basePort = readBasePort() ?? (await findFreeBasePort());
  await startSeaweedFs(basePort);

  const server = { endpoint: getOrigin(basePort), region: REGION };
  const client = new S3Client({ ...server, credentials: CREDENTIALS, forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: BUCKET }));

  await runProgram({
    name: 'Vitest (s3)',
    command: 'vitest',
    args: ['run', '--project', 's3'],
    env: {
      DECKROAM_S3_TEST_SETTINGS: JSON.stringify({ ...server, ...CREDENTIALS, bucket: BUCKET }),
    },
  });
});

import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { bounceManifestSchema, checkBounceSample } from './bounce-samples';
import { resolveCallerPath } from './caller-path';
import { checkDocumentSample, sampleManifestSchema } from './document-samples';

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
  console.error('Usage: npm run test:samples -- DIRECTORY');
  process.exit(1);
}

const samplesDirectory = resolveCallerPath(directoryArgument);
const documentManifestPath = join(samplesDirectory, 'documents/manifest.json');
const bounceManifestPath = join(samplesDirectory, 'bounces/manifest.json');
const hasDocuments = existsSync(documentManifestPath);
const hasBounces = existsSync(bounceManifestPath);
if (!hasDocuments && !hasBounces) {
  console.error(`${samplesDirectory} has no documents/manifest.json or bounces/manifest.json`);
  process.exit(1);
}

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(path, 'utf8'));
}

function reportResult(path: string, mismatches: string[]): void {
  console.log(`${mismatches.length === 0 ? 'PASS' : 'FAIL'} ${path}`);
  for (const mismatch of mismatches) console.log(`  ${mismatch}`);
  if (mismatches.length > 0) process.exitCode = 1;
}

if (hasDocuments) {
  for (const { file, expected } of sampleManifestSchema.parse(
    await readJson(documentManifestPath),
  )) {
    const path = `documents/${file}`;
    reportResult(path, await checkDocumentSample(join(samplesDirectory, path), expected));
  }
}
if (hasBounces) {
  for (const { file, expected } of bounceManifestSchema.parse(await readJson(bounceManifestPath))) {
    const path = `bounces/${file}`;
    reportResult(path, await checkBounceSample(join(samplesDirectory, path), expected));
  }
}

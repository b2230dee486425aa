import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { resolveCallerPath } from './caller-path';
import { checkDocumentSample, sampleManifestSchema } from './document-samples';

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
  console.error('Usage: npm run test:samples -- DIRECTORY');
  process.exit(1);
}

const samplesDirectory = resolveCallerPath(directoryArgument);
const documentManifestPath = join(samplesDirectory, 'documents/manifest.json');
const hasDocuments = existsSync(documentManifestPath);
const hasBounces = existsSync(join(samplesDirectory, 'bounces/manifest.json'));
if (!hasDocuments && !hasBounces) {
  console.error(`${samplesDirectory} has no documents/manifest.json or bounces/manifest.json`);
  process.exit(1);
}

const samples = hasDocuments
  ? sampleManifestSchema.parse(JSON.parse(await readFile(documentManifestPath, 'utf8')))
  : [];
for (const { file, expected } of samples) {
  const mismatches = await checkDocumentSample(join(samplesDirectory, 'documents', file), expected);
  console.log(`${mismatches.length === 0 ? 'PASS' : 'FAIL'} documents/${file}`);
  for (const mismatch of mismatches) console.log(`  ${mismatch}`);
  if (mismatches.length > 0) process.exitCode = 1;
}
if (hasBounces) console.log('NOT COVERED bounces/');

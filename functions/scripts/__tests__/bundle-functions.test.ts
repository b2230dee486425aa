import { execFile } from 'node:child_process';
import { mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  countDarkPixels,
  createRequest,
  createTestDirectory,
} from '../../src/conversion/converter/test-support/conversion';
import {
  createPdf,
  drawUnembeddedText,
} from '../../src/conversion/converter/test-support/pdf-fixtures';
import { bundleFunctions } from '../bundle-functions';

const CONVERTER_PATH = resolve(
  import.meta.dirname,
  '../../src/conversion/converter/convert-document.ts',
);
const NODE_MODULES_DIRECTORY = resolve(import.meta.dirname, '../../../node_modules');

async function createBundle(options = {}) {
  const directory = await createTestDirectory();
  const entryPoint = join(directory, 'entry.ts');
  const outputDirectory = join(directory, 'bundle');
  await writeFile(entryPoint, `export { convertDocument } from ${JSON.stringify(CONVERTER_PATH)};`);
  const { inputPaths } = await bundleFunctions({ entryPoint, outputDirectory, ...options });
  const manifest = JSON.parse(await readFile(join(outputDirectory, 'package.json'), 'utf8'));
  return { outputDirectory, inputPaths, manifest };
}

/** Makes only the dependencies that package.json names resolvable, as a deployment does. */
async function linkDependencies({ outputDirectory, manifest }) {
  for (const packageName of Object.keys(manifest.dependencies)) {
    const linkPath = join(outputDirectory, 'node_modules', packageName);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(join(NODE_MODULES_DIRECTORY, packageName), linkPath);
  }
}

/** Runs `script` in plain Node, with the bundle's exports as `bundle`. */
async function runWithBundle({ outputDirectory }, script) {
  const scriptPath = join(outputDirectory, 'run.js');
  await writeFile(scriptPath, `import * as bundle from './index.js';\n${script}`);
  return (await promisify(execFile)(process.execPath, [scriptPath])).stdout.trim();
}

test('converts a PDF with a fallback font through the bundle', async () => {
  const bundle = await createBundle();
  await linkDependencies(bundle);
  const pdf = await createPdf((page) =>
    drawUnembeddedText(page, 'あいう', 'Japan1', 'UniJIS-UCS2-H'),
  );
  const request = await createRequest(pdf);

  const imagePath = await runWithBundle(
    bundle,
    `console.log((await bundle.convertDocument(${JSON.stringify(request)})).pages[0].imagePath);`,
  );

  expect(await countDarkPixels(imagePath)).toBeGreaterThan(5000);
});

test('loads without sharp, PDFium or the fonts until a conversion starts', async () => {
  const bundleWithoutDependencies = await createBundle();

  const output = await runWithBundle(
    bundleWithoutDependencies,
    'console.log(typeof bundle.convertDocument);',
  );

  expect(output).toBe('function');
});

test('pins each dependency to its installed version', async () => {
  const { manifest } = await createBundle();

  expect(manifest.dependencies.sharp).toBe(sharp.versions.sharp);
  for (const version of Object.values(manifest.dependencies))
    expect(version).toMatch(/^\d+\.\d+\.\d+$/);
});

test.each([
  [undefined, '24'],
  ['20', '20'],
])('writes nodeVersion %s as engines.node %s', async (nodeVersion, expected) => {
  expect((await createBundle({ nodeVersion })).manifest.engines.node).toBe(expected);
});

test('lists the source files of both the entry point and the worker', async () => {
  const { inputPaths } = await createBundle();

  expect(inputPaths).toContain(CONVERTER_PATH);
  expect(inputPaths).toContain(join(dirname(CONVERTER_PATH), 'pdf/worker/main.ts'));
});

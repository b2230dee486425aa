import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

interface BundleOptions {
  entryPoint: string;
  outputDirectory: string;
  /** The major version for `engines.node`, which selects the functions runtime. */
  nodeVersion?: string | number;
}

/** The Firebase SDKs, the container's server, and packages with native code, WebAssembly or font files. */
const EXTERNAL_PACKAGES = [
  '@embedpdf/fonts-jp',
  '@embedpdf/fonts-kr',
  '@embedpdf/fonts-sc',
  '@embedpdf/fonts-tc',
  '@embedpdf/pdfium',
  '@expo-google-fonts/inter',
  '@google-cloud/functions-framework',
  'esbuild',
  'firebase-admin',
  'firebase-functions',
  'sharp',
];

const RENDER_WORKER_ENTRY_POINT = fileURLToPath(
  new URL('../src/conversion/converter/pdf/worker/main.ts', import.meta.url),
);

/** Bundled CommonJS packages load Node's modules with `require`, which an ES module lacks. */
const REQUIRE_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/**
 * Writes index.js, render-worker.mjs and a deployable package.json to `outputDirectory`.
 * Returns the absolute paths of the bundled source files.
 */
export async function bundleFunctions({
  entryPoint,
  outputDirectory,
  nodeVersion = 24,
}: BundleOptions): Promise<{ inputPaths: string[] }> {
  const inputPaths = await Promise.all([
    bundleEntryPoint(entryPoint, join(outputDirectory, 'index.js')),
    bundleEntryPoint(RENDER_WORKER_ENTRY_POINT, join(outputDirectory, 'render-worker.mjs')),
  ]);

  const dependencies = await Promise.all(
    EXTERNAL_PACKAGES.map(async (name) => [name, await readInstalledVersion(name)] as const),
  );
  const manifest = {
    name: 'deckroam-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: String(nodeVersion) },
    dependencies: Object.fromEntries(dependencies),
  };
  await writeFile(join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);

  return { inputPaths: [...new Set(inputPaths.flat())] };
}

async function bundleEntryPoint(entryPoint: string, outputPath: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entryPoint],
    outfile: outputPath,
    absWorkingDir: process.cwd(),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_BANNER },
    metafile: true,
  });
  return Object.keys(metafile.inputs).map((inputPath) => resolve(inputPath));
}

/** Searches the module paths, because most of these packages do not export their package.json. */
async function readInstalledVersion(packageName: string): Promise<string> {
  const manifestPath = createRequire(import.meta.url)
    .resolve.paths(packageName)
    ?.map((directory) => join(directory, packageName, 'package.json'))
    .find(existsSync);
  if (!manifestPath) throw new Error(`packageName ${packageName} is not installed`);
  return (JSON.parse(await readFile(manifestPath, 'utf8')) as { version: string }).version;
}

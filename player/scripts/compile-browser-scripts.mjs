import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = new URL('../dist/', import.meta.url);

/** Returns a function body that defines `entry`, the exports of `browser/<name>.ts`. */
async function compileScript(name) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`../browser/${name}.ts`, import.meta.url))],
    bundle: true,
    format: 'iife',
    globalName: 'entry',
    target: ['safari16', 'chrome90'],
    minify: true,
    write: false,
  });
  return JSON.stringify(outputFiles[0].text);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('browser-scripts.ts', OUTPUT_DIRECTORY),
  `export const HOST_SCRIPT: string = ${await compileScript('host')};\n` +
    `export const SLIDE_SCRIPT: string = ${await compileScript('slide')};\n`,
);

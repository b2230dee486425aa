import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = new URL('../dist/', import.meta.url);

async function compileEntryPoint(path, options) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(`../browser/${path}`, import.meta.url))],
    bundle: true,
    format: 'iife',
    target: ['safari16', 'chrome90'],
    minify: true,
    write: false,
    ...options,
  });
  return outputFiles[0].text;
}

/** Returns a function body that defines `entry`, the exports of `browser/<name>.ts`. */
async function compileScript(name) {
  return JSON.stringify(await compileEntryPoint(`${name}.ts`, { globalName: 'entry' }));
}

/** Returns the text of an inline script or style sheet, and the CSP source that allows it. */
async function compileInlineAsset(path) {
  const text = await compileEntryPoint(path);
  const cspSource = `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
  return JSON.stringify({ text, cspSource });
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('browser-scripts.ts', OUTPUT_DIRECTORY),
  `export const HOST_SCRIPT: string = ${await compileScript('host')};\n` +
    `export const SLIDE_SCRIPT: string = ${await compileScript('slide')};\n`,
);
// A module of its own, because the phone's bundle includes all of browser-scripts.ts.
await writeFile(
  new URL('viewer-assets.ts', OUTPUT_DIRECTORY),
  `export const NOTICE_STYLE = ${await compileInlineAsset('viewer/styles/notice.css')};\n` +
    `export const VIEWER_STYLE = ${await compileInlineAsset('viewer/styles/viewer.css')};\n` +
    `export const VIEWER_SCRIPT = ${await compileInlineAsset('viewer/main.ts')};\n`,
);

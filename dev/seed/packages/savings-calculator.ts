import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import JSZip from 'jszip';

import { getRepositoryPath } from '../../paths';
import { FONT_FILES } from '../slides/canvas';

/** Returns the ZIP of the calculator's directory and its fonts. */
export async function createCalculatorArchive(): Promise<Buffer> {
  const directory = getRepositoryPath('dev/seed/packages/savings-calculator');
  const archive = new JSZip();
  for (const name of await readdir(directory)) {
    archive.file(name, await readFile(`${directory}/${name}`));
  }
  for (const [name, file] of Object.entries(FONT_FILES)) {
    archive.file(`fonts/${name}.ttf`, await readFile(createRequire(import.meta.url).resolve(file)));
  }
  return archive.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import CFB from 'cfb';
import JSZip from 'jszip';
import PptxGenJS from 'pptxgenjs';

import { createTestDirectory } from './conversion';

/** Builds a PPTX with one 10 x 5.625 inch slide for each callback. */
export async function createPptx(...drawSlides: ((slide: PptxGenJS.Slide) => unknown)[]) {
  const presentation = new PptxGenJS();
  for (const drawSlide of drawSlides) drawSlide(presentation.addSlide());
  return (await presentation.write({ outputType: 'nodebuffer' })) as Buffer;
}

export function createZip(contentsByName: Record<string, string | Buffer>): Promise<Buffer> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(contentsByName)) zip.file(name, content);
  return zip.generateAsync({ type: 'nodebuffer' });
}

/** Replaces or adds each named entry. */
export async function editZip(content: Buffer, edits: Record<string, (source: string) => string>) {
  const zip = await JSZip.loadAsync(content);
  for (const [name, edit] of Object.entries(edits)) {
    zip.file(name, edit((await zip.file(name)?.async('string')) ?? ''));
  }
  return zip.generateAsync({ type: 'nodebuffer' });
}

export function createOleContainer(streamName: string, content = Buffer.alloc(32)): Buffer {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, streamName, content);
  return CFB.write(container, { type: 'buffer' }) as Buffer;
}

/** Converts a file with LibreOffice's default settings, which load whatever it links to. */
export async function convertWithDefaultProfile(content: Buffer, extension: 'pdf' | 'ppt') {
  const directory = await createTestDirectory();
  await writeFile(join(directory, 'deck'), content);
  const profileOption = `-env:UserInstallation=${pathToFileURL(join(directory, 'profile')).href}`;
  await promisify(execFile)(
    process.env.SOFFICE_PATH || 'soffice',
    [profileOption, '--headless', '--convert-to', extension, 'deck'],
    { cwd: directory },
  );
  return readFile(join(directory, `deck.${extension}`));
}

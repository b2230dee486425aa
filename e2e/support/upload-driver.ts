import { createZip } from '@deckroam/functions/conversion/converter/test-support/powerpoint-fixtures';
import type { FileChooser, Page } from '@playwright/test';

import { getButton } from './app-driver';
import { ports } from './ports';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export const DAMAGED_FILE = {
  name: 'Board deck.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n1 0 obj\n<< /Type /Catalog'),
};

export const EMPTY_FILE = {
  name: 'Empty.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(0),
};

export async function createZipFile(name: string, entries: Record<string, string>) {
  return { name, mimeType: 'application/zip', buffer: await createZip(entries) };
}

export function isMediaStoreUrl(url: URL): boolean {
  return url.port === String(ports.media);
}

/** Presses the button that opens the picker, and answers the picker with `file`. */
export async function chooseFile(page: Page, file: ChosenFile, buttonName = 'Choose files') {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Uploads `file` with its default title, from a screen that offers "Upload a file". */
export async function uploadFile(page: Page, file: ChosenFile): Promise<void> {
  await getButton(page, 'Upload a file').click();
  await chooseFile(page, file);
  await getButton(page, 'Upload').click();
}

import type { DraftSlide, EmailItem, LibraryDocument } from '@deckroam/domain';

import { completeTestUpload, createPublishInput } from './content';
import { createSentEmail } from './shares';
import { createId, type TestServer } from './test-server';
import { convertDocument } from '../src/conversion/converter/convert-document';
import { createZip } from '../src/conversion/converter/test-support/powerpoint-fixtures';

/** Uploads a ZIP of `files` through the real converter. */
export async function uploadPackage(server: TestServer, files: Record<string, string | Buffer>) {
  server.context.convertDocument = convertDocument;
  const upload = await completeTestUpload(server, await createZip(files));
  await upload.convert();
  return (await upload.getDocument()) as LibraryDocument;
}

/** Publishes `slides` with the personal field "Client company", and sends the presentation. */
export async function shareSlides(
  server: TestServer,
  slides: DraftSlide[],
  item: Partial<EmailItem> = {},
) {
  const input = createPublishInput(createId(server.manager), slides);
  const personalFields = [{ key: 'company', label: 'Client company', required: false }];
  const { presentation } = await server.call(server.manager, 'publishPresentation', {
    ...input,
    content: { ...input.content, personalFields },
  });
  return { presentation, ...(await createSentEmail(server, [{ record: presentation, ...item }])) };
}

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createServerContext } from '@deckroam/functions/server-context';
import { runInTemporaryDirectory } from '@deckroam/functions/temporary-directory';
import { PDFDocument } from 'pdf-lib';
import { expect, test } from 'vitest';

import { createId, createTestServer } from '../../../functions/test-support/test-server';
import { importDocument } from '../import-document';

test('turns a PDF into a ready document with the real converter', async () => {
  const server = await createTestServer();
  server.context.convertDocument = createServerContext(server.context).convertDocument;
  const pdf = await PDFDocument.create();
  for (const text of ['First', 'Second', 'Third']) pdf.addPage().drawText(text);
  const id = createId(server.manager);

  await runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'deck.pdf');
    await writeFile(path, await pdf.save());
    await importDocument(server.context, server.manager, { id, title: 'Deck', folder: '', path });
  });

  expect(await server.getRecord('documents', id)).toMatchObject({
    status: 'ready',
    content: { pageIds: ['1-0', '1-1', '1-2'] },
  });
});

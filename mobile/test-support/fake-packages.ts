import { type DocumentManifest, type LibraryDocument, type User } from '@deckroam/domain';

import { addDocument } from './builders';
import { storeManifest } from './fake-content';
import { calculateSha256 } from './fake-media-store';
import type { FakeServer } from './fake-server';

/** Adds a converted package of `index.html` and `js/app.js`. Every page shows `index.html`. */
export function addPackageDocument(
  server: FakeServer,
  owner: User,
  { pageCount = 3, script = 'start()' } = {},
): LibraryDocument {
  const { id, content } = addDocument(server, owner, { pageCount });
  if (!content) throw new Error(`document ${id} has no content`);
  const manifest = server.media.readManifest(content.manifest) as DocumentManifest;
  const files = [
    { path: 'index.html', file: server.media.storeFile('<h1>Calculator</h1>', 'text/html') },
    { path: 'js/app.js', file: server.media.storeFile(script, 'text/javascript') },
  ];
  const packageId = calculateSha256(Buffer.from(JSON.stringify(files)));
  const summary = storeManifest(server, {
    ...manifest,
    pages: manifest.pages.map((page) => ({ ...page, html: { packageId, path: 'index.html' } })),
    packages: { [packageId]: { files, scriptPaths: ['js/app.js'] } },
  });
  return server.updateRecord('documents', id, { content: { ...content, ...summary } });
}

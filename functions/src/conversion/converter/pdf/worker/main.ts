import { parentPort, workerData } from 'node:worker_threads';

import type { WorkerData, WorkerRequest } from '../messages';
import { describeDocument, openDocument } from './document';
import { renderPage } from './render-page';

// PDFium has no state worth releasing: terminating the thread frees its memory and its file.
const documentPromise = openDocument(workerData as WorkerData);

parentPort?.on('message', async (request: WorkerRequest) => {
  const document = await documentPromise;
  if (request.type === 'open') {
    parentPort?.postMessage(describeDocument(document));
  } else {
    const page = renderPage(document, request.pageIndex);
    parentPort?.postMessage(page, page ? [page.bitmap.pixels.buffer] : []);
  }
});

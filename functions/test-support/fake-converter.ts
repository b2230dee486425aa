import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ServerContext } from '../src/server-context';

const PAGE_TITLES = ['Welcome', ''];

/** Produces two pages whose bytes depend on the input. Only the first has a title. */
export const convertFakeDocument: ServerContext['convertDocument'] = async (request) => {
  const inputStart = (await readFile(request.inputPath)).subarray(0, 64).toString('hex');
  const pages = await Promise.all(
    PAGE_TITLES.map(async (title, index) => {
      const imagePath = join(request.outputDirectory, `image-${index}`);
      const thumbnailPath = join(request.outputDirectory, `thumbnail-${index}`);
      await writeFile(imagePath, `image ${index} of ${inputStart}`);
      await writeFile(thumbnailPath, `thumbnail ${index} of ${inputStart}`);
      const notes = `Notes ${index}`;
      return { imagePath, thumbnailPath, width: 16, height: 9, title, text: '', notes, links: [] };
    }),
  );
  return { kind: 'pdf', contentType: 'application/pdf', warnings: [], pages };
};

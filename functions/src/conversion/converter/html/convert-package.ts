import { join, resolve } from 'node:path';

import { lookup } from 'mrmime';

import { writePageImages } from '../page-images';
import type { ConversionRequest, ConvertedContent } from '../types';
import { extractPackage } from './extract-package';

export async function convertPackage(request: ConversionRequest): Promise<ConvertedContent> {
  const directory = resolve(request.outputDirectory, 'package');
  const paths = await extractPackage(request.inputPath, directory, request.signal);
  const size = { width: 1920, height: 1080 };
  const pixels = new Uint8Array(size.width * size.height * 3).fill(40);
  const images = await writePageImages({ ...size, pixels }, request.outputDirectory, 0);
  return {
    warnings: [],
    pages: [
      { ...images, ...size, title: '', text: '', notes: '', links: [], htmlPath: 'index.html' },
    ],
    htmlPackage: {
      files: paths.map((path) => ({
        path,
        localPath: join(directory, path),
        contentType: lookup(path) || 'application/octet-stream',
      })),
      scriptPaths: paths.filter((path) => path.endsWith('.js')),
      report: { remoteUrls: [], missingFiles: [], scriptProblems: [], omittedCount: 0 },
    },
  };
}

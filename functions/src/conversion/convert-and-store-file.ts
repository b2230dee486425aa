import type { LibraryDocument, Page } from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

import { storeManifest } from '../media/manifests';
import {
  hashFile,
  type LocalFile,
  runInTemporaryDirectory,
  storeMediaFile,
} from '../media/media-files';
import type { ServerContext } from '../server-context';

const STORE_CONCURRENCY = 16;
const IMAGE_CONTENT_TYPE = 'image/webp';
const FIRST_CONTENT_VERSION = 1;

interface ConversionRequest {
  orgId: string;
  file: LocalFile;
  signal?: AbortSignal;
  onProgress?: (convertedPageCount: number, pageCount: number) => void;
}

type Conversion = Awaited<ReturnType<ServerContext['convertDocument']>>;

/** The fields that a successful conversion sets on its document. */
export type ConvertedFields = Pick<
  LibraryDocument,
  'status' | 'upload' | 'kind' | 'sourceUrl' | 'pageImageUrls' | 'sizeBytes' | 'content'
>;

async function storeFiles(
  { mediaStore }: ServerContext,
  { orgId, file, signal }: ConversionRequest,
  conversion: Conversion,
) {
  const limit = pLimit(STORE_CONCURRENCY);
  const storeImage = (path: string) =>
    limit(async () => {
      signal?.throwIfAborted();
      return storeMediaFile(mediaStore, orgId, await hashFile(path), IMAGE_CONTENT_TYPE);
    });

  async function storePage(page: Conversion['pages'][number], index: number): Promise<Page> {
    const { imagePath, thumbnailPath, ...fields } = page;
    const [image, thumbnail] = await Promise.all([
      storeImage(imagePath),
      storeImage(thumbnailPath),
    ]);
    return { id: `${FIRST_CONTENT_VERSION}-${index}`, image, thumbnail, ...fields };
  }

  try {
    return await Promise.all([
      storeMediaFile(mediaStore, orgId, file, conversion.contentType),
      Promise.all(conversion.pages.map(storePage)),
    ]);
  } finally {
    limit.clearQueue();
  }
}

/** Converts a file, then stores it with its page images and, last, the manifest that lists them. */
export function convertAndStoreFile(
  context: ServerContext,
  request: ConversionRequest,
): Promise<ConvertedFields> {
  const { orgId, file, signal, onProgress } = request;
  return runInTemporaryDirectory(async (outputDirectory) => {
    const conversion = await context.convertDocument({
      inputPath: file.path,
      outputDirectory,
      signal,
      onProgress,
    });
    for (const warning of conversion.warnings) logger.warn(`Source ${file.sha256}: ${warning}`);

    const [source, pages] = await storeFiles(context, request, conversion);
    const summary = await storeManifest(context, orgId, {
      schemaVersion: 1,
      kind: 'document',
      source,
      pages,
    });
    return {
      status: 'ready',
      upload: null,
      kind: conversion.kind,
      sourceUrl: source.sha256,
      pageImageUrls: pages.map((page) => page.image.sha256),
      sizeBytes: source.sizeBytes,
      content: { ...summary, version: FIRST_CONTENT_VERSION, pageIds: pages.map(({ id }) => id) },
    };
  });
}

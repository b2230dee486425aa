import { createHash } from 'node:crypto';

import {
  type DocumentContent,
  type LibraryDocument,
  listManifestPages,
  type MediaFile,
} from '@deckroam/domain';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

import { loadManifest, storeManifest } from '../media/manifests';
import { hashFile, type LocalFile, storeMediaFiles } from '../media/media-files';
import type { ServerContext } from '../server-context';
import { runInTemporaryDirectory } from '../temporary-directory';
import type { ConvertedDocument, ConvertedPackage } from './converter/types';
import { assignPageIds } from './page-matching/match-pages';

const HASH_CONCURRENCY = 16;
const IMAGE_CONTENT_TYPE = 'image/webp';

interface ConversionRequest {
  orgId: string;
  file: LocalFile;
  /** The content that `file` replaces, whose page ids carry over. */
  previousContent: DocumentContent | null;
  signal?: AbortSignal;
  onProgress?: (convertedPageCount: number, pageCount: number) => void;
}

/** The fields that a successful conversion sets on its document. */
export type ConvertedFields = Pick<
  LibraryDocument,
  'status' | 'upload' | 'kind' | 'sourceUrl' | 'pageImageUrls' | 'sizeBytes' | 'content'
>;

async function storeFiles(
  context: ServerContext,
  { orgId, file, signal }: ConversionRequest,
  conversion: ConvertedDocument,
) {
  const localFiles: (LocalFile & MediaFile)[] = [];
  function addFile({ path, ...identity }: LocalFile, contentType: string): MediaFile {
    localFiles.push({ path, ...identity, contentType });
    return { ...identity, contentType };
  }

  async function addPackage({ files: convertedFiles, scriptPaths }: ConvertedPackage) {
    const files = await pLimit(HASH_CONCURRENCY).map(
      convertedFiles,
      async ({ path, localPath, contentType }) => ({
        path,
        file: addFile(await hashFile(localPath), contentType),
      }),
    );
    const id = createHash('sha256').update(JSON.stringify(files)).digest('hex');
    return { id, content: { files, scriptPaths } };
  }

  const source = addFile(file, conversion.contentType);
  const htmlPackage = conversion.htmlPackage && (await addPackage(conversion.htmlPackage));
  const pages = await pLimit(HASH_CONCURRENCY).map(
    conversion.pages,
    async ({ imagePath, thumbnailPath, htmlPath, ...fields }) => ({
      image: addFile(await hashFile(imagePath), IMAGE_CONTENT_TYPE),
      thumbnail: addFile(await hashFile(thumbnailPath), IMAGE_CONTENT_TYPE),
      ...fields,
      ...(htmlPackage && htmlPath && { html: { packageId: htmlPackage.id, path: htmlPath } }),
    }),
  );
  await storeMediaFiles(context, orgId, localFiles, signal);
  return { source, pages, packages: htmlPackage && { [htmlPackage.id]: htmlPackage.content } };
}

/** Converts a file, then stores it with its page images and, last, the manifest that lists them. */
export function convertAndStoreFile(
  context: ServerContext,
  request: ConversionRequest,
): Promise<ConvertedFields> {
  const { orgId, file, previousContent, signal, onProgress } = request;
  return runInTemporaryDirectory(async (outputDirectory) => {
    const conversion = await context.convertDocument({
      inputPath: file.path,
      outputDirectory,
      signal,
      onProgress,
    });
    for (const warning of conversion.warnings) logger.warn(`Source ${file.sha256}: ${warning}`);

    const { source, pages: storedPages, packages } = await storeFiles(context, request, conversion);
    const previousPages = previousContent
      ? listManifestPages(await loadManifest(context, orgId, previousContent.manifest))
      : [];
    const version = (previousContent?.version ?? 0) + 1;
    const pages = assignPageIds(previousPages, storedPages, version);
    const summary = await storeManifest(context, orgId, {
      schemaVersion: 1,
      kind: 'document',
      source,
      pages,
      packages,
    });
    return {
      status: 'ready',
      upload: null,
      kind: conversion.kind,
      sourceUrl: source.sha256,
      pageImageUrls: pages.map((page) => page.image.sha256),
      sizeBytes: source.sizeBytes,
      content: {
        ...summary,
        version,
        pageIds: pages.map(({ id }) => id),
        ...(conversion.htmlPackage && { report: conversion.htmlPackage.report }),
      },
    };
  });
}

import { resolve } from 'node:path';

import { AppError, LIMITS, PACKAGE_INDEX_PATH, isPagePath } from '@deckroam/domain';

import { writePageImages } from '../page-images';
import type { ConversionRequest, ConvertedContent, ConvertedPage } from '../types';
import { getContentType } from './content-type';
import { COVER_SIZE } from './draw-cover';
import { convertEntryScripts } from './entry-scripts';
import { extractPackage } from './extract-package';
import { isScriptPath, isStylesheetPath, PackageDirectory } from './package-directory';
import { createReport, formatWarnings, listReachablePaths } from './package-report';
import { createPageCover } from './page-cover';
import { FileReferences } from './references';
import { rewriteCss } from './rewrite-css';
import { rewritePage, type RewrittenPage } from './rewrite-page';
import { writeRuntime } from './write-runtime';

const compareNames = new Intl.Collator('en', { numeric: true }).compare;

/** Rewrites every HTML and CSS file, because a script can load one that no markup names. */
async function rewriteFiles(
  directory: PackageDirectory,
  runtimePath: string,
  signal?: AbortSignal,
) {
  const htmlFiles = new Map<string, RewrittenPage>();
  const referencesByPath = new Map<string, FileReferences>();
  for (const path of directory.listPaths()) {
    signal?.throwIfAborted();
    if (isPagePath(path)) {
      const page = await rewritePage(directory, path, runtimePath);
      htmlFiles.set(path, page);
      referencesByPath.set(path, page.references);
    } else if (isStylesheetPath(path)) {
      const references = new FileReferences(directory, path);
      await directory.writeText(path, rewriteCss(await directory.readText(path), references));
      referencesByPath.set(path, references);
    }
  }
  return { htmlFiles, referencesByPath };
}

/** Returns index.html, then the other top-level and linked HTML files in natural order. */
function listPagePaths(paths: string[], referencesByPath: Map<string, FileReferences>): string[] {
  const topLevelPaths = paths.filter((path) => isPagePath(path) && !path.includes('/'));
  const otherPaths = [...listReachablePaths(topLevelPaths, referencesByPath, 'links')].filter(
    (path) => isPagePath(path) && path !== PACKAGE_INDEX_PATH,
  );
  if (otherPaths.length >= LIMITS.pageCount) {
    throw new AppError(
      'file-too-many-pages',
      `pageCount ${otherPaths.length + 1} exceeds the limit of ${LIMITS.pageCount}`,
    );
  }
  return [PACKAGE_INDEX_PATH, ...otherPaths.sort(compareNames)];
}

async function convertPages(
  directory: PackageDirectory,
  htmlPages: RewrittenPage[],
  { outputDirectory, signal, onProgress }: ConversionRequest,
): Promise<ConvertedPage[]> {
  const pages: ConvertedPage[] = [];
  onProgress?.(0, htmlPages.length);
  for (const page of htmlPages) {
    signal?.throwIfAborted();
    const cover = await createPageCover(directory, page, htmlPages[0]?.title ?? '');
    const images = await writePageImages(cover, outputDirectory, pages.length);
    const { title, text, path: htmlPath } = page;
    pages.push({ ...images, ...COVER_SIZE, title, text, notes: '', links: [], htmlPath });
    onProgress?.(pages.length, htmlPages.length);
  }
  return pages;
}

/** Extracts an HTML5 package to `outputDirectory`/package, and rewrites it to run from `file:`. */
export async function convertPackage(request: ConversionRequest): Promise<ConvertedContent> {
  const { inputPath, outputDirectory, signal } = request;
  const packageDirectory = resolve(outputDirectory, 'package');
  const paths = await extractPackage(inputPath, packageDirectory, signal);
  const directory = new PackageDirectory(packageDirectory, paths);

  const runtime = await writeRuntime(directory);
  const { htmlFiles, referencesByPath } = await rewriteFiles(directory, runtime.path, signal);
  const pagePaths = listPagePaths(paths, referencesByPath);
  const usedPaths = listReachablePaths(pagePaths, referencesByPath, 'resources');
  const classicPaths = await convertEntryScripts(directory, paths.filter(isScriptPath), usedPaths);
  // As an entry file, a script that the page loads itself would run twice.
  const pathsByPage = pagePaths.map((path) =>
    listReachablePaths([path], referencesByPath, 'resources'),
  );
  const scriptPaths = classicPaths.filter((path) =>
    pathsByPage.some((loadedPaths) => !loadedPaths.has(path)),
  );
  const usedFiles = [...usedPaths].flatMap((path) => referencesByPath.get(path) ?? []);
  const report = createReport(usedFiles, runtime.problems);

  const htmlPages = pagePaths.flatMap((path) => htmlFiles.get(path) ?? []);
  const files = directory.listPaths().map((path) => ({
    path,
    localPath: directory.getLocalPath(path),
    contentType: getContentType(path),
  }));
  return {
    pages: await convertPages(directory, htmlPages, request),
    warnings: formatWarnings(report),
    htmlPackage: { files, scriptPaths, report },
  };
}

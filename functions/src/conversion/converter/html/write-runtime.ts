import { isPagePath } from '@deckroam/domain';

import { getContentType } from './content-type';
import { isScriptPath, type PackageDirectory } from './package-directory';
import { renderRuntimeScript } from './runtime-script';

const RUNTIME_PATH = 'deckroam-runtime.js';
/** Every page parses the embedded files when it loads. */
const EMBEDDED_BUDGET_BYTES = 8 * 2 ** 20;
const REQUEST_PATTERN = /\bfetch\b|XMLHttpRequest/;
const DATA_TYPE_PATTERN = /json|csv|xml|markdown|text\/plain|wasm|^model\//;

/** Media, fonts, scripts and styles load through elements, and stay as files only. */
function isRequestable(path: string): boolean {
  const isElementType = /^(audio|video|font)\/|^image\/(?!svg)|\/(css|pdf)$/.test(
    getContentType(path),
  );
  return !isElementType && !isScriptPath(path) && !/\.(map|eot)$/i.test(path);
}

async function hasRequestingScript(directory: PackageDirectory): Promise<boolean> {
  for (const path of directory.listPaths()) {
    if (!isScriptPath(path) && !isPagePath(path)) continue;
    if (REQUEST_PATTERN.test(await directory.readText(path))) return true;
  }
  return false;
}

/** Returns the files that scripts can request: data first, and then the smallest first. */
async function listRequestableFiles(directory: PackageDirectory) {
  if (!(await hasRequestingScript(directory))) return [];
  const files = await Promise.all(
    directory
      .listPaths()
      .filter(isRequestable)
      .map(async (path) => {
        const contentType = getContentType(path);
        const isData = DATA_TYPE_PATTERN.test(contentType) && !contentType.startsWith('image/');
        return { path, contentType, isData, sizeBytes: await directory.getSizeBytes(path) };
      }),
  );
  return files.sort(
    (first, second) =>
      Number(second.isData) - Number(first.isData) || first.sizeBytes - second.sizeBytes,
  );
}

/** Adds the script that every page loads first. Call it before any file is rewritten. */
export async function writeRuntime(directory: PackageDirectory) {
  const dataUrlEntries: [string, string][] = [];
  const problems: string[] = [];
  let remainingBytes = EMBEDDED_BUDGET_BYTES;
  for (const { path, contentType, isData, sizeBytes } of await listRequestableFiles(directory)) {
    if (sizeBytes <= remainingBytes) {
      remainingBytes -= sizeBytes;
      const content = (await directory.readBytes(path)).toString('base64');
      dataUrlEntries.push([path, `data:${contentType};base64,${content}`]);
    } else if (isData) {
      problems.push(
        `Scripts can’t load ${path}: they can load ${EMBEDDED_BUDGET_BYTES / 2 ** 20} MB of data in all.`,
      );
    }
  }
  const source = renderRuntimeScript(directory.listPaths(), dataUrlEntries);
  return { path: await directory.writeText(RUNTIME_PATH, source), problems };
}

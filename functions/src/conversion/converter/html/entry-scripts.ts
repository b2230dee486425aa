import { Script } from 'node:vm';

import { bundleModules } from './bundle-modules';
import type { PackageDirectory } from './package-directory';
import { FileReferences } from './references';

/** Each bundle repeats its imports, so a package with a library's sources would multiply. */
const MAXIMUM_MODULE_ENTRY_COUNT = 20;

/** Compiles `source` without running it. */
function isClassicScript(source: string): boolean {
  try {
    new Script(source);
    return true;
  } catch {
    return false;
  }
}

const getDepth = (path: string) => path.split('/').length;

/**
 * Stores each script as UTF-8, and returns those that a slide can name as its entry file. A module
 * that is not in `usedPaths` is replaced with a classic bundle, unless bundling has a problem.
 */
export async function convertEntryScripts(
  directory: PackageDirectory,
  scriptPaths: string[],
  usedPaths: Set<string>,
): Promise<string[]> {
  const classicPaths: string[] = [];
  const modulePaths: string[] = [];
  for (const path of scriptPaths.toSorted((first, second) => getDepth(first) - getDepth(second))) {
    const source = await directory.readText(path);
    await directory.writeText(path, source);
    if (isClassicScript(source)) classicPaths.push(path);
    else if (!usedPaths.has(path)) modulePaths.push(path);
  }

  const bundles = new Map<string, string>();
  for (const path of modulePaths.slice(0, MAXIMUM_MODULE_ENTRY_COUNT)) {
    const references = new FileReferences(directory, path);
    const bundle = await bundleModules([{ path }], {}, references);
    if (references.problems.length === 0) bundles.set(path, `(${bundle})();\n`);
  }
  // Written last, because a module can import another that is also an entry.
  for (const [path, source] of bundles) await directory.writeText(path, source);
  return [...classicPaths, ...bundles.keys()];
}

import { init as lexerReady, parse as parseImports } from 'es-module-lexer';
import type { BuildFailure, OnLoadResult, OnResolveArgs, Plugin } from 'esbuild';

import { encodePath, isScriptPath, type UrlTarget } from './package-directory';
import type { FileReferences } from './references';
import { ROOT_URL_GLOBAL } from './runtime-script';

/** A `<script type="module">`: its `src`, or its inline source. */
export type ModuleEntry = { path: string } | { source: string };
export type ImportMap = Record<string, string>;

const ENTRY_SPECIFIER = /^deckroam-entry:(\d+)$/;
const STRING_LITERAL = /^(["'`])[^"'`$]*\1$/;
const IMPORT_META = '__deckroamImportMeta';
/** CommonJS names are ordinary globals in a browser, and esbuild must not act on them. */
const DEFINITIONS = {
  'import.meta': IMPORT_META,
  require: 'globalThis.require',
  module: 'globalThis.module',
  exports: 'globalThis.exports',
};
/** Frameworks recognise a lazily loaded module by this export. */
const ES_MODULE_EXPORT =
  'var __deckroamIsModule = true; export { __deckroamIsModule as __esModule };';

function describeFailure(error: unknown): string {
  const [message] = (error as Partial<BuildFailure>).errors ?? [];
  if (!message) throw error;
  return message.text;
}

/** CommonJS satisfies any named import, so only the modules that import this one fail. */
function createFailingModule(message: string): OnLoadResult {
  return { contents: `module.exports = {}; throw new Error(${JSON.stringify(message)});` };
}

/** Wraps each computed specifier in String(). esbuild would expand it as a glob on the disk. */
function wrapComputedImports(code: string): string {
  const [imports] = parseImports(code);
  const insertions = imports
    .filter(
      ({ d: dynamicOffset, s: start, e: end }) =>
        dynamicOffset >= 0 && !STRING_LITERAL.test(code.slice(start, end).trim()),
    )
    .flatMap(({ s: start, e: end }) => [[start, 'String('] as const, [end, ')'] as const]);
  return insertions
    .sort(([firstOffset], [secondOffset]) => secondOffset - firstOffset)
    .reduce(
      (result, [offset, text]) => result.slice(0, offset) + text + result.slice(offset),
      code,
    );
}

function applyImportMap(specifier: string, importMap: ImportMap): string | undefined {
  const [key] = Object.keys(importMap)
    .filter((key) => key === specifier || (key.endsWith('/') && specifier.startsWith(key)))
    .sort((first, second) => second.length - first.length);
  return key === undefined ? undefined : importMap[key] + specifier.slice(key.length);
}

/** Resolves and loads every import from the package, and refuses any other file. */
function createPackagePlugin(
  entries: ModuleEntry[],
  importMap: ImportMap,
  references: FileReferences,
): Plugin {
  const { directory } = references;

  function resolveSpecifier({ path: specifier, importer, namespace }: OnResolveArgs): UrlTarget {
    const mappedUrl = applyImportMap(specifier, importMap);
    if (mappedUrl !== undefined) return references.resolveUrl(mappedUrl);
    if (!/^(\.{0,2}\/|[a-z]+:)/i.test(specifier)) return { kind: 'missing', path: specifier };
    return namespace === 'inline'
      ? references.resolveUrl(specifier)
      : directory.resolveUrl(specifier, importer);
  }

  return {
    name: 'package',
    setup(build) {
      async function loadModule(source: string, path: string): Promise<OnLoadResult> {
        references.recordScriptUrls(source);
        try {
          // Minifying removes the comments within an import() too.
          const { code } = await build.esbuild.transform(source, {
            define: DEFINITIONS,
            minifyWhitespace: true,
          });
          const wrappedCode = wrapComputedImports(code);
          if (wrappedCode !== code)
            references.problems.push(
              `${path} imports a module by a computed name, which won’t load.`,
            );
          const url = `${ROOT_URL_GLOBAL} + ${JSON.stringify(encodePath(path))}`;
          const importMeta = `var ${IMPORT_META} = { url: ${url}, resolve: (specifier) => new URL(specifier, ${url}).href };`;
          const hasExport = /\bas __esModule\b|\bexport \w+ __esModule\b/.test(code);
          return {
            contents: [importMeta, wrappedCode, hasExport ? '' : ES_MODULE_EXPORT].join('\n'),
          };
        } catch (error) {
          const problem = `${path} has an error: ${describeFailure(error)}`;
          references.problems.push(problem);
          return createFailingModule(problem);
        }
      }

      build.onResolve({ filter: ENTRY_SPECIFIER }, ({ path }) => {
        const entry = entries[Number(ENTRY_SPECIFIER.exec(path)?.[1])];
        if (!entry) return { path, namespace: 'unavailable' };
        return 'path' in entry
          ? { path: entry.path, namespace: 'package' }
          : { path, namespace: 'inline', pluginData: entry.source };
      });
      build.onResolve({ filter: /^/ }, (args) => {
        const target = resolveSpecifier(args);
        references.resources.push(target);
        return target.kind === 'file'
          ? { path: target.path, namespace: 'package' }
          : { path: args.path, namespace: 'unavailable' };
      });
      // A glob import bypasses onResolve. None should remain, but one must never read the disk.
      build.onLoad({ filter: /^/, namespace: 'file' }, () => ({
        errors: [{ text: 'An import is outside the package' }],
      }));
      build.onLoad({ filter: /^/, namespace: 'unavailable' }, ({ path }) =>
        createFailingModule(`Module ${path} is not in the package`),
      );
      build.onLoad({ filter: /^/, namespace: 'inline' }, ({ pluginData }) =>
        loadModule(pluginData as string, references.path),
      );
      build.onLoad({ filter: /^/, namespace: 'package' }, async ({ path }) => {
        if (isScriptPath(path)) return loadModule(await directory.readText(path), path);
        if (/\.json$/i.test(path))
          return { contents: await directory.readText(path), loader: 'json' };
        references.problems.push(`${path} isn’t JavaScript. Build the project and zip its output.`);
        return createFailingModule(`Module ${path} is not JavaScript`);
      });
    },
  };
}

/**
 * Bundles modules, which cannot load from `file:`, into the source of one async function that runs
 * them in order. The function is what makes top-level await valid in a classic script.
 */
export async function bundleModules(
  entries: ModuleEntry[],
  importMap: ImportMap,
  references: FileReferences,
): Promise<string> {
  // Imported on use, so that functions that convert nothing do not load it at cold start.
  const { build } = await import('esbuild');
  await lexerReady;
  const contents = entries
    .map((_, index) => `await import('deckroam-entry:${index}').catch(reportError);`)
    .join('\n');
  try {
    const { outputFiles } = await build({
      stdin: { contents },
      bundle: true,
      write: false,
      format: 'esm',
      minifyWhitespace: true,
      legalComments: 'inline',
      logLevel: 'silent',
      plugins: [createPackagePlugin(entries, importMap, references)],
    });
    return `async function () { 'use strict';\n${outputFiles[0]?.text}}`;
  } catch (error) {
    const problem = `The modules of ${references.path} won’t run: ${describeFailure(error)}`;
    references.problems.push(problem);
    return `async function () { throw new Error(${JSON.stringify(problem)}); }`;
  }
}

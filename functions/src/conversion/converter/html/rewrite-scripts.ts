import { z } from 'zod';

import { bundleModules, type ImportMap, type ModuleEntry } from './bundle-modules';
import {
  createElement,
  type Element,
  getAttribute,
  getOwnText,
  removeAttributes,
  replaceElement,
  setOwnText,
} from './html-tree';
import { encodePath, getRelativeUrl } from './package-directory';
import type { FileReferences } from './references';

/** For each page. The phone holds a page in memory to prepend the bridge. */
const INLINE_BUDGET_LENGTH = 512 * 1024;
const RUN_MODULES_GLOBAL = '__deckroamRunModules';
/** A script that finds its own URL needs its `src`. */
const OWN_URL_PATTERN = /currentScript|(ByTagName|querySelector(All)?)\(\s*["'`]script|\.scripts\b/;
const DYNAMIC_IMPORT_PATTERN = /(?<![\w$.])import\(\s*["'`][./]/;
/** With any other attribute, such as `defer` or `onload`, an inline script behaves differently. */
const INLINE_ATTRIBUTES = new Set(['src', 'type', 'charset', 'id', 'language']);

const importMapSchema = z.object({ imports: z.record(z.string(), z.string()).default({}) });

function getScriptType(script: Element): string {
  const type = getAttribute(script, 'type')?.trim().toLowerCase() ?? '';
  return /^$|(java|ecma)script$/.test(type) ? 'classic' : type;
}

function parseImportMap(script: Element | undefined, references: FileReferences): ImportMap {
  try {
    return script ? importMapSchema.parse(JSON.parse(getOwnText(script))).imports : {};
  } catch {
    references.problems.push(`The import map in ${references.path} isn’t valid.`);
    return {};
  }
}

/** Whether an HTML parser reads `source` back unchanged from inside a script element. */
function canEmbed(source: string): boolean {
  return !/<\/script|\0/i.test(source) && !(source.includes('<!--') && /<script/i.test(source));
}

/**
 * Bundles a page's modules, and inlines its local scripts where that changes nothing else: an
 * error in a script that loaded from `file:` is reported only as "Script error.".
 */
export async function rewriteScripts(scripts: Element[], references: FileReferences) {
  const { directory, path: pagePath } = references;
  let remainingLength = INLINE_BUDGET_LENGTH;

  function inlineScript(script: Element, source: string, path: string): boolean {
    if (source.length > remainingLength || !canEmbed(source)) return false;
    remainingLength -= source.length;
    removeAttributes(script, 'src', 'charset');
    setOwnText(script, `${source}\n//# sourceURL=${encodePath(path)}`);
    return true;
  }

  /** Returns the package path of the script's `src`, and rewrites that attribute. */
  function resolveSource(script: Element): string | undefined {
    const attribute = script.attrs.find(({ name }) => name === 'src');
    if (!attribute) return undefined;
    const target = references.resolveUrl(attribute.value);
    attribute.value = references.rewriteUrl(attribute.value);
    return target.kind === 'file' ? target.path : undefined;
  }

  async function rewriteClassicScript(script: Element): Promise<void> {
    const path = resolveSource(script);
    const source = path ? await directory.readText(path) : getOwnText(script);
    references.recordScriptUrls(source);
    if (DYNAMIC_IMPORT_PATTERN.test(source)) {
      references.problems.push(`${path ?? pagePath} uses import(). Load it with type="module".`);
    }
    const hasInlineAttributes = script.attrs.every(({ name }) => INLINE_ATTRIBUTES.has(name));
    if (path && hasInlineAttributes && !OWN_URL_PATTERN.test(source))
      inlineScript(script, source, path);
  }

  function getModuleEntries(script: Element): ModuleEntry[] {
    if (getAttribute(script, 'src') === undefined) return [{ source: getOwnText(script) }];
    const path = resolveSource(script);
    return path ? [{ path }] : [];
  }

  /** One bundle for the page, so that its modules share their imports. */
  async function rewriteModules(modules: Element[]): Promise<void> {
    const lastModule = modules.at(-1);
    if (!lastModule) return;
    const importMapScript = scripts.find((script) => getScriptType(script) === 'importmap');
    const importMap = parseImportMap(importMapScript, references);
    const bundle = await bundleModules(modules.flatMap(getModuleEntries), importMap, references);
    const source = `var ${RUN_MODULES_GLOBAL} = ${bundle};`;
    const bundlePath = `${pagePath}.modules.js`;
    const definition = createElement('script');
    if (!inlineScript(definition, source, bundlePath)) {
      const value = getRelativeUrl(pagePath, await directory.writeText(bundlePath, source));
      definition.attrs.push({ name: 'src', value });
    }
    // Modules are deferred, and only a script with `src` can be.
    const call = createElement('script', {
      defer: '',
      src: `data:text/javascript,${RUN_MODULES_GLOBAL}()`,
    });
    replaceElement(lastModule, definition, call);
    for (const script of modules) replaceElement(script);
  }

  await rewriteModules(scripts.filter((script) => getScriptType(script) === 'module'));
  for (const script of scripts) {
    if (getScriptType(script) === 'classic') await rewriteClassicScript(script);
  }
}

import { LIMITS, truncateText } from '@deckroam/domain';
import sniffEncoding from 'html-encoding-sniffer';
import { parse, serialize } from 'parse5';
import { decode } from 'whatwg-encoding';

import {
  createElement,
  type Element,
  findElement,
  getAttribute,
  getOwnText,
  getRenderedText,
  listElements,
  prependElements,
  removeAttributes,
  replaceElement,
  setOwnText,
} from './html-tree';
import {
  getRelativeUrl,
  guessEncoding,
  type PackageDirectory,
  resolveBasePath,
} from './package-directory';
import { FileReferences } from './references';
import { rewriteCss } from './rewrite-css';
import { rewriteScripts } from './rewrite-scripts';

/** A deck can be one page, so the limit is that of many slides. */
const MAXIMUM_TEXT_LENGTH = 5 * LIMITS.textLength;
/** The `data-` attributes are those of lazy loaders and reveal.js. */
const RESOURCE_ATTRIBUTES = new Set([
  'src',
  'poster',
  'background',
  'data-src',
  'data-background-image',
  'data-markdown',
]);
const FRAME_TAGS = new Set(['iframe', 'frame', 'embed', 'object']);
const SRCSET_URL_PATTERN = /(^\s*|,\s*)([^\s,](?:\S*[^\s,])?)/g;
const REFRESH_URL_PATTERN = /(url\s*=\s*["']?)([^"']+)/i;

export interface RewrittenPage {
  path: string;
  title: string;
  text: string;
  /** The package file that `og:image` or `twitter:image` names. */
  previewPath?: string;
  references: FileReferences;
}

const getHttpEquiv = (element: Element) => getAttribute(element, 'http-equiv')?.toLowerCase();

function isDropped(element: Element): boolean {
  switch (element.tagName) {
    case 'base':
      return true;
    case 'link':
      // Hints can reach the network despite the CSP, and a slide uses no icon or manifest.
      return !/\bstylesheet\b/i.test(getAttribute(element, 'rel') ?? '');
    case 'meta':
      return (
        getAttribute(element, 'charset') !== undefined ||
        /^content-(type|security-policy)/.test(getHttpEquiv(element) ?? '')
      );
    default:
      return false;
  }
}

function rewriteAttribute(
  element: Element,
  name: string,
  value: string,
  references: FileReferences,
): string {
  const { tagName } = element;
  if (name === 'style') return rewriteCss(value, references);
  if (name === 'srcset') {
    return value.replace(
      SRCSET_URL_PATTERN,
      (_, separator: string, url: string) => separator + references.rewriteUrl(url),
    );
  }
  if (name === 'content' && getHttpEquiv(element) === 'refresh') {
    return value.replace(
      REFRESH_URL_PATTERN,
      (_, prefix: string, url: string) => prefix + references.rewriteUrl(url, 'links'),
    );
  }
  if (name === 'href')
    return references.rewriteUrl(value, ['a', 'area'].includes(tagName) ? 'links' : 'resources');
  return RESOURCE_ATTRIBUTES.has(name) ? references.rewriteUrl(value) : value;
}

function rewriteElement(element: Element, references: FileReferences): void {
  const { tagName } = element;
  if (isDropped(element)) return replaceElement(element);
  // A CORS request to `file:` fails, and rewriting changes a file's hash.
  removeAttributes(element, 'crossorigin', 'integrity');
  if (tagName === 'script') return;
  if (tagName === 'style') setOwnText(element, rewriteCss(getOwnText(element), references));
  if (FRAME_TAGS.has(tagName)) {
    references.problems.push(`${references.path} has an <${tagName}>, which will stay empty.`);
  }
  for (const attribute of element.attrs) {
    attribute.value = rewriteAttribute(element, attribute.name, attribute.value, references);
  }
}

function findPreviewPath(elements: Element[], references: FileReferences): string | undefined {
  const meta = elements.find((element) =>
    /^(og|twitter):image$/.test(
      getAttribute(element, 'property') ?? getAttribute(element, 'name') ?? '',
    ),
  );
  const target = references.resolveUrl((meta && getAttribute(meta, 'content')) ?? '');
  return target.kind === 'file' ? target.path : undefined;
}

function findTitle(elements: Element[]): string {
  const titles = ['title', 'h1'].map((tagName) => {
    const element = findElement(elements, tagName);
    return element && getRenderedText(element).replaceAll('\n', ' ');
  });
  return truncateText(titles.find(Boolean) ?? '', LIMITS.titleLength);
}

/** Replaces an HTML file with UTF-8 markup that works from `file:` and loads `runtimePath` first. */
export async function rewritePage(
  directory: PackageDirectory,
  path: string,
  runtimePath: string,
): Promise<RewrittenPage> {
  const bytes = await directory.readBytes(path);
  const document = parse(
    decode(bytes, sniffEncoding(bytes, { defaultEncoding: guessEncoding(bytes) })),
  );
  const elements = listElements(document);
  const base = findElement(elements, 'base');
  const basePath = resolveBasePath((base && getAttribute(base, 'href')) ?? '', path);
  const references = new FileReferences(directory, path, basePath);

  for (const element of elements) rewriteElement(element, references);
  await rewriteScripts(
    elements.filter(({ tagName }) => tagName === 'script'),
    references,
  );
  prependElements(
    // The parser always creates a head.
    findElement(elements, 'head') as Element,
    createElement('meta', { charset: 'utf-8' }),
    createElement('script', { src: getRelativeUrl(path, runtimePath) }),
  );
  await directory.writeText(path, serialize(document));

  return {
    path,
    title: findTitle(elements),
    text: truncateText(getRenderedText(document), MAXIMUM_TEXT_LENGTH),
    previewPath: findPreviewPath(elements, references),
    references,
  };
}

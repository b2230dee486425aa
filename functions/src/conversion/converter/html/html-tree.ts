import { defaultTreeAdapter, type DefaultTreeAdapterTypes, html } from 'parse5';

export type Element = DefaultTreeAdapterTypes.Element;
export type ParentNode = DefaultTreeAdapterTypes.ParentNode;

const UNRENDERED_TAGS = new Set(['head', 'script', 'style', 'template', 'noscript']);
const INLINE_TAGS = new Set('a abbr b code em i mark small span strong sub sup u'.split(' '));

/** Lists the descendants in document order, with the content of templates. */
export function listElements(parent: ParentNode): Element[] {
  const { childNodes } = 'content' in parent ? parent.content : parent;
  return childNodes
    .filter((node) => defaultTreeAdapter.isElementNode(node))
    .flatMap((element) => [element, ...listElements(element)]);
}

export function findElement(elements: Element[], tagName: string): Element | undefined {
  return elements.find(
    (element) => element.tagName === tagName && element.namespaceURI === html.NS.HTML,
  );
}

export function getAttribute(element: Element, name: string): string | undefined {
  return element.attrs.find((attribute) => attribute.name === name)?.value;
}

export function removeAttributes(element: Element, ...names: string[]): void {
  element.attrs = element.attrs.filter(({ name }) => !names.includes(name));
}

export function getOwnText({ childNodes }: Element): string {
  return childNodes.map((node) => (defaultTreeAdapter.isTextNode(node) ? node.value : '')).join('');
}

export function setOwnText(element: Element, text: string): void {
  element.childNodes = [];
  defaultTreeAdapter.insertText(element, text);
}

export function createElement(tagName: string, attributes: Record<string, string> = {}): Element {
  const attrs = Object.entries(attributes).map(([name, value]) => ({ name, value }));
  return defaultTreeAdapter.createElement(tagName, html.NS.HTML, attrs);
}

export function replaceElement(element: Element, ...replacements: Element[]): void {
  const { parentNode } = element;
  if (!parentNode) return;
  for (const replacement of replacements) {
    defaultTreeAdapter.insertBefore(parentNode, replacement, element);
  }
  defaultTreeAdapter.detachNode(element);
}

export function prependElements(parent: Element, ...elements: Element[]): void {
  for (const element of elements) element.parentNode = parent;
  parent.childNodes.unshift(...elements);
}

function collectText({ childNodes }: ParentNode): string {
  return childNodes
    .map((node) => {
      if (defaultTreeAdapter.isTextNode(node)) return node.value.replace(/\s+/g, ' ');
      if (!defaultTreeAdapter.isElementNode(node) || UNRENDERED_TAGS.has(node.tagName)) return '';
      return INLINE_TAGS.has(node.tagName) ? collectText(node) : `\n${collectText(node)}\n`;
    })
    .join('');
}

/** Returns the text that the markup shows, one block a line. */
export function getRenderedText(parent: ParentNode): string {
  return collectText(parent)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

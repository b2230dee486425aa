/** A string in `children` becomes a text node, so markup in it stays text. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

export function getElement<Element extends HTMLElement = HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`element #${id} does not exist`);
  return element as Element;
}

export function markCurrent(elements: Iterable<Element>, currentIndex: number): void {
  [...elements].forEach((element, index) => {
    element.setAttribute('aria-current', String(index === currentIndex));
  });
}

export function createFailure(message: string, retry: () => void): HTMLElement {
  const button = createElement('button', { class: 'button' }, 'Retry');
  button.addEventListener('click', retry);
  const text = createElement('p', { role: 'alert' }, message);
  return createElement('div', { class: 'failure' }, text, button);
}

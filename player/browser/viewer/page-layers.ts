import { createElement } from './dom';
import type { ItemSource } from './item-source';
import { formatHash } from './position';
import type { SlideSummary, ViewerLink, ViewerTextBox } from '../../src/viewer/protocol';

function setFrame(element: HTMLElement, { x, y, width, height }: Omit<ViewerLink, 'target'>): void {
  const [left, top, widthPercentage, heightPercentage] = [x, y, width, height].map(
    (fraction) => `${fraction * 100}%`,
  );
  Object.assign(element.style, { left, top, width: widthPercentage, height: heightPercentage });
}

export function setAspectRatio(page: HTMLElement, { size }: SlideSummary): void {
  if (size) page.style.setProperty('--aspect-ratio', String(size.width / size.height));
}

export function createTextBox(box: ViewerTextBox): HTMLElement {
  const text = createElement('span', {}, box.text);
  const element = createElement('span', { class: 'text-box' }, text);
  setFrame(element, box);
  Object.assign(element.style, {
    fontSize: `${box.fontSize * 100}cqw`,
    lineHeight: String(box.lineHeight),
    fontWeight: box.isBold ? '700' : '400',
    color: box.color,
    textAlign: box.alignment,
  });
  return element;
}

export function createLink(item: ItemSource, { target, ...frame }: ViewerLink): HTMLElement {
  const [href, label] =
    'url' in target
      ? [target.url, target.url]
      : [
          formatHash(item, target.slideIndex),
          `Go to ${item.noun.toLowerCase()} ${target.slideIndex + 1}`,
        ];
  const link = createElement('a', { class: 'page-link', href, title: label, 'aria-label': label });
  if (href.startsWith('http')) Object.assign(link, { target: '_blank', rel: 'noreferrer' });
  setFrame(link, frame);
  return link;
}

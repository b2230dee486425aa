/** Paths of Feather icons (MIT licence), the app's icon set, on a 24 by 24 grid. */
const ICON_PATHS = {
  choice: 'M8 6h13M8 12h13M8 18h13M3 6h.01M3 12h.01M3 18h.01',
  rating: 'M12 2l3.09 6.26L22 9.27l-5 4.87 1.18 6.88L12 17.77l-6.18 3.25L7 14.14 2 9.27l6.91-1.01z',
  number: 'M4 9h16M4 15h16M10 3L8 21M16 3l-2 18',
  text: 'M17 10H3M21 6H3M21 14H3M17 18H3',
  unchecked: 'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0',
  checked: 'M22 11.08V12a10 10 0 1 1-5.93-9.14M22 4L12 14.01l-3-3',
  next: 'M5 12h14M12 5l7 7-7 7',
};

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function createIcon(name: keyof typeof ICON_PATHS): SVGElement {
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', ICON_PATHS[name]);
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('class', `live-icon live-icon-${name}`);
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.append(path);
  return icon;
}

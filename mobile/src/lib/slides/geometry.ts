import type { Page, PageLink } from '@deckroam/domain';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the centre of the screen, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAXIMUM_SCALE = 4;

/** Returns the largest size with the shape of `content` that fits `frame`. */
export function fitSize(content: Size, frame: Size): Size {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Keeps the zoomed page from being moved off the screen. */
export function clampZoom({ scale, x, y }: Zoom, page: Size, screen: Size): Zoom {
  'worklet';
  const maximumX = Math.max(0, (page.width * scale - screen.width) / 2);
  const maximumY = Math.max(0, (page.height * scale - screen.height) / 2);
  return {
    scale,
    x: Math.min(Math.max(x, -maximumX), maximumX),
    y: Math.min(Math.max(y, -maximumY), maximumY),
  };
}

/** Multiplies the scale by `factor`, keeping the screen position `focus` still. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, screen: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAXIMUM_SCALE);
  const focusX = focus.x - screen.width / 2;
  const focusY = focus.y - screen.height / 2;
  const ratio = scale / zoom.scale;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}

/** Converts a screen position to fractions of the page, from its top left corner. */
export function getPagePosition(point: Point, zoom: Zoom, page: Size, screen: Size): Point {
  'worklet';
  return {
    x: (point.x - screen.width / 2 - zoom.x) / (page.width * zoom.scale) + 0.5,
    y: (point.y - screen.height / 2 - zoom.y) / (page.height * zoom.scale) + 0.5,
  };
}

export function findLink({ links }: Pick<Page, 'links'>, { x, y }: Point): PageLink | undefined {
  return links.findLast(
    (link) => x >= link.x && x <= link.x + link.width && y >= link.y && y <= link.y + link.height,
  );
}

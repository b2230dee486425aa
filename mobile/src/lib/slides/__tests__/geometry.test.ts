import { expect, test } from 'vitest';

import { clampZoom, findLink, fitSize, getPagePosition, NO_ZOOM, scaleZoom } from '../geometry';

const SCREEN = { width: 400, height: 800 };
const PAGE = { width: 400, height: 200 };

test('fits a wide page to the width of the screen', () => {
  expect(fitSize({ width: 2000, height: 1000 }, SCREEN)).toEqual(PAGE);
});

test('keeps the part of the page between the fingers still while zooming', () => {
  const focus = { x: 300, y: 450 };

  const zoom = scaleZoom(NO_ZOOM, 2, focus, SCREEN);

  expect(getPagePosition(focus, zoom, PAGE, SCREEN)).toEqual({ x: 0.75, y: 0.75 });
});

test('never shrinks the page below its fitted size', () => {
  expect(scaleZoom(NO_ZOOM, 0.5, { x: 0, y: 0 }, SCREEN).scale).toBe(1);
});

test('stops a zoomed page at the edge of the screen', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 900 }, PAGE, SCREEN)).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  [{ x: 0.15, y: 0.15 }, true],
  [{ x: 0.5, y: 0.15 }, false],
])('a link at %j is found: %s', (position, isFound) => {
  const link = { x: 0.1, y: 0.1, width: 0.2, height: 0.1, target: { pageIndex: 1 } };

  expect(findLink({ links: [link] }, position) === link).toBe(isFound);
});

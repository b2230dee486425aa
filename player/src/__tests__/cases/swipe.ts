import { expect, it } from 'vitest';

const PLAIN_PAGE = '<p id="target">Text</p>';

/** Desktop WebKit cannot construct a `TouchEvent`, so these are plain events with its fields. */
const createSwipeScript = (distanceX, distanceY) => `{
  const start = { clientX: 200, clientY: 100 };
  const end = { clientX: 200 + ${distanceX}, clientY: 100 + ${distanceY} };
  for (const [type, touch] of [['touchstart', start], ['touchmove', end], ['touchend', end]]) {
    const event = new Event(type, { bubbles: true, cancelable: true });
    target.dispatchEvent(Object.assign(event, { touches: [touch], changedTouches: [touch] }));
  }
  new Promise((resolve) => setTimeout(resolve));
}`;

export function defineSwipeCases(getSandbox) {
  async function listSwipes(html, distanceX, distanceY = 0) {
    const slide = await getSandbox().showSlide({ 'index.html': `<!doctype html>${html}` });
    await slide.evaluate(createSwipeScript(distanceX, distanceY));
    return (await slide.listMessages('swipe')).map(({ direction }) => direction);
  }

  it.each([
    [-120, 0, ['next']],
    [120, 10, ['previous']],
    [-20, 0, []],
    [-120, 100, []],
  ])('reports a drag of %i by %i as %j', async (distanceX, distanceY, expected) => {
    expect(await listSwipes(PLAIN_PAGE, distanceX, distanceY)).toEqual(expected);
  });

  it.each([
    ['a range slider', '<input id="target" type="range">'],
    ['a scroller', '<div style="overflow:auto"><p id="target" style="width:300vw">Text</p></div>'],
    ['a page wider than the screen', '<p id="target" style="width:300vw">Text</p>'],
    ['touch-action', `<div style="touch-action:pinch-zoom">${PLAIN_PAGE}</div>`],
    [
      'a handler that prevents the default',
      `${PLAIN_PAGE}<script>target.addEventListener('touchmove', (event) => event.preventDefault())</script>`,
    ],
    ['setSwipeEnabled(false)', `${PLAIN_PAGE}<script>setSwipeEnabled(false)</script>`],
  ])('reports no swipe with %s', async (_, html) => {
    expect(await listSwipes(html, -120)).toEqual([]);
  });
}

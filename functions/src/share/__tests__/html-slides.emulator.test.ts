import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { REQUESTS, startRecordingServer } from '../../../../player/test-support/network-requests';
import { POLL_OPTIONS } from '../../../../player/test-support/slide-driver';
import {
  launchViewerBrowser,
  waitForSlideFrame,
} from '../../../../player/test-support/viewer-browser';
import { createSlide } from '../../../test-support/content';
import { shareSlides, uploadPackage } from '../../../test-support/shared-packages';
import { createSentEmail, serveWebApp } from '../../../test-support/shares';
import { createTestServer } from '../../../test-support/test-server';

const FILES = {
  'index.html': `<body><input id="budget" value="100"><input id="years" value="10">
    <script>
      window.messages = [];
      addEventListener('message', ({ data }) => messages.push(data));
      const captureFields = () => [budget, years].forEach((field) => capture(field.id, field.value));
      addEventListener('deckroam:enter', () => { captureFields(); window.isEntered = true; });
      addEventListener('change', captureFields);
    </script>
    <script type="module" src="/js/main.js"></script>`,
  'js/main.js': `const { price } = await (await fetch(new URL('prices.json', import.meta.url))).json();
    window.result = [price, (await import('./lazy.js')).default];`,
  'js/prices.json': '{"price":"€5"}',
  'js/lazy.js': 'export default "lazy"',
  'entry.js': 'window.entryResult = personal("client COMPANY")',
  'script.svg':
    '<svg xmlns="http://www.w3.org/2000/svg"><script>window.result = origin</script></svg>',
};

const NAVIGATIONS = ['form', 'meta refresh', 'frame navigation', 'top navigation'];

let server, webApp, browser, document;
beforeAll(async () => {
  server = await createTestServer();
  webApp = await serveWebApp(server);
  browser = await launchViewerBrowser();
  document = await uploadPackage(server, FILES);
});
afterAll(async () => {
  await browser.close();
  webApp.close();
});

/** Opens the first of four slides of the package. The second is skipped. */
async function openSlide(pageOptions = {}) {
  const slides = ['first', 'skipped', 'second', 'third'].map((key) => ({
    ...createSlide(document.id, 0),
    key,
    entryFile: 'entry.js',
  }));
  const { send, urls } = await shareSlides(server, slides, {
    values: { company: '</script> & Co' },
    skippedSlideIds: [slides[1].id],
    captures: [{ key: 'budget', value: '5000', at: 1 }],
  });
  const page = await browser.openPage(urls.viewer, pageOptions);
  const getActivity = () => server.getRecord('emailActivities', send.id);
  return { send, urls, page, frame: await waitForEnter(page), getActivity };
}

async function waitForEnter(page) {
  const frame = await waitForSlideFrame(page);
  await frame.waitForFunction('window.isEntered');
  return frame;
}

const expectSlideNumber = (page, number) =>
  expect.poll(() => page.getByLabel('Slide number').inputValue(), POLL_OPTIONS).toBe(number);

/** Makes the viewer post its pending events, and returns the bodies. */
async function flushEvents(page) {
  return page.evaluate(`(() => {
    const bodies = [];
    window.fetch = async (url, { body }) => { bodies.push(body); return new Response(); };
    dispatchEvent(new Event('pagehide'));
    return bodies.flatMap((body) => JSON.parse(body)).flatMap(({ events }) => events);
  })()`);
}

describe('the bridge', () => {
  test('runs converted modules with a lazy import and a fetch of the package’s JSON', async () => {
    const { frame } = await openSlide();

    await expect.poll(() => frame.evaluate('window.result'), POLL_OPTIONS).toEqual(['€5', 'lazy']);
  });

  test('runs the entry file, which reads a personal value by its label', async () => {
    const { frame } = await openSlide();

    expect(await frame.evaluate('entryResult')).toBe('</script> & Co');
  });

  test('runs a page of a shared HTML5 document', async () => {
    const { urls } = await createSentEmail(server, [{ record: document }]);

    const frame = await waitForEnter(await browser.openPage(urls.viewer));

    expect(await frame.evaluate('getCapture("years")')).toBe('10');
  });

  test('gives the next slide the storage and the meeting’s answer, despite a default', async () => {
    const { page, frame } = await openSlide();

    await frame.evaluate(`localStorage.step = '2'; next()`);
    await expectSlideNumber(page, '2');

    const name = await (await (await waitForEnter(page)).frameElement()).getAttribute('name');
    expect(JSON.parse(name)).toMatchObject({
      captures: expect.arrayContaining([{ key: 'budget', value: '5000' }]),
      storage: { local: [['step', '2']] },
    });
  });

  test('neither lists a skipped slide nor goes to it', async () => {
    const { page, frame } = await openSlide();

    const keys = await frame.evaluate('getSlides().map(({ key }) => key)');
    await frame.evaluate(`goto('skipped'); goto('third')`);

    expect(keys).toEqual(['first', 'second', 'third']);
    await expectSlideNumber(page, '3');
  });

  test('offers Retry when a slide’s page does not load', async () => {
    const { page, frame } = await openSlide();
    await page.route('**/index.html', (route) => route.abort(), { times: 1 });

    await frame.evaluate('next()');
    await page.getByRole('button', { name: 'Retry' }).click();

    await waitForEnter(page);
    await expectSlideNumber(page, '2');
  });

  test('moves one slide for a swipe in the frame', async () => {
    const viewport = { width: 390, height: 844 };
    const { page } = await openSlide({ viewport, hasTouch: true, isMobile: true });
    const session = await page.context().newCDPSession(page);

    for (let step = 0; step <= 12; step++) {
      const touchPoints = [{ x: 360 - 25 * step, y: 400 }];
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expectSlideNumber(page, '2');
    await sleep(500);
    await expectSlideNumber(page, '2');
  });
});

describe('tracking', () => {
  test('reports nothing for a script’s defaults and synthetic events', async () => {
    const { page, frame } = await openSlide();

    await frame.evaluate(`document.body.insertAdjacentHTML('beforeend', '<input type="checkbox">');
      years.value = '11'; document.querySelector('[type=checkbox]').click()`);
    await sleep(200);

    expect(await flushEvents(page)).toEqual([]);
  });

  test('counts reading time after input in the frame', async () => {
    const { page, frame } = await openSlide();

    await frame.press('#years', 'Shift');
    await sleep(200);

    expect(await flushEvents(page)).toMatchObject([{ type: 'read' }]);
  });

  test('stores only the field that the client changed before leaving the slide', async () => {
    const { page, frame, getActivity } = await openSlide();

    await frame.press('#years', 'End');
    await page.keyboard.type('0');
    await page.getByRole('button', { name: 'Next' }).click();

    await expect
      .poll(async () => (await getActivity()).answers, POLL_OPTIONS)
      .toMatchObject([{ key: 'years', value: '100' }]);
  });
});

describe('isolation', () => {
  test('gives the slide no trace of the share token', async () => {
    const { send, page, frame } = await openSlide();

    const visibleText = await frame.evaluate(`JSON.stringify([location, document.referrer,
      document.baseURI, [...location.ancestorOrigins], messages, performance.getEntries(),
      document.documentElement.outerHTML])`);
    const name = await page.locator('iframe').getAttribute('name');

    expect(visibleText).toContain(send.id);
    expect(visibleText + name).not.toContain(send.trackingToken);
  });

  test.each(['parent.location.href', 'parent.document.body', 'parent.fetch'])(
    'denies the slide %s',
    async (expression) => {
      const { frame } = await openSlide();

      await expect(frame.evaluate(expression)).rejects.toThrow('SecurityError');
    },
  );

  test('keeps the slide’s frame from loading the viewer’s routes', async () => {
    const { urls, page, frame } = await openSlide();
    await page.evaluate(`addEventListener('securitypolicyviolation', (event) => {
      window.directive = event.effectiveDirective;
    })`);

    await frame.evaluate(`location.href = '${urls.pixel}'`);

    await expect.poll(() => page.evaluate('window.directive'), POLL_OPTIONS).toBe('frame-src');
  });

  test('gives an SVG that is opened directly an opaque origin', async () => {
    const { frame } = await openSlide();

    const page = await browser.openPage(new URL('script.svg', frame.url()).href);

    expect(await page.evaluate('window.result')).toBe('null');
  });

  test('ignores a bridge message from another window', async () => {
    const { page } = await openSlide();

    await page.evaluate(`postMessage(JSON.stringify({ type: 'next' }), '*')`);
    await sleep(200);

    await expectSlideNumber(page, '1');
  });

  // The player's tests show that an unprotected page sends each of these.
  test.each([
    ['requests and popups', Object.keys(REQUESTS).filter((name) => !NAVIGATIONS.includes(name))],
    ...NAVIGATIONS.map((name) => [name, [name]]),
  ])('blocks %s', async (_, names) => {
    const { origin, requestPaths } = await startRecordingServer();
    const { urls, page, frame } = await openSlide();

    for (const name of names) {
      const script = `const url = '${origin}/${name}'; ${REQUESTS[name]}`;
      await frame.evaluate(`setTimeout(() => { ${script} })`);
    }
    await sleep(500);

    expect(requestPaths).toEqual([]);
    expect(page.url()).toContain(urls.viewer);
  });
});

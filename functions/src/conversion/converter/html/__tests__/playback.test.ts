import { afterAll, beforeAll, expect, test } from 'vitest';

import { launchChromium } from '../../../../../../player/test-support/chromium';
import { Sandbox } from '../../../../../../player/test-support/sandbox';
import { POLL_OPTIONS } from '../../../../../../player/test-support/slide-driver';
import { convertFiles } from '../../test-support/package-fixtures';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="7" height="7"/>';

let sandbox;
beforeAll(async () => {
  sandbox = await Sandbox.create(await launchChromium());
}, 60_000);
afterAll(() => sandbox.close(), 60_000);

/** Converts `files`, and plays them from `file:` under the player's CSP. */
async function playFiles(files, state = {}) {
  return sandbox.showSlide((await convertFiles(files)).contents, state);
}

const playModule = (source, files = {}) =>
  playFiles({
    'index.html': '<script type="module" src="/js/main.js"></script>',
    'js/main.js': source,
    ...files,
  });

const expectResult = (slide, expected) =>
  expect.poll(() => slide.evaluate('window.result'), POLL_OPTIONS).toEqual(expected);

test('runs modules in order with shared imports, after deferred scripts and the markup', async () => {
  const slide = await playFiles({
    'index.html': `<script type="importmap">{"imports":{"list":"./list.js"}}</script>
      <script defer src="deferred.js"></script>
      <script type="module">import { list } from 'list'; list.push(window.deferred);</script>
      <script type="module">import { list } from './List.js'; window.result = [...list, text.id];</script>
      <p id="text">`,
    'deferred.js': 'window.deferred = "deferred"',
    'list.js': 'export const list = [];',
  });

  await expectResult(slide, ['deferred', 'text']);
});

test('supports top-level await, import.meta.url and fetch of the package’s JSON', async () => {
  const slide = await playModule(
    `window.result = await (await fetch(new URL('prices.json', import.meta.url))).json();`,
    { 'js/prices.json': '{"price":"€5"}' },
  );

  await expectResult(slide, { price: '€5' });
});

test('answers XMLHttpRequest', async () => {
  const slide = await playModule(
    `const request = new XMLHttpRequest(); request.open('GET', '/Notes.txt');
    request.onload = () => { window.result = [request.status, request.responseText]; }; request.send();`,
    { 'notes.txt': 'Café' },
  );

  await expectResult(slide, [200, 'Café']);
});

test('answers fetch of a missing file with 404', async () => {
  await expectResult(await playModule(`window.result = (await fetch('a.json')).status`), 404);
});

test('loads a lazy module, marked as one, and its root-absolute stylesheet', async () => {
  const slide = await playModule(
    `const link = Object.assign(document.createElement('link'), { rel: 'stylesheet', crossOrigin: '', href: '/css/lazy.css' });
    await new Promise((resolve) => { link.onload = resolve; document.head.append(link); });
    const lazy = await import(\`./lazy.js\`);
    window.result = [lazy.default, lazy.__esModule, getComputedStyle(document.body).width];`,
    { 'js/lazy.js': 'export default "lazy"', 'css/lazy.css': 'body{width:7px}' },
  );

  await expectResult(slide, ['lazy', true, '7px']);
});

test('loads a root-absolute image that a script writes as markup', async () => {
  const slide = await playModule(
    `document.body.innerHTML = '<img src="/Logo.svg" onload="window.result = this.width">';`,
    { 'logo.svg': SVG },
  );

  await expectResult(slide, 7);
});

test('runs the other modules when one imports a missing file or a computed name', async () => {
  const slide = await playFiles({
    'index.html': `<script type="module">import { a } from './missing.js'; a();</script>
      <script type="module">window.result = true; import(\`./\${name}.js\`, {});</script>`,
  });

  await expectResult(slide, true);
});

test('runs a module whose source cannot be inlined', async () => {
  await expectResult(await playModule(`window.result = '<!--<script>'`), '<!--<script>');
});

test.each(['module', 'text/javascript'])(
  'reports the details of an error in a %s file',
  async (type) => {
    const slide = await playFiles({
      'index.html': `<script type="${type}" src="a.js"></script>`,
      'a.js': 'throw new Error("price is NaN")',
    });

    await expect
      .poll(() => slide.listMessages('error'), POLL_OPTIONS)
      .toMatchObject([{ message: expect.stringContaining('price is NaN') }]);
  },
);

test('runs a module as the entry file', async () => {
  const slide = await playFiles(
    {
      'index.html': '',
      'entry.js': 'import value from "./value.js"; window.result = value;',
      'value.js': 'export default 5',
    },
    { entryFile: 'entry.js' },
  );

  await expectResult(slide, 5);
});

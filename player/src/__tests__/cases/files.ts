import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import { getOrigin, startHttpServer } from '@deckroam/dev/http-server';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { createHttpPolicy } from '../..';
import { createWavFile, SVG_IMAGE } from '../../../test-support/assets';
import { renderFiles, SlideDriver, writeFiles } from '../../../test-support/slide-driver';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);

const loadElement = (tag, url) => `new Promise((resolve) => {
  const element = document.createElement('${tag}');
  element.onload = element.onloadedmetadata = () => resolve('loaded');
  element.onerror = () => resolve('blocked');
  Object.assign(element, { rel: 'stylesheet', preload: 'auto', href: '${url}', src: '${url}' });
  document.head.append(element);
})`;

const ASSETS = [
  ['script', 'script.js', 'window.hasRun = true'],
  ['link', 'style.css', 'body { color: red }'],
  ['img', 'image.svg', SVG_IMAGE],
  ['audio', 'sound.wav', createWavFile()],
];

/** Relative to a package's root. */
const OUTSIDE_DIRECTORIES = ['../../other/package/', '..%2f..%2fother/package/', '../../'];

export function defineFileCases(getSandbox) {
  const showBlankSlide = () => getSandbox().showSlide({ 'index.html': '<!doctype html>' });

  beforeAll(async () => {
    const files = Object.fromEntries(ASSETS.map(([, name, content]) => [name, content]));
    files['page.html'] = `<script>parent.postMessage('{"type":"escaped"}', '*')</script>`;
    await writeFiles(getSandbox().directory, files);
    await writeFiles(`${getSandbox().directory}/other/package`, files);
  });

  it.each(ASSETS)("loads the package's own %s", async (tag, name, content) => {
    const slide = await getSandbox().showSlide(
      { 'pages/index.html': '<!doctype html>', [`my café (1);/${name}`]: content },
      { pagePath: 'pages/index.html' },
    );
    expect(await slide.evaluate(loadElement(tag, `../my café (1)%3B/${name}?v=2`))).toBe('loaded');
  });

  it("loads the package's own font", async () => {
    const font = await readFile(FONT_PATH);
    const slide = await getSandbox().showSlide({ 'index.html': '', 'font.ttf': font });
    const code = `new FontFace('Own', 'url(font.ttf)').load().then((face) => face.status)`;
    expect(await slide.evaluate(code)).toBe('loaded');
  });

  it.each(ASSETS)('blocks a %s of another package or the app', async (tag, name) => {
    const slide = await showBlankSlide();
    for (const directory of OUTSIDE_DIRECTORIES) {
      expect(await slide.evaluate(loadElement(tag, directory + name)), directory).toBe('blocked');
    }
  });

  it('lets a control page load those files', async () => {
    await getSandbox().openFile({ 'package/index.html': '<body>' }, 'package/index.html');
    for (const directory of ['../../other/package/', '../../']) {
      const code = loadElement('script', `${directory}script.js`);
      expect(await getSandbox().browser.evaluate(code)).toBe('loaded');
    }
  });

  it.each(['../host.html', '../../script.js'])('cannot fetch %s', async (url) => {
    const slide = await showBlankSlide();
    const code = `fetch('${url}').then(() => 'loaded', () => 'blocked')`;
    expect(await slide.evaluate(code)).toBe('blocked');
  });

  it.each([...OUTSIDE_DIRECTORIES.map((directory) => `${directory}page.html`), 'own.svg'])(
    'cannot navigate to %s, which has no CSP',
    async (url) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg">
        <script>parent.postMessage('{"type":"escaped"}', '*')</script></svg>`;
      const slide = await getSandbox().showSlide({ 'index.html': '', 'own.svg': svg });
      await slide.evaluate(`setTimeout(() => (location.href = '${url}'))`);
      await sleep(400);
      expect(await slide.listMessages('escaped')).toEqual([]);
    },
  );

  it('cannot script the host page', async () => {
    const slide = await showBlankSlide();
    await expect(slide.evaluate('parent.document.title')).rejects.toThrow('SecurityError');
  });

  it('isolates a slide that is served over HTTP', async () => {
    const server = await startHttpServer((request, response) => {
      response.setHeader(
        'Content-Type',
        request.url.endsWith('.js') ? 'text/javascript' : 'text/html',
      );
      response.end(files[request.url.slice(1)] ?? '');
    }, 0);
    onTestFinished(server.stop);
    const origin = getOrigin(server.port);
    const files = renderFiles({ 'index.html': '', 'own.js': '' }, {}, createHttpPolicy(origin));
    await getSandbox().browser.open(`${origin}/host.html`);
    const slide = new SlideDriver(getSandbox().browser);
    await slide.waitUntilReady();

    expect(await slide.evaluate(loadElement('script', 'own.js'))).toBe('loaded');
    expect(await slide.evaluate(loadElement('script', '/other.js'))).toBe('blocked');
    await expect(slide.evaluate('parent.document.title')).rejects.toThrow('SecurityError');
  });
}

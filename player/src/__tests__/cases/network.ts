import { setTimeout as sleep } from 'node:timers/promises';

import { getOrigin, startHttpServer } from '@deckroam/dev/http-server';
import { expect, it, onTestFinished } from 'vitest';

import { POLL_OPTIONS } from '../../../test-support/slide-driver';

const MINIMUM_WAIT_MS = 200;

const insertHtml = (html) => `document.body.insertAdjacentHTML('beforeend', \`${html}\`)`;
const appendElement = (tag, properties) =>
  `document.head.append(Object.assign(document.createElement('${tag}'), ${properties}))`;

/** Code that requests `url`. */
const REQUESTS = {
  fetch: 'fetch(url)',
  XMLHttpRequest: `const request = new XMLHttpRequest(); request.open('GET', url); request.send()`,
  beacon: `navigator.sendBeacon(url, 'data')`,
  WebSocket: `new WebSocket(url.replace('http', 'ws'))`,
  worker: `new Worker(URL.createObjectURL(new Blob(['fetch("' + url + '")'])))`,
  image: 'new Image().src = url',
  script: appendElement('script', '{ src: url }'),
  stylesheet: appendElement('link', `{ rel: 'stylesheet', href: url }`),
  font: `new FontFace('Remote', 'url(' + url + ')').load()`,
  media: 'new Audio(url).load()',
  'nested frame': insertHtml('<iframe src="${url}"></iframe>'),
  form: `${insertHtml('<form method="post" action="${url}"></form>')}; document.forms[0].submit()`,
  link: `${insertHtml('<a href="${url}"></a>')}; document.links[0].click()`,
  'meta refresh': appendElement('meta', `{ httpEquiv: 'refresh', content: '0;url=' + url }`),
  'frame navigation': 'location.href = url',
  'top navigation': 'top.location.href = url',
  popup: 'window.open(url)',
};

/** The response has no content, so a navigation leaves the page in place. */
async function startRecordingServer() {
  const requestPaths = [];
  const server = await startHttpServer((request, response) => {
    requestPaths.push(request.url);
    response.writeHead(204).end();
  }, 0);
  onTestFinished(server.stop);
  return { origin: getOrigin(server.port), requestPaths };
}

export function defineNetworkCases(getSandbox) {
  it.each(Object.entries(REQUESTS))('blocks %s, which a control page sends', async (_, code) => {
    const { origin, requestPaths } = await startRecordingServer();
    const createScript = (path) => `{ const url = '${origin}${path}'; ${code} }`;

    const startTime = performance.now();
    const controlPage = `<body><script>onload = () => ${createScript('/control')}</script>`;
    await getSandbox().openFile({ 'control.html': controlPage }, 'control.html');
    await expect.poll(() => requestPaths, POLL_OPTIONS).toContain('/control');
    const controlDurationMs = performance.now() - startTime;

    const slide = await getSandbox().showSlide({ 'index.html': '<body>' });
    await slide.evaluate(`setTimeout(() => { capture('sent', true); ${createScript('/slide')} })`);
    await expect.poll(() => slide.listMessages('capture'), POLL_OPTIONS).toHaveLength(1);
    await sleep(Math.max(MINIMUM_WAIT_MS, controlDurationMs));

    expect(requestPaths).not.toContain('/slide');
  });

  it('blocks markup ahead of the doctype, even when the page has a permissive CSP', async () => {
    const { origin, requestPaths } = await startRecordingServer();
    await getSandbox().showSlide({
      'index.html': `<!--><img src="${origin}/image">--><!doctype html>
        <meta http-equiv="Content-Security-Policy" content="img-src *">
        <script src="${origin}/script"></script><img src="${origin}/second-image">`,
    });
    expect(requestPaths).toEqual([]);
  });

  it('stays on the slide when a link leads outside the package', async () => {
    const { origin } = await startRecordingServer();
    const slide = await getSandbox().showSlide({ 'index.html': `<a href="${origin}">Site</a>` });
    await slide.evaluate('document.links[0].click()');
    await sleep(MINIMUM_WAIT_MS);
    expect(await slide.evaluate('document.links[0].text')).toBe('Site');
  });

  it('removes WebRTC', async () => {
    const slide = await getSandbox().showSlide({ 'index.html': '' });
    expect(await slide.evaluate('typeof RTCPeerConnection')).toBe('undefined');
  });
}

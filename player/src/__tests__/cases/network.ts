import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { REQUESTS, startRecordingServer } from '../../../test-support/network-requests';
import { POLL_OPTIONS } from '../../../test-support/slide-driver';

const MINIMUM_WAIT_MS = 200;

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

  it('stays on the slide when a script navigates outside the package', async () => {
    const { origin } = await startRecordingServer();
    const slide = await getSandbox().showSlide({ 'index.html': '<title>Prices</title>' });
    await slide.evaluate(`setTimeout(() => (location.href = '${origin}'))`);
    await sleep(MINIMUM_WAIT_MS);
    expect(await slide.evaluate('document.title')).toBe('Prices');
  });

  it('removes WebRTC', async () => {
    const slide = await getSandbox().showSlide({ 'index.html': '' });
    expect(await slide.evaluate('typeof RTCPeerConnection')).toBe('undefined');
  });
}

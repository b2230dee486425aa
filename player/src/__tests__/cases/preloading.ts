import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { createWavFile } from '../../../test-support/assets';
import { POLL_OPTIONS } from '../../../test-support/slide-driver';

const AUTOPLAY_WAIT_MS = 300;

/** Markup that starts playback at load, and an expression for whether it is playing. */
const PLAYERS = [
  ['autoplay', '<audio id="player" autoplay loop src="sound.wav"></audio>', '!player.paused'],
  [
    'play()',
    `<script>var player = new Audio('sound.wav'); player.loop = true; player.play()</script>`,
    '!player.paused',
  ],
  [
    'Web Audio',
    '<script>var player = new AudioContext(); player.resume()</script>',
    `player.state === 'running'`,
  ],
];

export function definePreloadingCases(getSandbox) {
  const preloadScript = (code) =>
    getSandbox().preloadSlide({ 'index.html': `<script>${code}</script>` });

  it('sends no capture, navigation or storage before enter', async () => {
    const slide = await preloadScript(`capture('a', 1); next(); goto('x'); localStorage.a = 1`);
    await slide.evaluate('true');
    expect(await slide.listMessages()).toEqual([{ type: 'ready' }]);
  });

  it('sends the last value of a capture made at load on enter, and no navigation', async () => {
    const slide = await preloadScript(`capture('a', 1); capture('a', 2); next()`);
    await slide.enter();
    expect(await slide.listMessages()).toEqual([
      { type: 'ready' },
      { type: 'capture', key: 'a', value: '2' },
    ]);
  });

  it('does not overwrite an answer given since the page read it', async () => {
    const slide = await preloadScript(`capture('budget', getCapture('budget') ?? 100)`);
    await slide.enter({ captures: [{ key: 'budget', value: '5000' }] });
    expect(await slide.listMessages('capture')).toEqual([]);
  });

  it('does not overwrite an answer with a default captured at load', async () => {
    const slide = await preloadScript(`capture('budget', 100)`);
    await slide.enter({ captures: [{ key: 'budget', value: '5000' }] });
    expect(await slide.listMessages('capture')).toEqual([]);
  });

  it('sends a storage write before the navigation that follows it', async () => {
    const slide = await preloadScript('');
    await slide.enter();
    await slide.evaluate('localStorage.a = 1; next()');
    await slide.evaluate('true');
    expect(await slide.listMessages()).toMatchObject([
      { type: 'ready' },
      { type: 'storage' },
      { type: 'next' },
    ]);
  });

  it('records the text of a field that still has focus at leave', async () => {
    const slide = await getSandbox().preloadSlide({
      'index.html': `<input id="field" onchange="capture('name', this.value)">`,
    });
    await slide.enter();
    // A new frame receives no input until it has been drawn.
    await slide.evaluate(
      'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
    );
    await slide.typeText('demo');
    await expect.poll(() => slide.evaluate('field.value'), POLL_OPTIONS).toBe('demo');
    await slide.leave();
    expect(await slide.listMessages('capture')).toEqual([
      { type: 'capture', key: 'name', value: 'demo' },
    ]);
  });

  it('lays a fixed-size page out at its own size', async () => {
    const slide = await getSandbox().preloadSlide({
      'index.html': '<meta name="viewport" content="width=2048, height=1536">',
    });
    await expect
      .poll(() => slide.evaluate('[innerWidth, innerHeight]'), POLL_OPTIONS)
      .toEqual([2048, 1536]);
  });

  it('never sends a capture made after leave', async () => {
    const slide = await preloadScript('');
    await slide.enter();
    await slide.leave();
    await slide.evaluate(`capture('a', 1)`);
    await slide.enter();
    expect(await slide.listMessages('capture')).toEqual([]);
  });

  it("has other slides' captures when the enter event fires", async () => {
    const slide = await preloadScript(
      `addEventListener('deckroam:enter', () => (window.budget = getCapture('budget')))`,
    );
    await slide.enter({ captures: [{ key: 'budget', value: '5000' }] });
    expect(await slide.evaluate('budget')).toBe('5000');
  });

  it('fires one event for each change between enter and leave', async () => {
    const slide = await preloadScript(`var events = [];
      for (const name of ['enter', 'leave']) addEventListener('deckroam:' + name, () => events.push(name))`);
    await slide.leave();
    await slide.enter();
    await slide.enter();
    await slide.leave();
    expect(await slide.evaluate('events')).toEqual(['enter', 'leave']);
  });

  it.each(PLAYERS)('plays %s only from enter until leave', async (_, html, isPlaying) => {
    const files = { 'index.html': html, 'sound.wav': createWavFile() };
    const slide = await getSandbox().preloadSlide(files);
    await sleep(AUTOPLAY_WAIT_MS);
    expect(await slide.evaluate(isPlaying)).toBe(false);

    await slide.enter();
    await expect.poll(() => slide.evaluate(isPlaying), POLL_OPTIONS).toBe(true);

    await slide.leave();
    await expect.poll(() => slide.evaluate(isPlaying), POLL_OPTIONS).toBe(false);
  });
}

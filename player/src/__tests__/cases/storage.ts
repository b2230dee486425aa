import { EMPTY_WEB_STORAGE, LIMITS } from '@deckroam/domain';
import { expect, it } from 'vitest';

const FILES = { 'index.html': '' };
const WRITE_ALL = `localStorage.setItem('a', 1); sessionStorage.b = 2; document.cookie = 'c=3; path=/'`;
const READ_ALL = `[localStorage.getItem('a'), sessionStorage.getItem('b'), document.cookie]`;
const STORAGE = { local: [['a', '1']], session: [['b', '2']], cookies: [['c', '3']] };

export function defineStorageCases(getSandbox) {
  it('sends what the slide stores to the app', async () => {
    const slide = await getSandbox().showSlide(FILES);
    await slide.evaluate(WRITE_ALL);
    expect(await slide.listMessages('storage')).toEqual([{ type: 'storage', storage: STORAGE }]);
  });

  it('starts with the storage that the app gives', async () => {
    const slide = await getSandbox().preloadSlide(FILES, { storage: STORAGE });
    expect(await slide.evaluate(READ_ALL)).toEqual(['1', '2', 'c=3']);
  });

  it('carries nothing over to the next load of the same host page', async () => {
    const { browser } = getSandbox();
    const slide = await getSandbox().showSlide(FILES);
    await slide.evaluate(WRITE_ALL);
    const hostUrl = await browser.evaluate('location.href');

    await browser.open('about:blank');
    await browser.open(hostUrl);
    await slide.waitUntilReady();
    expect(await slide.evaluate(READ_ALL)).toEqual([null, null, '']);
  });

  it('removes the stores that it does not replace', async () => {
    const slide = await getSandbox().showSlide(FILES);
    const code = '[window.indexedDB, window.caches, navigator.storage].filter(Boolean).length';
    expect(await slide.evaluate(code)).toBe(0);
  });

  it("merges a preloaded slide's writes with another slide's", async () => {
    const slide = await getSandbox().preloadSlide(FILES);
    await slide.evaluate('localStorage.own = 1');
    await slide.enter({ storage: { ...EMPTY_WEB_STORAGE, local: [['other', '2']] } });
    expect(await slide.evaluate('({ ...localStorage })')).toEqual({ own: '1', other: '2' });
  });

  it('removes an expired cookie', async () => {
    const slide = await getSandbox().preloadSlide(FILES, { storage: STORAGE });
    await slide.evaluate(`document.cookie = 'c=; expires=Thu, 01 Jan 1970 00:00:00 GMT'`);
    expect(await slide.evaluate('document.cookie')).toBe('');
  });

  it('refuses a write past the limit', async () => {
    const slide = await getSandbox().showSlide(FILES);
    const code = `localStorage.a = 'x'.repeat(${LIMITS.webStorageLength})`;
    await expect(slide.evaluate(code)).rejects.toThrow('QuotaExceededError');
  });
}

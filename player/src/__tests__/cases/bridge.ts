import { LIMITS, parseSlideMessage } from '@deckroam/domain';
import { expect, it } from 'vitest';

import { POLL_OPTIONS } from '../../../test-support/slide-driver';

const COMPANY_FIELD = { key: 'company', label: 'Company name', value: 'Example Ltd' };

export function defineBridgeCases(getSandbox) {
  const showPage = (html, state) => getSandbox().showSlide({ 'index.html': html }, state);

  it.each([
    [`capture('budget', '5000')`, { type: 'capture', key: 'budget', value: '5000' }],
    [`capture(' seats ', 12)`, { type: 'capture', key: 'seats', value: '12' }],
    [`capture('agreed', false)`, { type: 'capture', key: 'agreed', value: 'false' }],
    ['next()', { type: 'next' }],
    ['goToPreviousSlide()', { type: 'previous' }],
    [`goto('pricing')`, { type: 'goto', target: 'pricing' }],
  ])('sends %s to the app', async (code, expected) => {
    const slide = await showPage('');
    await slide.evaluate(code);
    expect(await slide.listMessages()).toEqual([{ type: 'ready' }, expected]);
  });

  it('truncates a long value to one that the app accepts', async () => {
    const slide = await showPage('');
    await slide.evaluate(`capture('notes', '😀'.repeat(5000))`);
    const [message] = await slide.listMessages('capture');
    expect(parseSlideMessage(JSON.stringify(message))).toMatchObject({
      value: '😀'.repeat(LIMITS.captureValueLength),
    });
  });

  it('throws for a value that is an object', async () => {
    const slide = await showPage('');
    await expect(slide.evaluate(`capture('plan', {})`)).rejects.toThrow('TypeError');
  });

  it("has personal values before the page's first script, by key or label", async () => {
    const slide = await showPage(
      `<script>var values = ['company', 'COMPANY NAME', 'constructor'].map(personal)</script>`,
      { personalFields: [COMPANY_FIELD] },
    );
    expect(await slide.evaluate('values')).toEqual(['Example Ltd', 'Example Ltd', '']);
  });

  it('keeps markup in a personal value as text', async () => {
    const value = `</script><!--<script>"'\u2028$& é`;
    const slide = await showPage('', { personalFields: [{ ...COMPANY_FIELD, value }] });
    expect(await slide.evaluate(`personal('company')`)).toBe(value);
  });

  it('lists the slides', async () => {
    const slide = await showPage('');
    expect(await slide.evaluate('getSlides()')).toEqual([
      { id: 'slide-1', title: 'Welcome', isCurrent: false },
      { id: 'slide-2', key: 'savings', title: 'Savings', isCurrent: true },
    ]);
  });

  it('works through `deckroam` when the page shadows globals', async () => {
    const slide = await showPage(`<script>let next = 1; var parent = 2, name = 'x';</script>`);
    await slide.evaluate('deckroam.next()');
    expect(await slide.listMessages('next')).toHaveLength(1);
  });

  it("runs the entry file after the page's scripts and before DOMContentLoaded", async () => {
    const slide = await getSandbox().showSlide(
      {
        'index.html': `<html><script defer src="deferred.js"></script><script>
          var order = ['inline'];
          addEventListener('DOMContentLoaded', () => order.push('loaded'));
        </script></html>`,
        'deferred.js': `order.push('deferred')`,
        'js/"entry" #1.js': `order.push('entry')`,
      },
      { entryFile: 'js/"entry" #1.js' },
    );
    expect(await slide.evaluate('order')).toEqual(['inline', 'deferred', 'entry', 'loaded']);
  });

  it('keeps personal values and captures across a link to another page', async () => {
    const slide = await getSandbox().showSlide(
      {
        'index.html': `<script>var name = 'x'</script><a href="more/" target="_blank">More</a>`,
        'more/index.html': `<script>var values = [personal('company'), getCapture('seats')]</script>`,
      },
      { personalFields: [COMPANY_FIELD] },
    );
    await slide.evaluate(`capture('seats', 3); setTimeout(() => document.links[0].click())`);
    await slide.waitUntilReady(2);
    expect(await slide.evaluate('values')).toEqual(['Example Ltd', '3']);
  });

  it("lets a form's submit handler capture", async () => {
    const slide = await showPage(`<form onsubmit="capture('sent', true); return false"></form>`);
    await slide.evaluate('document.forms[0].requestSubmit()');
    expect(await slide.listMessages('capture')).toHaveLength(1);
  });

  it.each([
    ['<!-- Licence -->\n<!DOCTYPE html><p>', 'CSS1Compat'],
    ['<p>', 'BackCompat'],
  ])('keeps the rendering mode of %j', async (html, expected) => {
    const slide = await showPage(html);
    expect(await slide.evaluate('document.compatMode')).toBe(expected);
  });

  it("reports an error with its script's name, and runs the next script", async () => {
    const slide = await getSandbox().showSlide({
      'index.html': '<script src="broken.js"></script><script>var hasRun = true</script>',
      'broken.js': 'throw new Error("failed")',
    });
    expect(await slide.listMessages('error')).toEqual([
      { type: 'error', message: expect.stringContaining('broken.js') },
    ]);
    expect(await slide.evaluate('hasRun')).toBe(true);
  });

  it('reports an unhandled rejection', async () => {
    const slide = await showPage('<script>Promise.reject(new Error("failed"))</script>');
    await expect
      .poll(() => slide.listMessages('error'), POLL_OPTIONS)
      .toEqual([{ type: 'error', message: expect.stringContaining('failed') }]);
  });

  it('limits the number of errors that it reports', async () => {
    const slide = await showPage(`<script>
      for (let index = 0; index < 50; index++) dispatchEvent(new ErrorEvent('error', { message: index }));
    </script>`);
    expect(await slide.listMessages('error')).toHaveLength(LIMITS.scriptErrorCount);
  });

  it('relays no message from another window', async () => {
    const slide = await showPage('');
    await getSandbox().browser.evaluate(`postMessage('{"type":"next"}', '*')`);
    await slide.evaluate('true');
    expect(await slide.listMessages('next')).toEqual([]);
  });
}

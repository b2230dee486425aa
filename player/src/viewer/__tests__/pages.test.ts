import { expect, test } from 'vitest';

import { renderNoticePage, renderViewerPage } from '..';
import { VIEWER_SCRIPT } from '../../../dist/viewer-assets';

const MARKUP = '"></script><!--<marquee>\u2028';

function renderPage(text, options = {}) {
  const size = { width: 16, height: 9 };
  const item = {
    itemIndex: 0,
    title: text,
    noun: 'Slide',
    slideCount: 2,
    liveSlideIndexes: [],
    firstSlide: { id: 'a', title: text, text, size, textBoxes: [], links: [] },
    values: { company: text },
    answers: [{ key: text, value: text }],
  };
  return renderViewerPage({
    publicUrl: 'https://share.example.com',
    viewerUrl: 'https://share.example.com/s/a/b',
    isPreview: false,
    items: [item, item],
    senderName: text,
    organisationName: text,
    subject: text,
    replyAddress: 'rep@example.com',
    ...options,
  });
}

const listTags = (html) => html.match(/<[/!]?[\w-]+/g);

test('markup in names, titles, values and answers adds no tag to the viewer', () => {
  expect(listTags(renderPage(MARKUP))).toEqual(listTags(renderPage('Plain')));
});

test("the viewer's data keeps markup as text", () => {
  const [, json] = /id="viewer-data">(.*?)<\/script>/.exec(renderPage(MARKUP));
  expect(JSON.parse(json).items[0].answers).toEqual([{ key: MARKUP, value: MARKUP }]);
});

test('a subject adds no header to the reply link', () => {
  const [, href] = /href="(mailto:[^"]*)"/.exec(renderPage('Hi\r\n&bcc=a@example.com'));
  expect([...new URL(href).searchParams]).toEqual([['subject', 'Re: Hi\r\n&bcc=a@example.com']]);
});

test('only a preview has the banner', () => {
  expect(renderPage('Plain', { isPreview: true })).toContain('id="banner"');
  expect(renderPage('Plain')).not.toContain('id="banner"');
});

test("the viewer's script does not include zod", () => {
  expect(VIEWER_SCRIPT.text).not.toMatch(/zod/i);
});

test.each(['expired', 'revoked', 'withdrawn', 'unsubscribe', 'unsubscribed'])(
  'markup in a name adds no tag to the %s notice',
  (kind) => {
    const renderWithText = (text) =>
      renderNoticePage({
        kind,
        senderName: text,
        senderEmail: text,
        organisationName: text,
        formAction: text,
      });
    expect(listTags(renderWithText(MARKUP))).toEqual(listTags(renderWithText('Plain')));
  },
);

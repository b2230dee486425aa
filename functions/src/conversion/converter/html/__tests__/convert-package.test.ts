import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import JSZip from 'jszip';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { convertContent, createTestDirectory, readPixel } from '../../test-support/conversion';
import { convertFiles } from '../../test-support/package-fixtures';
import { createZip } from '../../test-support/powerpoint-fixtures';

const CENTRAL_RECORD_SIGNATURE = 'PK\x01\x02';

const createRedImage = () =>
  sharp({ create: { width: 32, height: 24, channels: 3, background: 'red' } })
    .png()
    .toBuffer();

test('rejects an archive without index.html by that name', async () => {
  await expect(convertFiles({ 'main.html': '' })).rejects.toMatchObject({
    code: 'file-index-missing',
    message: expect.stringContaining('index.html'),
  });
});

test('rejects an entry outside the package', async () => {
  await expect(convertFiles({ 'index.html': '', '../a.js': '' })).rejects.toMatchObject({
    code: 'file-zip-unsafe',
  });
});

test('rejects an entry that inflates past its declared size', async () => {
  const zip = await new JSZip()
    .file('index.html', ' '.repeat(100_000))
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
  zip.writeUInt32LE(10, zip.indexOf(CENTRAL_RECORD_SIGNATURE) + 24);

  await expect(convertContent(zip)).rejects.toMatchObject({ code: 'file-damaged' });
});

test('reads a name that is not UTF-8', async () => {
  const zip = await createZip({ 'index.html': '<img src="café.png">', 'caf#.png': '' });
  const legacyZip = Buffer.from(zip.toString('latin1').replaceAll('caf#', 'caf\x82'), 'latin1');

  expect((await convertContent(legacyZip)).warnings).toEqual([]);
});

test('lists index.html, then top-level and linked pages in natural order', async () => {
  const { pages } = await convertFiles({
    'a10.html': '',
    'a9.htm': '',
    'index.html': '<a href="more/">More</a>',
    'more/index.html': '',
    'more/unlinked.html': '',
  });

  expect(pages.map(({ htmlPath }) => htmlPath)).toEqual([
    'index.html',
    'a9.htm',
    'a10.html',
    'more/index.html',
  ]);
});

test('takes the title and the text from the markup', async () => {
  const html =
    '<title> R&amp;D\n plan</title><h1>Sav<b>ings</b></h1><p>2027</p><script>run()</script>';

  const { pages } = await convertFiles({ 'index.html': html });

  expect(pages[0]).toMatchObject({ title: 'R&D plan', text: 'Savings\n2027' });
});

test('stores a windows-1252 page as UTF-8', async () => {
  const html = Buffer.from('<meta charset="windows-1252"><p>\xa35 \x80', 'latin1');

  const { contents } = await convertFiles({ 'index.html': html });

  expect(contents['index.html']).toContain('£5 €');
  expect(contents['index.html']).not.toContain('1252');
});

test.each([
  ['<img src="IMG/logo É.PNG?v=1">', 'src="img/Logo%20%C3%A9.png?v=1"'],
  ['<img src="img\\Logo e\u0301.png">', 'src="img/Logo%20%C3%A9.png"'],
  ['<img src="/img/a.png">', 'src="img/a.png"'],
  ['<img src="/site/img/a.png">', 'src="img/a.png"'],
  ['<base href="img/"><img src="a.png">', 'src="img/a.png"'],
  ['<img srcset="/img/A.png 1x, /img/a.png 2x">', 'srcset="img/a.png 1x, img/a.png 2x"'],
  ['<template><img src="/img/a.png"></template>', 'src="img/a.png"'],
  ['<p style="background:url(/img/a.png)">', 'url(&quot;img/a.png&quot;)'],
  ['<a href="#/2">', 'href="#/2"'],
])('rewrites %s to %s', async (html, expected) => {
  const { contents } = await convertFiles({
    'index.html': html,
    'img/Logo é.png': '',
    'img/a.png': '',
  });

  expect(contents['index.html']).toContain(expected);
});

test('rewrites the URLs of a stylesheet, but not its comments or strings', async () => {
  const unchanged = '/* url(/a.png) */ p{content:"url(/a.png)"}';

  const { contents } = await convertFiles({
    'index.html': '',
    'a.png': '',
    'css/b.css': '',
    'css/a.css': `@import '/CSS/b.css';i{background:url( /A.png )}${unchanged}`,
  });

  expect(contents['css/a.css']).toBe(
    `@import url("b.css");i{background:url("../a.png")}${unchanged}`,
  );
});

test('drops resource hints and CORS attributes', async () => {
  const { contents } = await convertFiles({
    'index.html':
      '<link rel="dns-prefetch" href="//example.com"><link rel="stylesheet" href="a.css" crossorigin integrity="x">',
    'a.css': '',
  });

  expect(contents['index.html']).not.toMatch(/prefetch|crossorigin|integrity/);
});

test('reports remote URLs and missing files of only the files that pages load', async () => {
  const { report } = await convertFiles({
    'index.html': `<link rel="stylesheet" href="a.css"><script src="//example.com/a.js"></script><script>fetch('prices.json')</script>`,
    'a.css': '@import "https://example.com/font.css"; p{background:url(img/b.png)}',
    'unused.css': '@import "https://example.com/unused.css";',
  });

  expect(report).toEqual({
    remoteUrls: ['https://example.com/a.js', 'https://example.com/font.css'],
    missingFiles: ['prices.json', 'img/b.png'],
    problems: [],
    omittedCount: 0,
  });
});

test('limits the report, and counts what it omits', async () => {
  const html = Array.from({ length: 25 }, (_, index) => `<img src="${index}.png">`).join('');

  const { warnings } = await convertFiles({ 'index.html': html });

  expect(warnings.slice(19)).toEqual(['19.png is missing from the package.', 'And 5 more.']);
});

test.each([
  ['a syntax error', '<script type="module">let let</script>', /has an error/],
  ['a computed import', '<script type="module">import(`./${name}.js`)</script>', /computed name/],
  ['an unbuilt project', '<script type="module" src="main.ts"></script>', /Build the project/],
  ['a frame', '<iframe src="index.html"></iframe>', /iframe/],
])('reports %s', async (_name, html, expected) => {
  const { report } = await convertFiles({ 'index.html': html, 'main.ts': '' });

  expect(report.problems).toEqual([expect.stringMatching(expected)]);
});

test('bundles no file from outside the package', async () => {
  const directory = await createTestDirectory();
  await writeFile(join(directory, 'outside.js'), 'window.marker = "outside content";');
  const relativeDirectory = `${'../'.repeat(12)}${directory.slice(1)}`;
  const source = `import '${directory}/outside.js'; import '${relativeDirectory}/outside.js';
    import(\`${relativeDirectory}/\${name}.js\`); require(\`${relativeDirectory}/\${name}.js\`);
    module.require('${relativeDirectory}/' + name);`;

  const { contents } = await convertFiles({
    'index.html': `<script type="module">${source}</script>`,
  });

  expect(Object.values(contents).join()).not.toContain('outside content');
});

test('offers as entry files the scripts that the page does not load', async () => {
  const { scriptPaths } = await convertFiles({
    'index.html': '<script src="loaded.js"></script>',
    'loaded.js': '',
    'classic.js': 'run()',
    'module.js': 'export {}',
    'invalid.js': 'let let',
  });

  expect(scriptPaths).toEqual(['classic.js', 'module.js']);
});

test('gives each file its content type', async () => {
  const { files } = await convertFiles({ 'index.html': '', 'a.MP4': '', 'b.woff2': '', c: '' });

  expect(Object.fromEntries(files.map(({ path, contentType }) => [path, contentType]))).toEqual({
    'index.html': 'text/html',
    'a.MP4': 'video/mp4',
    'b.woff2': 'font/woff2',
    c: 'application/octet-stream',
    'deckroam-runtime.js': 'text/javascript',
  });
});

test.each(['Thumbnail.png', 'index-thumb.jpg', 'img/share.png'])(
  'uses %s as the cover',
  async (path) => {
    const { pages } = await convertFiles({
      'index.html': '<meta property="og:image" content="/img/share.png">',
      [path]: await createRedImage(),
    });

    expect((await readPixel(pages[0].imagePath, 0.5, 0.5))[0]).toBeGreaterThan(240);
  },
);

test('draws the title on a cover when the thumbnail is invalid', async () => {
  const { pages } = await convertFiles({
    'index.html': '<title>R&amp;D &lt;plan></title>',
    'thumbnail.png': 'invalid',
  });

  const titleRegion = { left: 100, top: 700, width: 1200, height: 300 };
  const pixels = await sharp(pages[0].imagePath).extract(titleRegion).greyscale().raw().toBuffer();
  expect(pixels.filter((pixel) => pixel > 240).length).toBeGreaterThan(10_000);
});

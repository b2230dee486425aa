import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import {
  createPublishInput,
  createReadyDocument,
  createSlide,
} from '../../../test-support/content';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { loadManifest } from '../../media/manifests';

const question = {
  kind: 'choice',
  prompt: 'When?',
  answerName: 'Timing',
  options: ['Now', 'Later'],
};
const questionSlide = { id: 'question', title: null, notes: null, key: 'timing', question };
const textBoxes = [
  {
    template: 'For {company}',
    x: 0,
    y: 0,
    width: 1,
    height: 1,
    fontSize: 0.04,
    color: '#FFFFFF',
    alignment: 'left',
    isBold: true,
  },
];
const company = { key: 'company', label: 'Company', required: false };

let server;
let document;
beforeEach(async () => {
  server = await createTestServer();
  document = await createReadyDocument(server);
});

async function publishSlides(slides, personalFields = [company]) {
  const input = createPublishInput(createId(server.manager), slides);
  const content = { ...input.content, personalFields };
  return (await server.call(server.manager, 'publishPresentation', { ...input, content }))
    .presentation;
}

async function loadSlides({ orgId, manifest }) {
  return (await loadManifest(server.context, orgId, manifest)).slides;
}

test('publishes questions, keys and text boxes in the manifest', async () => {
  const presentation = await publishSlides([
    questionSlide,
    { ...createSlide(document.id, 0), textBoxes },
  ]);

  expect(await loadSlides(presentation)).toMatchObject([
    { title: 'When?', key: 'timing', question },
    { textBoxes },
  ]);
});

test('the cover is the first page, after an opening question', async () => {
  const presentation = await publishSlides([questionSlide, createSlide(document.id, 0)]);

  expect(presentation.cover).toEqual(document.content.cover);
});

test('a restored version has its question', async () => {
  const { id } = await publishSlides([questionSlide, createSlide(document.id, 0)]);
  await server.call(
    server.manager,
    'publishPresentation',
    createPublishInput(id, [createSlide(document.id, 0)]),
  );

  const input = { presentationId: id, requestId: randomUUID(), version: 1 };
  const { presentation } = await server.call(server.manager, 'restoreVersion', input);

  expect((await loadSlides(presentation))[0].question).toEqual(question);
});

test('refuses text that names a deleted field', async () => {
  await expect(
    publishSlides([{ ...createSlide(document.id, 0), textBoxes }], []),
  ).rejects.toMatchObject(matchFailure('invalid-input'));
});

test('refuses an entry file that the slide has no package for', async () => {
  await expect(
    publishSlides([{ ...createSlide(document.id, 0), entryFile: 'app.js' }]),
  ).rejects.toMatchObject(matchFailure('entry-file-missing'));
});

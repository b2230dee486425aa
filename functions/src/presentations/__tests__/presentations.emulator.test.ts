import { getVersionId } from '@deckroam/domain';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  beginTestUpload,
  createPublishInput,
  createReadyDocument,
  createSlide,
} from '../../../test-support/content';
import { createId, createTestServer, matchFailure } from '../../../test-support/test-server';
import { loadManifest } from '../../media/manifests';

let server;
let document;
let presentationId;
beforeEach(async () => {
  server = await createTestServer();
  document = await createReadyDocument(server);
  presentationId = createId(server.manager);
});

function createInput(slides = [createSlide(document.id, 0)]) {
  return createPublishInput(presentationId, slides);
}

async function callPublishPresentation(input = createInput(), caller = server.manager) {
  return (await server.call(caller, 'publishPresentation', input)).presentation;
}

async function publishSlides(slides) {
  const { manifest } = await callPublishPresentation(createInput(slides));
  return (await loadManifest(server.context, server.organisation.id, manifest)).slides;
}

function callAssignPresentation(assignment, caller = server.admin) {
  const input = { presentationId, assignedTeamIds: [], assignedUserIds: [], ...assignment };
  return server.call(caller, 'assignPresentation', input);
}

function getDraftReference() {
  return server.context.firestore.collection('presentationDrafts').doc(presentationId);
}

describe('publishPresentation', () => {
  test('lists the pages in slide order', async () => {
    const slides = await publishSlides([createSlide(document.id, 1), createSlide(document.id, 0)]);

    expect(slides.map((slide) => slide.page.image.sha256)).toEqual(
      document.pageImageUrls.toReversed(),
    );
  });

  test('titles a slide by its own title, then its page, then its number', async () => {
    const slides = await publishSlides([
      { ...createSlide(document.id, 0), title: 'Agenda' },
      createSlide(document.id, 0),
      createSlide(document.id, 1),
    ]);

    expect(slides.map((slide) => slide.title)).toEqual(['Agenda', 'Welcome', 'Slide 3']);
  });

  test('uses the page’s notes only for null notes', async () => {
    const slides = await publishSlides([
      createSlide(document.id, 0),
      { ...createSlide(document.id, 0), notes: '' },
    ]);

    expect(slides.map((slide) => slide.notes)).toEqual(['Notes 0', '']);
  });

  test('increments the content revision', async () => {
    const revision = await server.getContentRevision();

    await callPublishPresentation();

    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test('leaves the previous version unchanged', async () => {
    await callPublishPresentation();
    const versionId = getVersionId(presentationId, 1);
    const expected = await server.getRecord('presentationVersions', versionId);

    const { version } = await callPublishPresentation(createInput([createSlide(document.id, 1)]));

    expect(version).toBe(2);
    expect(await server.getRecord('presentationVersions', versionId)).toEqual(expected);
  });

  test('keeps the assignment', async () => {
    await callPublishPresentation();
    await callAssignPresentation({ assignedUserIds: [server.admin.id] });

    expect((await callPublishPresentation()).assignedUserIds).toEqual([server.admin.id]);
  });

  test('deletes the draft', async () => {
    await getDraftReference().set({});

    await callPublishPresentation();

    expect((await getDraftReference().get()).exists).toBe(false);
  });

  test('publishes one version for concurrent repeats of a request', async () => {
    const input = createInput();

    const presentations = await Promise.all([
      callPublishPresentation(input),
      callPublishPresentation(input),
    ]);

    expect(presentations.map(({ version }) => version)).toEqual([1, 1]);
  });

  test('keeps a newer version and draft when an old request is repeated', async () => {
    const input = createInput();
    await callPublishPresentation(input);
    await callPublishPresentation();
    await getDraftReference().set({});

    expect((await callPublishPresentation(input)).version).toBe(2);
    expect((await getDraftReference().get()).exists).toBe(true);
  });

  test('accepts pages of a colleague’s document', async () => {
    presentationId = createId(server.admin);

    expect((await callPublishPresentation(createInput(), server.admin)).createdBy).toBe(
      server.admin.id,
    );
  });

  test('refuses a document that has no content', async () => {
    const { key } = await beginTestUpload(server);

    await expect(publishSlides([createSlide(key.documentId, 0)])).rejects.toMatchObject(
      matchFailure('document-not-ready'),
    );
  });

  test('refuses a page that the document lacks', async () => {
    await expect(publishSlides([createSlide(document.id, 2)])).rejects.toMatchObject(
      matchFailure('page-missing'),
    );
  });

  test('refuses a page of another organisation', async () => {
    const otherDocument = await createReadyDocument(await createTestServer());

    await expect(publishSlides([createSlide(otherDocument.id, 0)])).rejects.toMatchObject(
      matchFailure('page-missing'),
    );
  });

  test('refuses an administrator who is not the owner', async () => {
    await callPublishPresentation();

    await expect(callPublishPresentation(createInput(), server.admin)).rejects.toMatchObject(
      matchFailure('not-owner'),
    );
  });

  test('refuses a new id with another user’s prefix', async () => {
    await expect(callPublishPresentation(createInput(), server.admin)).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  });
});

describe('assignPresentation', () => {
  beforeEach(async () => {
    await callPublishPresentation();
  });

  test('lets a manager who is not the owner assign teams and users', async () => {
    const assignment = {
      assignedTeamIds: [await server.addTeam()],
      assignedUserIds: [server.admin.id],
    };

    await callAssignPresentation(assignment, await server.addUser({ role: 'manager' }));

    expect(await server.getRecord('presentations', presentationId)).toMatchObject(assignment);
  });

  test('increments the content revision once for a repeated call', async () => {
    const revision = await server.getContentRevision();

    await callAssignPresentation({ assignedUserIds: [server.admin.id] });
    await callAssignPresentation({ assignedUserIds: [server.admin.id] });

    expect(await server.getContentRevision()).toBe(revision + 1);
  });

  test.each([
    ['team', async (other) => ({ assignedTeamIds: [await other.addTeam()] })],
    ['user', async (other) => ({ assignedUserIds: [other.admin.id] })],
  ])('refuses a %s of another organisation', async (_kind, createAssignment) => {
    const assignment = await createAssignment(await createTestServer());

    await expect(callAssignPresentation(assignment)).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  });

  test('hides the presentation from another organisation', async () => {
    const { admin } = await createTestServer();

    await expect(callAssignPresentation({}, admin)).rejects.toMatchObject(
      matchFailure('not-found'),
    );
  });
});

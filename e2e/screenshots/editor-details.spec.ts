import { publishDeck } from '@deckroam/dev/seed/content';
import { COMMERCIAL_SOLAR } from '@deckroam/dev/seed/decks/commercial-solar';
import { PRICE_GUIDE } from '@deckroam/dev/seed/decks/price-guide';
import { type DraftSlide, LIMITS } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';

import { getButton, restartApp, signIn } from '../support/app-driver';
import { captureAfterText, captureScreen } from '../support/capture-screen';
import { dragSlide } from '../support/editor-driver';
import { expect, test } from '../support/fixtures';
import type { TestOrganisation } from '../support/test-organisation';

/** Stores a draft of the manager's, titled "Catalogue", and returns its reference. */
async function createDraft(
  server: ServerContext,
  { id: orgId, manager }: TestOrganisation,
  slides: DraftSlide[],
) {
  const id = `${manager.id}_catalogue`;
  const draft = getCollection(server.firestore, 'presentationDrafts').doc(id);
  await draft.set({
    id,
    orgId,
    createdBy: manager.id,
    updatedAt: Date.now(),
    title: 'Catalogue',
    tags: [],
    personalFields: [],
    expiresAt: null,
    slides,
  });
  return draft;
}

test('editing details and restoring a version', async ({ page, server, organisation }) => {
  test.slow();
  const { id } = await publishDeck(server, organisation.manager, {
    deck: { ...COMMERCIAL_SOLAR, personalFields: [], coverTextBoxes: undefined },
    teamIds: [organisation.team.id],
  });
  await signIn(page, organisation.manager.email);
  await expect(getButton(page, /Ready offline$/)).toBeVisible();
  await restartApp(page, `/presentations/${id}/edit`);

  await dragSlide(page, 2, 1);
  await captureScreen(page, 'editor-dragging');
  await page.mouse.up();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.setViewportSize({ width: 390, height: 740 });
  await getButton(page, /^3\. /).click();
  await expect
    .poll(async () => {
      const tool = await getButton(page, 'Remove slide').boundingBox();
      const bar = await getButton(page, 'Publish').boundingBox();
      return tool && bar && bar.y - (tool.y + tool.height);
    })
    .toBeGreaterThan(0);
  await captureScreen(page, 'editor-slide-expanded');
  await getButton(page, 'Edit title and notes').click();
  await captureScreen(page, 'editor-slide-text');
  await getButton(page, 'Done').click();

  await getButton(page, /^Expiry date/).click();
  await getButton(page, 'Quarter end').click();
  await captureScreen(page, 'editor-expiry');
  await getButton(page, /^Last day/).click();
  await page.getByLabel('Date', { exact: true }).fill('2099-03-31');
  await getButton(page, 'Done').click();

  await getButton(page, /^Personalisation/).click();
  await captureScreen(page, 'editor-fields-empty');
  await getButton(page, 'Add a field').click();
  await page.getByLabel('Label', { exact: true }).fill('Client name');
  await page.getByRole('switch', { name: /^Required/ }).click();
  await captureScreen(page, 'editor-field');
  await getButton(page, 'Add').click();
  await getButton(page, 'Add a field').click();
  await page.getByLabel('Label', { exact: true }).fill('Roof area');
  await getButton(page, 'Add').click();
  await captureAfterText(page, 'Optional · roof_area', 'editor-fields');
  await getButton(page, 'Back').click();

  await getButton(page, 'Preview').click();
  await expect(page.getByRole('slider', { name: 'Slides' })).toBeVisible();
  await captureScreen(page, 'editor-preview');
  await getButton(page, 'Close').click();

  await getButton(page, 'Publish').click();
  await page.getByLabel('Change note').fill('Opens with the savings, and adds the client’s name.');
  await captureScreen(page, 'editor-change-note');
  await getButton(page, 'Publish now').click();
  await expect(page.getByText('Available until 31 Mar 2099', { exact: true })).toBeVisible();
  await captureScreen(page, 'presentation-expiry');
  await getButton(page, 'More options').click();
  await captureScreen(page, 'presentation-options');

  await getButton(page, 'Version history').click();
  await getButton(page, 'Restore version 1').click();
  await captureScreen(page, 'versions-restore');
  await getButton(page, 'Restore now').click();
  await expect(getButton(page, /^Version 3, Current/)).toBeVisible();
  await captureScreen(page, 'versions');
  await getButton(page, /^Version 2,/).click();
  await expect(page.getByRole('slider', { name: 'Slides' }).locator('img').first()).toBeVisible();
  await captureScreen(page, 'version-slides');
});

test('dragging scrolls a presentation with the most slides', async ({
  page,
  server,
  organisation,
}) => {
  const { manager } = organisation;
  const document = await organisation.importDocument({ title: 'Brochure', pageCount: 1 });
  const slides = Array.from({ length: LIMITS.slideCount }, (_, index) => ({
    id: `slide-${index + 1}`,
    documentId: document.id,
    pageId: document.content?.pageIds[0] ?? '',
    title: `Topic ${index + 1}`,
    notes: null,
  }));
  const draft = await createDraft(server, organisation, slides);
  await signIn(page, manager.email);
  await getButton(page, /^Drafts/).click();
  await getButton(page, /^Catalogue,/).click();

  await dragSlide(page, 0, 4);
  await expect(getButton(page, /^20\. /)).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(async () => (await draft.get()).data()?.slides.findIndex(({ id }) => id === 'slide-1'))
    .toBeGreaterThan(10);
  await captureScreen(page, 'editor-long');
});

test('previewing a draft whose only document was deleted', async ({
  page,
  server,
  organisation,
}) => {
  await createDraft(server, organisation, [
    { id: 'slide', documentId: 'deleted', pageId: '1-0', title: null, notes: null },
  ]);
  await signIn(page, organisation.manager.email);
  await getButton(page, /^Drafts/).click();
  await getButton(page, /^Catalogue,/).click();
  await getButton(page, 'Preview').click();
  await captureAfterText(page, 'There’s nothing to preview', 'editor-preview-empty');
});

test('drafts, archived and expired presentations', async ({ page, server, organisation }) => {
  test.slow();
  const { manager, team } = organisation;
  await publishDeck(server, manager, { deck: COMMERCIAL_SOLAR, teamIds: [team.id] });
  const { id } = await publishDeck(server, manager, { deck: PRICE_GUIDE, teamIds: [team.id] });
  await getCollection(server.firestore, 'presentations').doc(id).update({ expiresAt: Date.now() });
  await signIn(page, manager.email);
  await expect(getButton(page, /Ready offline$/)).toBeVisible();
  await captureScreen(page, 'filter-published');
  await getButton(page, 'Drafts').click();
  await captureScreen(page, 'filter-drafts-empty');
  await getButton(page, 'Published').click();

  await getButton(page, /Ready offline$/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Duplicate').click();
  await expect(page.getByText('Only you can see this draft')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('Archive this presentation?')).toBeVisible();
  await captureScreen(page, 'presentation-archive');
  await getButton(page, 'Archive').click();
  await expect(getButton(page, 'Unarchive')).toBeVisible();
  await captureScreen(page, 'presentation-archived');
  await getButton(page, 'Back').click();

  await captureScreen(page, 'filter-published-empty');
  await getButton(page, /^Drafts/).click();
  await captureScreen(page, 'filter-drafts');
  await getButton(page, 'Archived').click();
  await captureScreen(page, 'filter-archived');
  await getButton(page, /Expired$/).click();
  await expect(getButton(page, 'Change expiry date')).toBeVisible();
  await captureScreen(page, 'presentation-expired');
});

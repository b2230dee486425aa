import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { DraftContent, LibraryDocument, Presentation, User } from '@deckroam/domain';
import { assignPresentation } from '@deckroam/functions/presentations/assign-presentation';
import { publishPresentation } from '@deckroam/functions/presentations/publish-presentation';
import type { ServerContext } from '@deckroam/functions/server-context';
import { runInTemporaryDirectory } from '@deckroam/functions/temporary-directory';

import type { Deck } from './decks/deck';
import { importDocument } from './import-document';
import { renderPdf } from './slides/canvas';

export function createRecordId(owner: User): string {
  return `${owner.id}_${randomUUID()}`;
}

/** Converts `bytes` as an upload is converted. An existing `id` has its file replaced. */
export function importFile(
  context: ServerContext,
  owner: User,
  { bytes, ...fields }: { id: string; title: string; folder: string; bytes: Buffer },
): Promise<LibraryDocument> {
  return runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'source');
    await writeFile(path, bytes);
    return importDocument(context, owner, { ...fields, path });
  });
}

/** Draws `deck` as a PDF and converts it. An existing `documentId` has its file replaced. */
export async function importDeck(
  context: ServerContext,
  owner: User,
  { title, folder, slides }: Deck,
  documentId = createRecordId(owner),
): Promise<LibraryDocument> {
  const bytes = await renderPdf(title, slides);
  return importFile(context, owner, { id: documentId, title, folder, bytes });
}

interface Publication {
  deck: Deck;
  teamIds: string[];
  /** An existing presentation's id publishes its next version. */
  presentationId?: string;
}

/** Imports `deck`, publishes all of its pages and assigns the presentation to `teamIds`. */
export async function publishDeck(
  context: ServerContext,
  owner: User,
  { deck, teamIds, presentationId = createRecordId(owner) }: Publication,
): Promise<Presentation> {
  const document = await importDeck(context, owner, deck);
  const slides = (document.content?.pageIds ?? []).map((pageId, index) => ({
    id: `slide-${index + 1}`,
    documentId: document.id,
    pageId,
    title: deck.slides[index]?.title ?? null,
    notes: deck.slides[index]?.notes ?? null,
    ...(index === 0 && deck.coverTextBoxes && { textBoxes: deck.coverTextBoxes }),
  }));
  const questionSlides = (deck.questions ?? []).map((question, index) => ({
    id: `question-${index + 1}`,
    title: null,
    notes: null,
    question,
  }));
  return publishContent(context, owner, {
    presentationId,
    teamIds,
    content: {
      title: deck.title,
      tags: deck.tags,
      slides: [...slides, ...questionSlides],
      personalFields: deck.personalFields ?? [],
      expiresAt: null,
    },
  });
}

/** Publishes `content` and assigns the presentation to `teamIds`. */
export async function publishContent(
  context: ServerContext,
  owner: User,
  {
    presentationId,
    content,
    teamIds,
  }: { presentationId: string; content: DraftContent; teamIds: string[] },
): Promise<Presentation> {
  await publishPresentation(context, owner, { presentationId, requestId: randomUUID(), content });
  const { presentation } = await assignPresentation(context, owner, {
    presentationId,
    assignedTeamIds: teamIds,
    assignedUserIds: [],
  });
  return presentation;
}

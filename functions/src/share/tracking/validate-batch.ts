import {
  AppError,
  LIMITS,
  truncateText,
  type ViewerEvent,
  viewerEventBatchSchema,
} from '@deckroam/domain';

import { parseInput } from '../../callables/parse-input';
import { loadManifest } from '../../media/manifests';
import type { ServerContext } from '../../server-context';
import type { Share } from '../resolve-share';

export type ValidatedEvent =
  | Extract<ViewerEvent, { type: 'answer' }>
  | (Extract<ViewerEvent, { type: 'read' }> & { title: string });

export interface ValidatedBatch {
  batchId: string;
  events: ValidatedEvent[];
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch (cause) {
    throw new AppError('invalid-input', 'body is not JSON', { cause });
  }
}

async function listSharedSlides(context: ServerContext, { send, link }: Share, itemIndex: number) {
  const file = link.items[itemIndex]?.manifest;
  if (!file) throw new AppError('invalid-input', `itemIndex ${itemIndex} is out of range`);
  const manifest = await loadManifest(context, send.orgId, file);
  const slides =
    manifest.kind === 'presentation'
      ? manifest.slides
      : manifest.pages.map((page, index) => ({
          id: page.id,
          title: page.title || `Page ${index + 1}`,
          page,
          question: undefined,
        }));
  return slides.filter(({ id }) => !send.items[itemIndex]?.skippedSlideIds.includes(id));
}

async function validateEvent(
  context: ServerContext,
  share: Share,
  event: ViewerEvent,
): Promise<ValidatedEvent> {
  const slides = await listSharedSlides(context, share, event.itemIndex);
  if (event.type === 'answer') {
    if (slides.some(({ page, question }) => question ?? page?.html)) return event;
    throw new AppError('invalid-input', `item ${event.itemIndex} has no slide that takes answers`);
  }
  const slide = slides.find(({ id }) => id === event.slideId);
  if (!slide) throw new AppError('invalid-input', `slideId ${event.slideId} is not shared`);
  return { ...event, title: truncateText(slide.title, LIMITS.titleLength) };
}

/**
 * Rejects with the code `invalid-input` unless every event refers to something that was shared.
 * Omits the events of items that have since been withdrawn.
 */
export async function validateBatch(
  context: ServerContext,
  share: Share,
  body: string,
): Promise<ValidatedBatch> {
  const batch = parseInput(viewerEventBatchSchema, parseJson(body));
  const events: ValidatedEvent[] = [];
  // Sequential, so that each manifest is read once and then cached.
  for (const event of batch.events) events.push(await validateEvent(context, share, event));
  return {
    batchId: batch.batchId,
    events: events.filter(({ itemIndex }) => share.availableItemIndexes.includes(itemIndex)),
  };
}

import {
  AppError,
  LIMITS,
  truncateText,
  type ViewerEvent,
  type ViewerEventBatch,
  viewerEventBatchesSchema,
} from '@deckroam/domain';

import { parseInput } from '../../callables/parse-input';
import type { ServerContext } from '../../server-context';
import type { Share } from '../resolve-share';
import { loadShownSlides, type ShownSlide } from '../shown-slides';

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

function validateEvent(event: ViewerEvent, slides: ShownSlide[]): ValidatedEvent {
  if (event.type === 'answer') {
    if (slides.some(({ page, question }) => question ?? page?.html)) return event;
    throw new AppError('invalid-input', `item ${event.itemIndex} has no slide that takes answers`);
  }
  const slide = slides.find(({ id }) => id === event.slideId);
  if (!slide) throw new AppError('invalid-input', `slideId ${event.slideId} is not shared`);
  return { ...event, title: truncateText(slide.title, LIMITS.titleLength) };
}

/** Omits the events of items that have since been withdrawn. */
async function validateBatch(
  context: ServerContext,
  share: Share,
  batch: ViewerEventBatch,
): Promise<ValidatedBatch> {
  const events: ValidatedEvent[] = [];
  for (const event of batch.events) {
    const { itemIndex } = event;
    if (itemIndex >= share.send.items.length) {
      throw new AppError('invalid-input', `itemIndex ${itemIndex} is out of range`);
    }
    if (!share.availableItemIndexes.includes(itemIndex)) continue;
    events.push(validateEvent(event, await loadShownSlides(context, share, itemIndex)));
  }
  return { batchId: batch.batchId, events };
}

/** Rejects with the code `invalid-input` unless every event refers to something that was shared. */
export async function validateBatches(
  context: ServerContext,
  share: Share,
  body: string,
): Promise<ValidatedBatch[]> {
  const validatedBatches: ValidatedBatch[] = [];
  for (const batch of parseInput(viewerEventBatchesSchema, parseJson(body))) {
    validatedBatches.push(await validateBatch(context, share, batch));
  }
  return validatedBatches;
}

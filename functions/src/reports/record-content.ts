import {
  captureSchema,
  DAY_MS,
  emailItemSchema,
  normaliseCaptureKey,
  type SlideView,
  slideViewSchema,
} from '@deckroam/domain';
import type { z } from 'zod';

const MAXIMUM_VIEW_MS = 366 * DAY_MS;

const itemSchema = emailItemSchema.pick({ kind: true, id: true, title: true });

/** The rules cannot check the items of a list, so an invalid item is omitted here. */
function parseValidItems<Item>(schema: z.ZodType<Item>, list: unknown): Item[] {
  if (!Array.isArray(list)) return [];
  return list.flatMap((item) => schema.safeParse(item).data ?? []);
}

/** Returns one view for each slide id, with the total time and the first title. */
export function parseSlideViews(slideViews: unknown): Map<string, SlideView> {
  const views = new Map<string, SlideView>();
  for (const view of parseValidItems(slideViewSchema, slideViews)) {
    if (view.ms > MAXIMUM_VIEW_MS) continue;
    const firstView = views.get(view.slideId);
    if (firstView) firstView.ms += view.ms;
    else views.set(view.slideId, view);
  }
  return views;
}

/** Returns the last value of each key. */
export function parseAnswers(captures: unknown): Map<string, string> {
  return new Map(
    parseValidItems(captureSchema, captures).map(({ key, value }) => [
      normaliseCaptureKey(key),
      value,
    ]),
  );
}

export function parseEmailItems(items: unknown) {
  return parseValidItems(itemSchema, items);
}

export function listPresentationIds(items: unknown): string[] {
  const presentations = parseEmailItems(items).filter(({ kind }) => kind === 'presentation');
  return [...new Set(presentations.map(({ id }) => id))];
}

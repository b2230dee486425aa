import { z } from 'zod';

import {
  countSchema,
  createTextSchema,
  idSchema,
  tagsSchema,
  timestampSchema,
  titleSchema,
} from '../fields';
import { LIMITS } from '../limits';
import { mediaFileSchema } from '../media';
import { findSlidesProblem } from '../slide-checks';
import { pageSlideShape, questionSlideShape } from '../slide-options';
import { assignmentSchema } from './assignment';
import type { LibraryDocument } from './document';

export const personalFieldSchema = z.object({
  key: idSchema,
  label: createTextSchema(LIMITS.fieldLabelLength).min(1, 'Enter a label.'),
  required: z.boolean(),
});
export type PersonalField = z.infer<typeof personalFieldSchema>;

const slideSchema = z.object({
  id: idSchema,
  /** A question slide has neither `documentId` nor `pageIndex`. */
  documentId: idSchema.optional(),
  pageIndex: countSchema.optional(),
  entryFile: pageSlideShape.entryFile,
  order: countSchema,
});
export type Slide = z.infer<typeof slideSchema>;

const draftSlideBaseSchema = z.object({
  /** Stable across versions. */
  id: idSchema,
  /** Null selects the page's own title, or the question's prompt. */
  title: createTextSchema(LIMITS.titleLength).nullable(),
  /** Null selects the page's own speaker notes. */
  notes: createTextSchema(LIMITS.textLength).nullable(),
});

const pageDraftSlideSchema = draftSlideBaseSchema.extend({
  ...pageSlideShape,
  documentId: idSchema,
  pageId: idSchema,
});
export type PageDraftSlide = z.infer<typeof pageDraftSlideSchema>;

const questionDraftSlideSchema = draftSlideBaseSchema.extend(questionSlideShape);
export type QuestionDraftSlide = z.infer<typeof questionDraftSlideSchema>;

/** Test `slide.question` to narrow it. */
const draftSlideSchema = z.union([pageDraftSlideSchema, questionDraftSlideSchema]);
export type DraftSlide = z.infer<typeof draftSlideSchema>;

/** Measures the fields that `LIMITS.notesSizeBytes` covers. */
function measureOptionalBytes(slides: DraftSlide[]): number {
  const texts = slides.map(({ notes, key, entryFile, textBoxes, question }) => {
    const json = JSON.stringify({ key, entryFile, textBoxes, question });
    return (notes ?? '') + json.slice('{'.length, -'}'.length);
  });
  return new TextEncoder().encode(texts.join('')).length;
}

/** What the editor edits. The title and the slide list may be empty until publication. */
export const draftContentSchema = z.object({
  title: createTextSchema(LIMITS.titleLength),
  tags: tagsSchema,
  slides: z
    .array(draftSlideSchema)
    .max(LIMITS.slideCount, `A presentation can have up to ${LIMITS.slideCount} slides.`)
    .refine(
      (slides) => measureOptionalBytes(slides) <= LIMITS.notesSizeBytes,
      'This presentation has no room for more notes or text. Shorten those of some slides.',
    ),
  personalFields: z
    .array(personalFieldSchema)
    .max(LIMITS.personalFieldCount)
    .refine((fields) => new Set(fields.map(({ key }) => key)).size === fields.length),
  /** From this time nobody can present the presentation. Null means never. */
  expiresAt: timestampSchema.nullable(),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

export const publishableContentSchema = draftContentSchema
  .extend({
    title: titleSchema,
    slides: draftContentSchema.shape.slides
      .min(1, 'Add at least one slide.')
      .refine(
        (slides) => slides.some((slide) => !slide.question),
        'Add a slide from a document, for the cover.',
      )
      .refine((slides) => new Set(slides.map((slide) => slide.id)).size === slides.length),
  })
  .superRefine(
    ({ slides, personalFields }, context) => {
      const message = findSlidesProblem(slides, personalFields);
      if (message) context.addIssue({ code: 'custom', path: ['slides'], message });
    },
    { when: ({ issues }) => issues.length === 0 },
  );

/** Unpublished edits. `id` is the id of the presentation that they create or change. */
export const presentationDraftSchema = draftContentSchema.extend({
  id: idSchema,
  orgId: idSchema,
  createdBy: idSchema,
  updatedAt: timestampSchema,
});
export type PresentationDraft = z.infer<typeof presentationDraftSchema>;

/** What a version contains, independent of when it was published. */
export const versionContentSchema = z.object({
  title: z.string(),
  tags: z.array(z.string()),
  slides: z.array(slideSchema),
  personalFields: z.array(personalFieldSchema),
  expiresAt: timestampSchema.nullable(),
  /** The content version of each document that the slides came from, by document id. */
  documentVersions: z.record(idSchema, z.number().int().positive()),
  manifest: mediaFileSchema,
  cover: mediaFileSchema,
  /** The total size of the manifest and the files that it lists. */
  downloadSizeBytes: countSchema,
});
export type VersionContent = z.infer<typeof versionContentSchema>;

const publishedContentSchema = versionContentSchema.extend({
  version: z.number().int().positive(),
  publishedAt: timestampSchema,
});

/** Immutable. Its id is `getVersionId(presentationId, version)`. */
export const presentationVersionSchema = publishedContentSchema.extend({
  id: z.string(),
  orgId: idSchema,
  presentationId: idSchema,
  publishedBy: idSchema,
  changeNote: z.string(),
  /** The idempotency key of the request that published this version. */
  requestId: idSchema,
});
export type PresentationVersion = z.infer<typeof presentationVersionSchema>;

/** The newest version and its assignment. Until its first publication only the draft exists. */
export const presentationSchema = publishedContentSchema.extend({
  id: idSchema,
  orgId: idSchema,
  status: z.enum(['published', 'archived']),
  ...assignmentSchema.shape,
  createdBy: idSchema,
  updatedAt: timestampSchema,
});
export type Presentation = z.infer<typeof presentationSchema>;

export function getVersionId(presentationId: string, version: number): string {
  return `${presentationId}_${version}`;
}

export function isExpired({ expiresAt }: Pick<Presentation, 'expiresAt'>, time: number): boolean {
  return expiresAt !== null && expiresAt <= time;
}

/** False while a first file or a replacement is in progress. A failed replacement changes no page. */
export function canPublishPages({
  status,
  content,
}: Pick<LibraryDocument, 'status' | 'content'>): boolean {
  return content !== null && status !== 'uploading' && status !== 'converting';
}

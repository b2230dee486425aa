import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { emailSendSchema } from './records/email-send';
import { outcomeSchema, sessionSchema } from './records/session';
import { countDays, daySchema } from './report-days';

/** A list that exceeds its limit keeps its first rows. */
export const REPORT_LIMITS = {
  dayCount: 366,
  /** Without a `presentationId`. With one, the limit is `LIMITS.slideCount`. */
  slideCount: 100,
  lastSlideCount: 20,
  answerKeyCount: 200,
  presentationCount: 100,
  repCount: 200,
  answerValuesPerPage: 50,
} as const;

/** Days are in the organisation's time zone. A record must match every filter that is present. */
const reportFilterSchema = z
  .object({
    fromDay: daySchema,
    toDay: daySchema,
    presentationId: idSchema.nullish(),
    /** For a rep, the server replaces it with the caller's id and ignores `teamId`. */
    userId: idSchema.nullish(),
    /** The team's current members. */
    teamId: idSchema.nullish(),
    /** The presentations that have the tag now. */
    tag: z.string().min(1).max(LIMITS.tagLength).nullish(),
  })
  .refine(
    (range) => countDays(range) >= 1 && countDays(range) <= REPORT_LIMITS.dayCount,
    `Choose a range of 1 to ${REPORT_LIMITS.dayCount} days.`,
  );
export type ReportFilter = z.infer<typeof reportFilterSchema>;

const outcomeCountsSchema = z.record(outcomeSchema, countSchema);
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;

/** The statuses of a send that the mail server accepted. */
export const sentStatusSchema = z.enum(['sent', 'delivered', 'opened', 'bounced']);
export type SentStatus = z.infer<typeof sentStatusSchema>;

const emailCountsSchema = z.record(sentStatusSchema, countSchema);
export type EmailCounts = z.infer<typeof emailCountsSchema>;

const reportTotalsSchema = z.object({
  sessionCount: countSchema,
  /** The sum of the Sessions' `calculateDurationMs`. */
  durationMs: z.number(),
  outcomes: outcomeCountsSchema,
  /** Sends by their current status. */
  emails: emailCountsSchema,
});
export type ReportTotals = z.infer<typeof reportTotalsSchema>;

/** `name` is the empty string when the presentation or user no longer exists. */
const reportGroupSchema = reportTotalsSchema.extend({ id: idSchema, name: z.string() });
export type ReportGroup = z.infer<typeof reportGroupSchema>;

const reportSlideSchema = z.object({
  presentationId: idSchema,
  presentationTitle: z.string(),
  slideId: idSchema,
  /** As in the latest Session that viewed the slide. */
  title: z.string(),
  /** The Sessions that viewed the slide. */
  sessionCount: countSchema,
  totalMs: z.number(),
  /** The Sessions that ended on the slide. */
  stopCount: countSchema,
});
export type ReportSlide = z.infer<typeof reportSlideSchema>;

export const reportSchema = z.object({
  generatedAt: timestampSchema,
  timeZone: z.string(),
  totals: reportTotalsSchema,
  /** For `getPreviousRange(filter)`. */
  previousTotals: reportTotalsSchema,
  /** Every day of the range, in order. */
  days: z.array(z.object({ day: daySchema, sessionCount: countSchema })),
  /** By descending average dwell. */
  slides: z.array(reportSlideSchema),
  /** The slides on which a Session ended, by descending `stopCount`. */
  lastSlides: z.array(reportSlideSchema),
  /** By descending `sessionCount`, as are `presentations` and `reps`. */
  answerKeys: z.array(z.object({ key: z.string(), sessionCount: countSchema })),
  presentations: z.array(reportGroupSchema),
  reps: z.array(reportGroupSchema),
  /** The length of each list before `REPORT_LIMITS` was applied. */
  rowCounts: z.record(z.enum(['slides', 'answerKeys', 'presentations', 'reps']), countSchema),
});
export type Report = z.infer<typeof reportSchema>;

const answerValueSchema = z.object({ value: z.string(), sessionCount: countSchema });
export type AnswerValue = z.infer<typeof answerValueSchema>;

export const reportSessionSchema = sessionSchema
  .pick({
    id: true,
    userId: true,
    presentationId: true,
    presentationTitle: true,
    presentationVersion: true,
    clientName: true,
    clientCompany: true,
    clientEmail: true,
    startedAt: true,
    outcome: true,
    notes: true,
    slideCount: true,
  })
  .extend({
    repName: z.string(),
    durationMs: z.number(),
    viewedSlideCount: countSchema,
    lastSlideTitle: z.string(),
    /** One for each key, with its last value. */
    answers: z.array(z.object({ key: z.string(), value: z.string() })),
  });
export type ReportSession = z.infer<typeof reportSessionSchema>;

export const reportEmailSchema = emailSendSchema
  .pick({
    id: true,
    userId: true,
    to: true,
    toName: true,
    subject: true,
    opens: true,
    firstOpenedAt: true,
  })
  .extend({
    repName: z.string(),
    status: sentStatusSchema,
    sentAt: timestampSchema,
    itemTitles: z.array(z.string()),
  });
export type ReportEmail = z.infer<typeof reportEmailSchema>;

const recordCursorSchema = z.object({ time: timestampSchema, id: idSchema });
export type RecordCursor = z.infer<typeof recordCursorSchema>;

const exportInputSchema = z.object({
  filter: reportFilterSchema,
  cursor: recordCursorSchema.nullish(),
});

/** Part of `callables`. A list continues from `nextCursor` until it is null; a page can be empty. */
export const reportCallables = {
  getReport: { input: z.object({ filter: reportFilterSchema }), output: reportSchema },

  /** The non-blank values of one captured key, by descending `sessionCount`, then newest first. */
  listAnswerValues: {
    input: z.object({
      filter: reportFilterSchema,
      key: z.string().max(2 * LIMITS.captureKeyLength),
      cursor: countSchema.nullish(),
    }),
    output: z.object({
      values: z.array(answerValueSchema),
      /** The number of distinct values on all pages. */
      valueCount: countSchema,
      nextCursor: countSchema.nullable(),
    }),
  },

  /** Newest first. */
  listReportSessions: {
    input: exportInputSchema,
    output: z.object({
      sessions: z.array(reportSessionSchema),
      nextCursor: recordCursorSchema.nullable(),
    }),
  },

  /** Newest first. */
  listReportEmails: {
    input: exportInputSchema,
    output: z.object({
      emails: z.array(reportEmailSchema),
      nextCursor: recordCursorSchema.nullable(),
    }),
  },

  /** Starts to recompute the aggregates in the background, unless that is under way. For administrators. */
  rebuildReports: { input: z.object({}), output: z.object({}) },
};

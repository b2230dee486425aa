import {
  calculateAverageDurationMs,
  calculateAverageDwellMs,
  calculateOpenRate,
  calculatePositiveShare,
  countSentEmails,
  getPreviousRange,
  type ReportTotals,
} from '@deckroam/domain';

import type { CsvRow } from './csv';
import { getPresentationName, getRepName, getSlideName } from './figures';
import { convertToSeconds, createTimeFormatter } from './record-rows';
import { FILTER_LABELS, FILTER_NAMES } from './report-selection';
import type { LoadedReport } from './report-store';

const TOTALS_HEADER = [
  'Meetings',
  'Positive',
  'Neutral',
  'Negative',
  'No outcome',
  'Positive (%)',
  'Average length (seconds)',
  'Emails sent',
  'Emails opened',
  'Emails bounced',
  'Open rate (%)',
];

function convertToPercent(share: number | null): number | null {
  return share === null ? null : Math.round(share * 1000) / 10;
}

function createTotalsRow(name: string, totals: ReportTotals): CsvRow {
  const { outcomes, emails } = totals;
  const averageDurationMs = calculateAverageDurationMs(totals);
  return [
    name,
    totals.sessionCount,
    outcomes.positive,
    outcomes.neutral,
    outcomes.negative,
    outcomes.none,
    convertToPercent(calculatePositiveShare(outcomes)),
    averageDurationMs === null ? null : convertToSeconds(averageDurationMs),
    countSentEmails(emails),
    emails.opened,
    emails.bounced,
    convertToPercent(calculateOpenRate(emails)),
  ];
}

/** Starts with a blank row, and says so when the server left rows out. */
function createTable(header: CsvRow, rows: CsvRow[], rowCount = rows.length): CsvRow[] {
  const note = rowCount > rows.length ? [[`First ${rows.length} of ${rowCount}`]] : [];
  return [[], header, ...rows, ...note];
}

/** The filter, then one table for each section of the report. */
export function createSummaryRows({ scope, selection, filter, report }: LoadedReport): CsvRow[] {
  const previousRange = getPreviousRange(filter);
  const { rowCounts } = report;
  return [
    ['Deckroam report', scope === 'own' ? 'Your own figures' : 'Organisation'],
    ['Period', filter.fromDay, filter.toDay],
    ['Previous period', previousRange.fromDay, previousRange.toDay],
    ['Time zone', report.timeZone],
    ['Figures as of', createTimeFormatter(report.timeZone)(report.generatedAt)],
    ...FILTER_NAMES.flatMap((name) =>
      selection[name] ? [[`${FILTER_LABELS[name].title} filter`, selection[name].label]] : [],
    ),
    ...createTable(
      ['Totals', ...TOTALS_HEADER],
      [
        createTotalsRow('This period', report.totals),
        createTotalsRow('Previous period', report.previousTotals),
      ],
    ),
    ...createTable(
      ['Presentation', ...TOTALS_HEADER],
      report.presentations.map((group) => createTotalsRow(getPresentationName(group.name), group)),
      rowCounts.presentations,
    ),
    ...createTable(
      ['Rep', ...TOTALS_HEADER],
      report.reps.map((group) => createTotalsRow(getRepName(group.name), group)),
      rowCounts.reps,
    ),
    ...createTable(
      ['Slide', 'Presentation', 'Meetings', 'Average time (seconds)'],
      report.slides.map((slide) => [
        getSlideName(slide.title),
        getPresentationName(slide.presentationTitle),
        slide.sessionCount,
        convertToSeconds(calculateAverageDwellMs(slide)),
      ]),
      rowCounts.slides,
    ),
    ...createTable(
      ['Most common last slides', 'Presentation', 'Meetings'],
      report.lastSlides.map((slide) => [
        getSlideName(slide.title),
        getPresentationName(slide.presentationTitle),
        slide.stopCount,
      ]),
    ),
    ...createTable(
      ['Answer', 'Meetings'],
      report.answerKeys.map(({ key, sessionCount }) => [key, sessionCount]),
      rowCounts.answerKeys,
    ),
    ...createTable(
      ['Day', 'Meetings'],
      report.days.map(({ day, sessionCount }) => [day, sessionCount]),
    ),
  ];
}

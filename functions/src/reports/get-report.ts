import {
  calculateAverageDwellMs,
  type DayRange,
  getPreviousRange,
  LIMITS,
  listDays,
  type ParsedInput,
  type Report,
  REPORT_LIMITS,
  type ReportSlide,
  type ReportTotals,
  type User,
} from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { hashText } from './facts';
import type { PageContent } from './page-content';
import { parseSlideViews } from './record-content';
import { getTimeBounds, type ReportScope, resolveScope } from './report-scope';
import { ReportTally, type SlideTally } from './report-tally';
import { readSampleField } from './sample-sessions';
import { assertScanWithinLimit, scanPages } from './scan-pages';
import type { ServerContext } from '../server-context';

/** Returns the `limit` rows with the highest score. Ties are ordered by `getKey`. */
function selectTopRows<Row>(
  rows: Row[],
  limit: number,
  getScore: (row: Row) => number,
  getKey: (row: Row) => string,
): Row[] {
  const compareRows = (first: Row, second: Row) =>
    getScore(second) - getScore(first) || getKey(first).localeCompare(getKey(second));
  return rows.toSorted(compareRows).slice(0, limit);
}

function selectTopGroups(totalsById: Map<string, ReportTotals>, limit: number) {
  const groups = [...totalsById].map(([id, totals]) => ({ id, ...totals }));
  return selectTopRows(
    groups,
    limit,
    ({ sessionCount }) => sessionCount,
    ({ id }) => id,
  );
}

function selectTopSlides(
  slides: SlideTally[],
  limit: number,
  getScore: (slide: SlideTally) => number,
): SlideTally[] {
  return selectTopRows(slides, limit, getScore, (slide) => slide.presentationId + slide.slideHash);
}

function selectTopAnswerKeys(sessionCountsByKey: Map<string, number>) {
  return selectTopRows(
    [...sessionCountsByKey].map(([key, sessionCount]) => ({ key, sessionCount })),
    REPORT_LIMITS.answerKeyCount,
    ({ sessionCount }) => sessionCount,
    ({ key }) => key,
  );
}

/** Omits a slide whose sample Session has been deleted since its fact was read. */
function describeSlides(
  scope: ReportScope,
  slideViewsBySession: Map<string, unknown>,
  slides: SlideTally[],
): ReportSlide[] {
  return slides.flatMap(({ slideHash, sample, ...figures }) => {
    const views = parseSlideViews(slideViewsBySession.get(sample.sessionId)).values();
    const view = [...views].find(({ slideId }) => hashText(slideId) === slideHash);
    if (!view) return [];
    const presentationTitle = scope.presentations.getName(figures.presentationId);
    return { ...figures, presentationTitle, slideId: view.slideId, title: view.title };
  });
}

/** Reads only the summaries of the pages that precede `range`. */
async function tallyPages(
  firestore: Firestore,
  scope: ReportScope,
  range: DayRange,
): Promise<ReportTally> {
  const { startTime: rangeStartTime, endTime } = getTimeBounds(range);
  const { startTime } = getTimeBounds(getPreviousRange(range));
  await assertScanWithinLimit(firestore, scope, { startTime, endTime });
  const scans = [
    { startTime: rangeStartTime, endTime, includesDetails: true },
    { startTime, endTime: rangeStartTime, includesDetails: false },
  ];
  const tally = new ReportTally(scope, range);
  const addPage = (content: PageContent) => tally.addPage(content);
  await Promise.all(scans.map((scan) => scanPages(firestore, scope, scan, addPage)));
  return tally;
}

export async function getReport(
  { firestore, getTime }: ServerContext,
  caller: User,
  { filter }: ParsedInput<'getReport'>,
): Promise<Report> {
  const scope = await resolveScope(firestore, caller, filter);
  const tally = await tallyPages(firestore, scope, filter);

  const allSlides = tally.listSlides();
  const slideLimit = filter.presentationId ? LIMITS.slideCount : REPORT_LIMITS.slideCount;
  const slides = selectTopSlides(allSlides, slideLimit, calculateAverageDwellMs);
  const lastSlides = selectTopSlides(
    allSlides.filter(({ stopCount }) => stopCount > 0),
    REPORT_LIMITS.lastSlideCount,
    ({ stopCount }) => stopCount,
  );
  const presentations = selectTopGroups(
    tally.totalsByPresentation,
    REPORT_LIMITS.presentationCount,
  );
  const reps = selectTopGroups(tally.totalsByUser, REPORT_LIMITS.repCount);

  const listedSlides = [...slides, ...lastSlides];
  const samples = listedSlides.map(({ sample }) => sample);
  const [slideViewsBySession] = await Promise.all([
    readSampleField(firestore, samples, 'slideViews'),
    scope.users.loadNames(reps.map(({ id }) => id)),
    scope.presentations.loadNames([
      ...presentations.map(({ id }) => id),
      ...listedSlides.map(({ presentationId }) => presentationId),
    ]),
  ]);

  return {
    generatedAt: getTime(),
    timeZone: scope.timeZone,
    totals: tally.totals,
    previousTotals: tally.previousTotals,
    days: listDays(filter).map((day) => ({
      day,
      sessionCount: tally.sessionCountsByDay.get(day) ?? 0,
    })),
    slides: describeSlides(scope, slideViewsBySession, slides),
    lastSlides: describeSlides(scope, slideViewsBySession, lastSlides),
    answerKeys: selectTopAnswerKeys(tally.sessionCountsByKey),
    presentations: presentations.map((row) => ({
      ...row,
      name: scope.presentations.getName(row.id),
    })),
    reps: reps.map((row) => ({ ...row, name: scope.users.getName(row.id) })),
    rowCounts: {
      slides: allSlides.length,
      answerKeys: tally.sessionCountsByKey.size,
      presentations: tally.totalsByPresentation.size,
      reps: tally.totalsByUser.size,
    },
  };
}

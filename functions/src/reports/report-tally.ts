import { type DayRange, getPreviousRange, isDayInRange, type ReportTotals } from '@deckroam/domain';

import type { Block } from './column-block';
import type { SendFact, SessionFact } from './facts';
import { type PageContent, readBlock } from './page-content';
import { matchesRecord, type ReportScope } from './report-scope';
import { type Sample, selectLatestSample } from './sample-sessions';

export interface SlideTally {
  presentationId: string;
  slideHash: string;
  sample: Sample;
  sessionCount: number;
  totalMs: number;
  stopCount: number;
}

function createTotals(): ReportTotals {
  return {
    sessionCount: 0,
    durationMs: 0,
    outcomes: { positive: 0, neutral: 0, negative: 0, none: 0 },
    emails: { sent: 0, delivered: 0, opened: 0, bounced: 0 },
  };
}

function getOrCreate<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  const storedValue = map.get(key);
  if (storedValue) return storedValue;
  const value = create();
  map.set(key, value);
  return value;
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Sums facts, in any order, into the figures of `range` and the totals of the previous range. */
export class ReportTally {
  readonly totals = createTotals();
  readonly previousTotals = createTotals();
  readonly totalsByPresentation = new Map<string, ReportTotals>();
  readonly totalsByUser = new Map<string, ReportTotals>();
  readonly sessionCountsByDay = new Map<string, number>();
  readonly sessionCountsByKey = new Map<string, number>();
  /** By presentation id, then by slide hash: a slide id is unique only in its presentation. */
  private readonly slides = new Map<string, Map<string, SlideTally>>();
  private readonly previousRange: DayRange;

  constructor(
    private readonly scope: ReportScope,
    private readonly range: DayRange,
  ) {
    this.previousRange = getPreviousRange(range);
  }

  /** `content` needs its Sessions' details only if it has Sessions in `range`. */
  addPage(content: PageContent): void {
    this.addSessions(
      readBlock(content, 'sessions', 'summary'),
      readBlock(content, 'sessions', 'details'),
    );
    this.addSends(readBlock(content, 'emailSends', 'summary'));
  }

  listSlides(): SlideTally[] {
    return [...this.slides.values()].flatMap((slides) => [...slides.values()]);
  }

  private addSessions(
    { rowCount, columns }: Block<SessionFact['summary']>,
    { columns: details }: Block<SessionFact['details']>,
  ): void {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const userId = columns.userId(rowIndex);
      const presentationId = columns.presentationId(rowIndex);
      if (!matchesRecord(this.scope, userId, [presentationId])) continue;
      const startedAt = columns.time(rowIndex);
      const day = this.scope.getDay(startedAt);
      for (const totals of this.listAffectedTotals(day, userId, [presentationId])) {
        totals.sessionCount++;
        totals.durationMs += columns.durationMs(rowIndex);
        totals.outcomes[columns.outcome(rowIndex)]++;
      }
      if (!isDayInRange(day, this.range)) continue;

      incrementCount(this.sessionCountsByDay, day);
      for (const key of details.answerKeys(rowIndex)) incrementCount(this.sessionCountsByKey, key);
      this.addSlideViews(
        presentationId,
        { sessionId: details.id(rowIndex), startedAt },
        {
          slideHashes: details.slideHashes(rowIndex),
          dwellsMs: details.dwellsMs(rowIndex),
          lastSlideHash: details.lastSlideHash(rowIndex),
        },
      );
    }
  }

  private addSlideViews(
    presentationId: string,
    sample: Sample,
    {
      slideHashes,
      dwellsMs,
      lastSlideHash,
    }: Pick<SessionFact['details'], 'slideHashes' | 'dwellsMs' | 'lastSlideHash'>,
  ): void {
    const slides = getOrCreate(this.slides, presentationId, () => new Map<string, SlideTally>());
    slideHashes.forEach((slideHash, index) => {
      const slide = getOrCreate(slides, slideHash, () => ({
        presentationId,
        slideHash,
        sample,
        sessionCount: 0,
        totalMs: 0,
        stopCount: 0,
      }));
      slide.sample = selectLatestSample(slide.sample, sample);
      slide.sessionCount++;
      slide.totalMs += dwellsMs[index] as number;
      if (slideHash === lastSlideHash) slide.stopCount++;
    });
  }

  private addSends({ rowCount, columns }: Block<SendFact['summary']>): void {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const userId = columns.userId(rowIndex);
      const presentationIds = columns.presentationIds(rowIndex);
      if (!matchesRecord(this.scope, userId, presentationIds)) continue;
      const day = this.scope.getDay(columns.time(rowIndex));
      const selectedIds = presentationIds.filter((id) => this.scope.presentations.includes(id));
      for (const totals of this.listAffectedTotals(day, userId, selectedIds)) {
        totals.emails[columns.status(rowIndex)]++;
      }
    }
  }

  private listAffectedTotals(day: string, userId: string, presentationIds: string[]) {
    if (isDayInRange(day, this.previousRange)) return [this.previousTotals];
    if (!isDayInRange(day, this.range)) return [];
    return [
      this.totals,
      getOrCreate(this.totalsByUser, userId, createTotals),
      ...presentationIds.map((id) => getOrCreate(this.totalsByPresentation, id, createTotals)),
    ];
  }
}

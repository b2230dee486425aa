import type { DayRange, Report } from '@deckroam/domain';

const DAYS_PER_WEEK = 7;

export interface DayBar extends DayRange {
  sessionCount: number;
}

/**
 * Returns a bar for each day if `maximumBarCount` allows it, otherwise for each seven days. Weeks
 * are counted back from the last day, so that only the first can be incomplete.
 */
export function createDayBars(days: Report['days'], maximumBarCount: number): DayBar[] {
  const daysPerBar = days.length > maximumBarCount ? DAYS_PER_WEEK : 1;
  const bars: DayBar[] = [];
  days.forEach(({ day, sessionCount }, index) => {
    const bar = bars.at(-1);
    if (!bar || (days.length - index) % daysPerBar === 0) {
      bars.push({ fromDay: day, toDay: day, sessionCount });
    } else {
      bar.toDay = day;
      bar.sessionCount += sessionCount;
    }
  });
  return bars;
}

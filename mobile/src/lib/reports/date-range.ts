import type { DayRange } from '@deckroam/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

/** Each takes the organisation's current day, as a local date. */
export const RANGE_PRESETS = {
  Today: (today) => [today, today],
  'Last 7 days': (today) => [subDays(today, 6), today],
  'Last 30 days': (today) => [subDays(today, 29), today],
  'Last 90 days': (today) => [subDays(today, 89), today],
  'This month': (today) => [startOfMonth(today), today],
  'Last month': (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  'This quarter': (today) => [startOfQuarter(today), today],
  'Last 365 days': (today) => [subDays(today, 364), today],
} satisfies Record<string, (today: Date) => [Date, Date]>;

export type RangePreset = keyof typeof RANGE_PRESETS;
export type RangeChoice = RangePreset | DayRange;

/** Returns the calendar day that `date` has on this phone, as the date picker shows it. */
export function formatIsoDay(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function resolveRange(choice: RangeChoice, today: string): DayRange {
  if (typeof choice !== 'string') return choice;
  const [firstDate, lastDate] = RANGE_PRESETS[choice](parseISO(today));
  return { fromDay: formatIsoDay(firstDate), toDay: formatIsoDay(lastDate) };
}

export function formatRange({ fromDay, toDay }: DayRange): string {
  const [firstDate, lastDate] = [parseISO(fromDay), parseISO(toDay)];
  const lastLabel = format(lastDate, 'd MMM yyyy');
  if (fromDay === toDay) return lastLabel;
  return `${format(firstDate, isSameYear(firstDate, lastDate) ? 'd MMM' : 'd MMM yyyy')} – ${lastLabel}`;
}

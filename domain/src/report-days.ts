import { z } from 'zod';

import { DAY_MS } from './limits';

/** A calendar day as `YYYY-MM-DD`. Days sort as strings. */
export const daySchema = z.iso.date().refine((day) => day >= '2000' && day < '3000');

/** Includes both ends. */
export interface DayRange {
  fromDay: string;
  toDay: string;
}

export function shiftDay(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDays({ fromDay, toDay }: DayRange): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS + 1;
}

export function listDays(range: DayRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDay(range.fromDay, index));
}

export function isDayInRange(day: string, { fromDay, toDay }: DayRange): boolean {
  return fromDay <= day && day <= toDay;
}

/** Returns the range of the same length that ends on the day before `range`. */
export function getPreviousRange(range: DayRange): DayRange {
  return {
    fromDay: shiftDay(range.fromDay, -countDays(range)),
    toDay: shiftDay(range.fromDay, -1),
  };
}

/** Returns a function that gives the day of a timestamp in the IANA zone `timeZone`. */
export function createDayFormatter(timeZone: string): (time: number) => string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (time) => {
    const [month, day, year] = format.format(time).split('/');
    return `${year}-${month}-${day}`;
  };
}

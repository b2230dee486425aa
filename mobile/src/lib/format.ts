import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatPeopleCount(count: number): string {
  return count === 1 ? '1 person' : `${count} people`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = sizeBytes / 1024 ** 2;
  if (megabytes < 1000) return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
  return `${(megabytes / 1024).toFixed(1)} GB`;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatDay(time: number, currentTime: number): string {
  if (isSameDay(time, currentTime)) return 'Today';
  if (isSameDay(time, subDays(currentTime, 1))) return 'Yesterday';
  return format(time, isSameYear(time, currentTime) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

export function formatDayAndTime(time: number, currentTime: number): string {
  return `${formatDay(time, currentTime)}, ${format(time, 'HH:mm')}`;
}

export function formatAge(time: number, currentTime: number): string {
  const minutes = differenceInMinutes(currentTime, time);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return `${formatCount(Math.floor(minutes / (24 * 60)), 'day')} ago`;
}

import { countSentEmails, type EmailCounts } from '@deckroam/domain';

export interface Change {
  direction: 'up' | 'down' | 'none';
  /** The size of the change, without its sign. */
  label: string;
}

export function formatTotal(count: number): string {
  return count.toLocaleString('en-GB');
}

export function formatPercent(share: number): string {
  return `${Math.round(share * 100)}%`;
}

function createChange(difference: number, label: string): Change {
  if (difference === 0) return { direction: 'none', label: 'No change' };
  return { direction: difference > 0 ? 'up' : 'down', label };
}

/** A change from zero has no percentage, so it is given as a count. */
export function compareCounts(count: number, previousCount: number): Change {
  const difference = count - previousCount;
  if (previousCount === 0) return createChange(difference, formatTotal(count));
  const percent = Math.round((100 * Math.abs(difference)) / previousCount);
  return createChange(difference, percent === 0 ? '<1%' : `${formatTotal(percent)}%`);
}

/** Returns the change in percentage points, or null when either period has no share. */
export function compareShares(share: number | null, previousShare: number | null): Change | null {
  if (share === null || previousShare === null) return null;
  const difference = Math.round(share * 100) - Math.round(previousShare * 100);
  const size = Math.abs(difference);
  return createChange(difference, `${size} ${size === 1 ? 'point' : 'points'}`);
}

export function getPresentationName(name: string): string {
  return name || 'Deleted presentation';
}

export function getRepName(name: string): string {
  return name || 'Former colleague';
}

export function getSlideName(title: string): string {
  return title || 'Untitled slide';
}

/** Includes bounces, unlike the open rate's denominator. */
export function countEmails(emails: EmailCounts): number {
  return countSentEmails(emails) + emails.bounced;
}

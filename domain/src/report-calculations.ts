import type { EmailCounts, OutcomeCounts, ReportSlide, ReportTotals } from './reports';

function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

/** The denominator of the open rate, which leaves out bounces. */
export function countSentEmails({ sent, delivered, opened }: EmailCounts): number {
  return sent + delivered + opened;
}

/** Returns a fraction, or null when nothing was sent. */
export function calculateOpenRate(emails: EmailCounts): number | null {
  return calculateRatio(emails.opened, countSentEmails(emails));
}

/** Returns a fraction that leaves out the outcome `none`, or null when no other outcome occurs. */
export function calculatePositiveShare({
  positive,
  neutral,
  negative,
}: OutcomeCounts): number | null {
  return calculateRatio(positive, positive + neutral + negative);
}

export function calculateAverageDwellMs(
  slide: Pick<ReportSlide, 'totalMs' | 'sessionCount'>,
): number {
  return calculateRatio(slide.totalMs, slide.sessionCount) ?? 0;
}

/** Returns null when there is no Session. */
export function calculateAverageDurationMs(totals: ReportTotals): number | null {
  return calculateRatio(totals.durationMs, totals.sessionCount);
}

import { createHash } from 'node:crypto';

import { calculateDurationMs, type Outcome, type Session, type User } from '@deckroam/domain';

const SUBJECT_LENGTH = 255;
const DESCRIPTION_LENGTH = 32_000;

const OUTCOME_LABELS: Record<Outcome, string> = {
  positive: 'Positive',
  neutral: 'Neutral',
  negative: 'Negative',
  none: 'Not recorded',
};

/** Ends the Subject and identifies the Session. Hexadecimal, because SOQL ignores case. */
export function getTaskMarker(sessionId: string): string {
  return `[Deckroam ${createHash('sha256').update(sessionId).digest('hex').slice(0, 12)}]`;
}

/** Keeps at most `maximumLength` UTF-16 code units, which is how Salesforce measures text. */
function fitText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength) return text;
  return `${text.slice(0, maximumLength - 1).replace(/\p{Cs}$/u, '')}…`;
}

function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

function formatIsoDate(time: number, timeZone: string): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const parts = new Intl.DateTimeFormat('en-GB', options).formatToParts(time);
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

function formatMinutesAndSeconds(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

/** The slides come last, so that they are the first to be truncated. */
function describeSession(session: Session, rep: User, timeZone: string): string {
  const dateOptions = { timeZone, dateStyle: 'long', timeStyle: 'short' } as const;
  const overview = [
    `Presentation: ${session.presentationTitle} (version ${session.presentationVersion})`,
    `Presented by: ${rep.displayName} (${rep.email})`,
    `Date: ${new Date(session.startedAt).toLocaleString('en-GB', dateOptions)} (${timeZone})`,
    `Duration: ${formatMinutesAndSeconds(calculateDurationMs(session))}`,
    `Slides viewed: ${session.slideViews.length} of ${session.slideCount}`,
    `Outcome: ${OUTCOME_LABELS[session.outcome]}`,
  ];
  const sections = {
    Notes: session.notes.trim(),
    Answers: session.captures.map(({ key, value }) => `- ${key}: ${value}`).join('\n'),
    Slides: session.slideViews
      .map(({ title, ms }) => `- ${title || 'Untitled slide'}: ${formatMinutesAndSeconds(ms)}`)
      .join('\n'),
  };
  const details = Object.entries(sections)
    .filter(([, text]) => text !== '')
    .map(([heading, text]) => `${heading}\n${text}`);
  return [overview.join('\n'), ...details].join('\n\n');
}

/** Returns the Task's fields that describe `session`. An unknown `requestedTimeZone` means UTC. */
export function createTaskContent(session: Session, rep: User, requestedTimeZone: string) {
  const timeZone = resolveTimeZone(requestedTimeZone);
  const marker = getTaskMarker(session.id);
  const title = `Meeting: ${session.presentationTitle.replace(/\s+/g, ' ')}`;
  return {
    Subject: `${fitText(title, SUBJECT_LENGTH - marker.length - 1)} ${marker}`,
    Description: fitText(describeSession(session, rep, timeZone), DESCRIPTION_LENGTH),
    ActivityDate: formatIsoDate(session.startedAt, timeZone),
  };
}

import { createDayFormatter, type ReportEmail, type ReportSession } from '@deckroam/domain';

import { findSupportedTimeZone } from '@/lib/admin/time-zones';

import { createAnswerCell, type CsvRow } from './csv';
import { getRepName } from './figures';

/**
 * Returns a formatter to `yyyy-MM-dd HH:mm`, which a spreadsheet reads as a date in any locale.
 * If the phone lacks `timeZone`, each time is in UTC, and says so.
 */
export function createTimeFormatter(timeZone: string): (time: number) => string {
  const supportedTimeZone = findSupportedTimeZone(timeZone);
  const suffix = supportedTimeZone ? '' : ' UTC';
  const formatDay = createDayFormatter(supportedTimeZone ?? 'UTC');
  const clockFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: supportedTimeZone ?? 'UTC',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return (time) => `${formatDay(time)} ${clockFormat.format(time)}${suffix}`;
}

export function convertToSeconds(durationMs: number): number {
  return Math.round(durationMs / 1000);
}

export function listAnswerKeys(sessions: ReportSession[]): string[] {
  return [...new Set(sessions.flatMap(({ answers }) => answers.map(({ key }) => key)))].sort();
}

/** A header, then a row for each Session, with a column for each answer key. */
export function createSessionRows(sessions: ReportSession[], timeZone: string): CsvRow[] {
  const formatTime = createTimeFormatter(timeZone);
  const answerKeys = listAnswerKeys(sessions);
  const header = [
    `Started (${timeZone})`,
    'Rep',
    'Presentation',
    'Version',
    'Client',
    'Company',
    'Client email',
    'Outcome',
    'Length (seconds)',
    'Slides viewed',
    'Slides in total',
    'Last slide',
    'Notes',
    ...answerKeys,
  ];
  const rows = sessions.map((session) => {
    const answers = new Map(
      session.answers.map(({ key, value }) => [key, createAnswerCell(value)]),
    );
    return [
      formatTime(session.startedAt),
      getRepName(session.repName),
      session.presentationTitle,
      session.presentationVersion,
      session.clientName,
      session.clientCompany,
      session.clientEmail,
      session.outcome,
      convertToSeconds(session.durationMs),
      session.viewedSlideCount,
      session.slideCount,
      session.lastSlideTitle,
      session.notes,
      ...answerKeys.map((key) => answers.get(key) ?? null),
    ];
  });
  return [header, ...rows];
}

export function createEmailRows(emails: ReportEmail[], timeZone: string): CsvRow[] {
  const formatTime = createTimeFormatter(timeZone);
  const header = [
    `Sent (${timeZone})`,
    'Rep',
    'To',
    'Name',
    'Subject',
    'Contents',
    'Status',
    'Opens',
    `First opened (${timeZone})`,
  ];
  const rows = emails.map((email) => [
    formatTime(email.sentAt),
    getRepName(email.repName),
    email.to,
    email.toName,
    email.subject,
    email.itemTitles.join('\n'),
    email.status,
    email.opens,
    email.firstOpenedAt === null ? null : formatTime(email.firstOpenedAt),
  ]);
  return [header, ...rows];
}

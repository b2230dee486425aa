import {
  AppError,
  calculateDurationMs,
  type CallableOutput,
  type ParsedInput,
  REPORT_LIMITS,
  reportCallables,
  type ReportFilter,
  type User,
} from '@deckroam/domain';

import type { FakeServer } from './fake-server';
import {
  calculateDirectAnswerValues,
  calculateDirectReport,
  type ReportRecords,
  selectRecords,
} from '../../domain/test-support/direct-report';

function readRecords(server: FakeServer, user: User): ReportRecords {
  return {
    timeZone: server.requireRecord('organisations', user.orgId).timeZone,
    users: server.listRecords('users'),
    presentations: server.listRecords('presentations'),
    sessions: server.listRecords('sessions'),
    sends: server.listRecords('emailSends'),
  };
}

function restrictFilter(user: User, filter: ReportFilter): ReportFilter {
  return user.role === 'rep' ? { ...filter, userId: user.id, teamId: null } : filter;
}

function getRepName(server: FakeServer, userId: string): string {
  return server.getRecord('users', userId)?.displayName ?? '';
}

export function getReport(server: FakeServer, user: User, { filter }: ParsedInput<'getReport'>) {
  return calculateDirectReport(readRecords(server, user), restrictFilter(user, filter));
}

export function listAnswerValues(
  server: FakeServer,
  user: User,
  { filter, key, cursor }: ParsedInput<'listAnswerValues'>,
): CallableOutput<'listAnswerValues'> {
  const records = readRecords(server, user);
  const values = calculateDirectAnswerValues(records, restrictFilter(user, filter), key);
  const endIndex = (cursor ?? 0) + REPORT_LIMITS.answerValuesPerPage;
  return {
    values: values.slice(cursor ?? 0, endIndex),
    valueCount: values.length,
    nextCursor: endIndex < values.length ? endIndex : null,
  };
}

/** Returns everything in one page. */
export function listReportSessions(
  server: FakeServer,
  user: User,
  { filter }: ParsedInput<'listReportSessions'>,
): CallableOutput<'listReportSessions'> {
  const { sessions } = selectRecords(readRecords(server, user), restrictFilter(user, filter));
  return reportCallables.listReportSessions.output.parse({
    sessions: sessions.map((session) => ({
      ...session,
      repName: getRepName(server, session.userId),
      durationMs: calculateDurationMs(session),
      viewedSlideCount: session.slideViews.length,
      lastSlideTitle:
        session.slideViews.find(({ slideId }) => slideId === session.lastSlideId)?.title ?? '',
      answers: session.captures,
    })),
    nextCursor: null,
  });
}

/** Returns everything in one page. */
export function listReportEmails(
  server: FakeServer,
  user: User,
  { filter }: ParsedInput<'listReportEmails'>,
): CallableOutput<'listReportEmails'> {
  const { sends } = selectRecords(readRecords(server, user), restrictFilter(user, filter));
  return reportCallables.listReportEmails.output.parse({
    emails: sends.map((send) => ({
      ...send,
      repName: getRepName(server, send.userId),
      itemTitles: send.items.map(({ title }) => title),
    })),
    nextCursor: null,
  });
}

/** The fake has no aggregates, so only the permission check remains. */
export function rebuildReports(user: User): CallableOutput<'rebuildReports'> {
  if (user.role !== 'admin') throw new AppError('permission-denied', `role is ${user.role}`);
  return {};
}

import {
  type AnswerValue,
  calculateAverageDwellMs,
  calculateDurationMs,
  createDayFormatter,
  type DayRange,
  type EmailSend,
  getPreviousRange,
  isDayInRange,
  listDays,
  type Presentation,
  type Report,
  type ReportFilter,
  type ReportSlide,
  type ReportTotals,
  type Session,
  type User,
} from '../src';

/** The input of the direct calculation, which shares no code with the server's aggregates. */
export interface ReportRecords {
  timeZone: string;
  users: Pick<User, 'id' | 'displayName' | 'teamIds'>[];
  presentations: Pick<Presentation, 'id' | 'title' | 'tags'>[];
  sessions: Session[];
  sends: EmailSend[];
}

function listDistinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

function sortBySessionCount<Row extends { sessionCount: number }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => second.sessionCount - first.sessionCount);
}

function listPresentationIds(send: EmailSend): string[] {
  return send.items.filter(({ kind }) => kind === 'presentation').map(({ id }) => id);
}

/** Returns the Sessions and sends that match `filter`, newest first. */
export function selectRecords(records: ReportRecords, filter: ReportFilter) {
  const formatDay = createDayFormatter(records.timeZone);
  const matchesTime = (time: number | null) =>
    time !== null && isDayInRange(formatDay(time), filter);
  const matchesUser = (id: string) =>
    (!filter.userId || filter.userId === id) &&
    (!filter.teamId ||
      records.users.some((user) => user.id === id && user.teamIds.includes(filter.teamId ?? '')));
  const matchesPresentation = (id: string) =>
    (!filter.presentationId || filter.presentationId === id) &&
    (!filter.tag ||
      records.presentations.some((item) => item.id === id && item.tags.includes(filter.tag ?? '')));

  const sessions = records.sessions
    .filter((session) => matchesUser(session.userId) && matchesTime(session.startedAt))
    .filter((session) => matchesPresentation(session.presentationId))
    .sort((first, second) => second.startedAt - first.startedAt);
  const sends = records.sends
    .filter((send) => matchesUser(send.userId) && matchesTime(send.sentAt))
    .filter((send) => send.status !== 'queued' && send.status !== 'failed')
    .filter(
      (send) =>
        (!filter.presentationId && !filter.tag) ||
        listPresentationIds(send).some(matchesPresentation),
    )
    .sort((first, second) => (second.sentAt ?? 0) - (first.sentAt ?? 0));
  return { sessions, sends, matchesPresentation };
}

function calculateTotals(sessions: Session[], sends: EmailSend[]): ReportTotals {
  const countOutcome = (outcome: string) => sessions.filter((s) => s.outcome === outcome).length;
  const countStatus = (status: string) => sends.filter((send) => send.status === status).length;
  return {
    sessionCount: sessions.length,
    durationMs: sessions.reduce((total, session) => total + calculateDurationMs(session), 0),
    outcomes: {
      positive: countOutcome('positive'),
      neutral: countOutcome('neutral'),
      negative: countOutcome('negative'),
      none: countOutcome('none'),
    },
    emails: {
      sent: countStatus('sent'),
      delivered: countStatus('delivered'),
      opened: countStatus('opened'),
      bounced: countStatus('bounced'),
    },
  };
}

function calculateSlides(sessions: Session[], presentationId: string, presentationTitle: string) {
  const ownSessions = sessions.filter((session) => session.presentationId === presentationId);
  const allViews = ownSessions.flatMap((session) => session.slideViews);
  return listDistinct(allViews.map((view) => view.slideId)).map((slideId): ReportSlide => {
    const views = allViews.filter((view) => view.slideId === slideId);
    const viewers = ownSessions.filter((s) => s.slideViews.some((v) => v.slideId === slideId));
    return {
      presentationId,
      presentationTitle,
      slideId,
      title: views[0]?.title ?? '',
      sessionCount: viewers.length,
      totalMs: views.reduce((total, view) => total + view.ms, 0),
      stopCount: viewers.filter((session) => session.lastSlideId === slideId).length,
    };
  });
}

/** Applies no `REPORT_LIMITS`, and leaves the order of tied rows unspecified. */
export function calculateDirectReport(records: ReportRecords, filter: ReportFilter): Report {
  const formatDay = createDayFormatter(records.timeZone);
  const previousRange: DayRange = getPreviousRange(filter);
  const previous = selectRecords(records, { ...filter, ...previousRange });
  const { sessions, sends, matchesPresentation } = selectRecords(records, filter);

  const presentations = listDistinct([
    ...sessions.map((session) => session.presentationId),
    ...sends.flatMap(listPresentationIds).filter(matchesPresentation),
  ]).map((id) => ({
    id,
    name: records.presentations.find((presentation) => presentation.id === id)?.title ?? '',
    ...calculateTotals(
      sessions.filter((session) => session.presentationId === id),
      sends.filter((send) => listPresentationIds(send).includes(id)),
    ),
  }));
  const reps = listDistinct([...sessions, ...sends].map(({ userId }) => userId)).map((id) => ({
    id,
    name: records.users.find((user) => user.id === id)?.displayName ?? '',
    ...calculateTotals(
      sessions.filter((session) => session.userId === id),
      sends.filter((send) => send.userId === id),
    ),
  }));
  const slides = presentations.flatMap(({ id, name }) => calculateSlides(sessions, id, name));
  const answerKeys = listDistinct(sessions.flatMap((s) => s.captures.map(({ key }) => key))).map(
    (key) => ({
      key,
      sessionCount: sessions.filter((s) => s.captures.some((item) => item.key === key)).length,
    }),
  );
  const sessionDays = sessions.map((session) => formatDay(session.startedAt));

  return {
    generatedAt: Date.now(),
    timeZone: records.timeZone,
    totals: calculateTotals(sessions, sends),
    previousTotals: calculateTotals(previous.sessions, previous.sends),
    days: listDays(filter).map((day) => ({
      day,
      sessionCount: sessionDays.filter((sessionDay) => sessionDay === day).length,
    })),
    slides: slides.sort((a, b) => calculateAverageDwellMs(b) - calculateAverageDwellMs(a)),
    lastSlides: slides.filter((s) => s.stopCount > 0).sort((a, b) => b.stopCount - a.stopCount),
    answerKeys: sortBySessionCount(answerKeys),
    presentations: sortBySessionCount(presentations),
    reps: sortBySessionCount(reps),
    rowCounts: {
      slides: slides.length,
      answerKeys: answerKeys.length,
      presentations: presentations.length,
      reps: reps.length,
    },
  };
}

export function calculateDirectAnswerValues(
  records: ReportRecords,
  filter: ReportFilter,
  key: string,
): AnswerValue[] {
  const values = selectRecords(records, filter)
    .sessions.map(({ captures }) => captures.filter((item) => item.key === key).at(-1)?.value ?? '')
    .filter((value) => value.trim() !== '');
  return sortBySessionCount(
    listDistinct(values).map((value) => ({
      value,
      sessionCount: values.filter((other) => other === value).length,
    })),
  );
}

import {
  type Capture,
  LIMITS,
  type MediaFile,
  type MediaSource,
  type Outcome,
  type Personalisation,
  type Session,
  type SlideView,
  truncateText,
  UNKNOWN_CLIENT,
  type User,
} from '@deckroam/domain';

import { getItemId, type VersionReference } from '@/lib/content/content-item';
import { getClient } from '@/lib/personalisation/clients';

/** A Session that has not been finished. It names its manifest, so its version cannot change. */
export interface RunningSession {
  id: string;
  presentationId: string;
  presentationVersion: number;
  presentationTitle: string;
  manifest: MediaFile;
  slideCount: number;
  personalisation: Personalisation | null;
  startedAt: number;
  /** The last time that a slide was showing. */
  lastActiveAt: number;
  currentSlideId: string;
  slideViews: SlideView[];
  outcome: Outcome;
  notes: string;
}

export function getSessionVersion(session: RunningSession): VersionReference {
  const { presentationId: id, presentationVersion: version, manifest } = session;
  const source: MediaSource = { kind: 'presentation', id, version };
  return { itemId: getItemId(source), source, version, manifest };
}

export interface ShownSlide {
  id: string;
  title: string;
}

export function showSlide(session: RunningSession, { id, title }: ShownSlide): RunningSession {
  const wasViewed = session.slideViews.some((view) => view.slideId === id);
  const slideViews = wasViewed
    ? session.slideViews
    : [...session.slideViews, { slideId: id, title, ms: 0 }];
  return { ...session, currentSlideId: id, slideViews };
}

export function addDwellTime(session: RunningSession, ms: number, time: number): RunningSession {
  const slideViews = session.slideViews.map((view) =>
    view.slideId === session.currentSlideId ? { ...view, ms: view.ms + ms } : view,
  );
  return { ...session, slideViews, lastActiveAt: time };
}

export function createSessionRecord(
  session: RunningSession,
  captures: Capture[],
  user: User,
): Session {
  const { manifest, lastActiveAt, currentSlideId, notes, personalisation, ...fields } = session;
  return {
    ...fields,
    orgId: user.orgId,
    userId: user.id,
    personalisationId: personalisation?.id ?? null,
    personalValues: personalisation?.values ?? {},
    contactRef: personalisation?.contactRef ?? null,
    ...getClient(personalisation ?? UNKNOWN_CLIENT),
    skippedSlideIds: personalisation?.skippedSlideIds ?? [],
    // The clock can be set back during a meeting.
    endedAt: Math.max(session.startedAt, lastActiveAt),
    notes: truncateText(notes.trim(), LIMITS.textLength),
    lastSlideId: currentSlideId,
    captures,
    crmLogged: false,
    syncState: 'local',
  };
}

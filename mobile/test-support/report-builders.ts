import { randomUUID } from 'node:crypto';

import { type Session, UNKNOWN_CLIENT, type User } from '@deckroam/domain';

/** A one-slide Session of `user` that starts now. */
export function createSession(user: User, fields: Partial<Session> = {}): Session {
  return {
    id: `${user.id}_${randomUUID()}`,
    orgId: user.orgId,
    userId: user.id,
    presentationId: 'presentation',
    presentationVersion: 1,
    presentationTitle: 'Pitch',
    slideCount: 1,
    skippedSlideIds: [],
    personalisationId: null,
    personalValues: {},
    contactRef: null,
    ...UNKNOWN_CLIENT,
    startedAt: Date.now(),
    endedAt: Date.now(),
    outcome: 'positive',
    notes: '',
    slideViews: [{ slideId: 'slide-1', title: 'Welcome', ms: 1000 }],
    lastSlideId: 'slide-1',
    captures: [],
    crmLogged: false,
    syncState: 'synced',
    ...fields,
  };
}

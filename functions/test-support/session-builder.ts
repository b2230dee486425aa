import { randomUUID } from 'node:crypto';

import { type Session, UNKNOWN_CLIENT, type User } from '@deckroam/domain';

export function createSession(user: User, fields: Partial<Session> = {}): Session {
  const startedAt = Date.parse('2026-06-30T23:30:00Z');
  return {
    id: `${user.id}_${randomUUID()}`,
    orgId: user.orgId,
    userId: user.id,
    presentationId: 'presentation',
    presentationVersion: 2,
    presentationTitle: 'Commercial solar',
    slideCount: 8,
    skippedSlideIds: [],
    personalisationId: null,
    personalValues: {},
    contactRef: null,
    ...UNKNOWN_CLIENT,
    startedAt,
    endedAt: startedAt + 125_000,
    outcome: 'positive',
    notes: 'Asked for a quote.',
    slideViews: [
      { slideId: 'welcome', title: 'Welcome', ms: 35_000 },
      { slideId: 'savings', title: 'Savings', ms: 90_000 },
    ],
    lastSlideId: 'savings',
    captures: [{ key: 'Roof area (m²)', value: '1200', at: startedAt }],
    crmLogged: false,
    syncState: 'synced',
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';

import {
  type EmailActivity,
  type EmailSend,
  QUEUED_EMAIL_STATE,
  type User,
} from '@deckroam/domain';

export function createEmailSend(user: User, fields: Partial<EmailSend> = {}): EmailSend {
  return {
    ...QUEUED_EMAIL_STATE,
    id: `${user.id}_${randomUUID()}`,
    orgId: user.orgId,
    userId: user.id,
    ownerId: user.id,
    to: 'client@example.com',
    toName: '',
    subject: 'Your proposal',
    body: '',
    itemIds: ['presentation'],
    items: [
      {
        kind: 'presentation',
        id: 'presentation',
        version: 1,
        title: 'Pitch',
        values: {},
        skippedSlideIds: [],
        captures: [{ key: 'budget', value: '5000', at: 0 }],
      },
    ],
    sessionId: null,
    trackingToken: randomUUID(),
    linkLifetimeDays: 90,
    notifiesOnView: false,
    createdAt: Date.now(),
    ...fields,
  };
}

export function createEmailActivity(
  { id, orgId, userId }: EmailSend,
  fields: Partial<EmailActivity> = {},
): EmailActivity {
  return { id, orgId, userId, slideCount: 3, slideViews: [], answers: [], events: [], ...fields };
}

import { expect, test } from 'vitest';

import { isAssignedTo } from '../records/assignment';
import { publishableContentSchema } from '../records/presentation';
import { calculateDurationMs } from '../records/session';

const slide = { id: 'slide', documentId: 'document', pageId: 'page', title: null, notes: null };

test.each([
  [['rep'], [], true],
  [[], ['team'], true],
  [['other'], ['other'], false],
])(
  'with users %j and teams %j, isAssignedTo is %s',
  (assignedUserIds, assignedTeamIds, expected) => {
    const user = { id: 'rep', teamIds: ['team'] };

    expect(isAssignedTo({ assignedUserIds, assignedTeamIds }, user)).toBe(expected);
  },
);

test.each([
  ['accepts one slide', [slide], true],
  ['refuses no slides', [], false],
  ['refuses a repeated slide id', [slide, slide], false],
])('publication %s', (_description, slides, expected) => {
  const content = { title: 'Deck', tags: [], personalFields: [], expiresAt: null, slides };

  expect(publishableContentSchema.safeParse(content).success).toBe(expected);
});

test('sums dwell times into the duration', () => {
  expect(calculateDurationMs({ slideViews: [{ ms: 1_000 }, { ms: 250 }] })).toBe(1_250);
});

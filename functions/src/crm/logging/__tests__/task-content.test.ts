import { expect, test } from 'vitest';

import { createSession } from '../../../../test-support/session-builder';
import { createTaskContent, getTaskMarker } from '../task-content';

const REP = { id: 'rep', orgId: 'org', displayName: 'Demo Rep', email: 'rep@example.com' };

function createContent(fields = {}, timeZone = 'Europe/London') {
  return createTaskContent(createSession(REP, { id: 'rep_1', ...fields }), REP, timeZone);
}

test('describes the rep, date, duration, outcome, notes, answers and slides', () => {
  expect(createContent().Description.split('\n')).toEqual([
    'Presentation: Commercial solar (version 2)',
    'Presented by: Demo Rep (rep@example.com)',
    'Date: 1 July 2026 at 00:30 (Europe/London)',
    'Duration: 2 min 5 s',
    'Slides viewed: 2 of 8',
    'Outcome: Positive',
    '',
    'Notes',
    'Asked for a quote.',
    '',
    'Answers',
    '- Roof area (m²): 1200',
    '',
    'Slides',
    '- Welcome: 35 s',
    '- Savings: 1 min 30 s',
  ]);
});

test('omits empty sections', () => {
  expect(createContent({ notes: ' ', captures: [] }).Description).not.toMatch(/Notes|Answers/);
});

test.each([
  ['Europe/London', '2026-07-01'],
  ['America/Los_Angeles', '2026-06-30'],
  ['Invalid/Zone', '2026-06-30'],
  ['', '2026-06-30'],
])('in the time zone "%s", ActivityDate is %s', (timeZone, expectedDate) => {
  expect(createContent({}, timeZone).ActivityDate).toBe(expectedDate);
});

test('a truncated Subject keeps its marker', () => {
  const { Subject } = createContent({ presentationTitle: '😀'.repeat(120) });

  expect(Subject.length).toBeLessThanOrEqual(255);
  expect(Subject.endsWith(`… ${getTaskMarker('rep_1')}`)).toBe(true);
});

test('a truncated Description keeps the whole of the longest notes', () => {
  const notes = '😀'.repeat(10_000);
  const captures = Array(200).fill({ key: 'Answer', value: '😀'.repeat(500), at: 1 });

  const { Description } = createContent({ notes, captures });

  expect(Description.length).toBeLessThanOrEqual(32_000);
  expect(Description).toContain(notes);
});

test.each(['', 'a'])('truncation splits no surrogate pair after the prefix "%s"', (prefix) => {
  const { Subject } = createContent({ presentationTitle: prefix + '😀'.repeat(119) });

  expect(Subject).not.toMatch(/[\p{Cs}\uFFFD]/u);
});

import { UNKNOWN_CLIENT } from '@deckroam/domain';
import { expect, test } from 'vitest';

import { planMeeting } from '../meeting-plan';

const SLIDES = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function createPlan(details, request = {}) {
  const personalisation = { ...UNKNOWN_CLIENT, values: {}, skippedSlideIds: [], ...details };
  return planMeeting({ fields: [], slides: SLIDES, personalisation, ...request });
}

test('does not count skipped slides', () => {
  expect(createPlan({ skippedSlideIds: ['b', 'removed'] }).slideCount).toBe(2);
});

test.each([
  ['b', 'c'],
  ['c', 'a'],
])('a start at the skipped slide %s moves to %s', (requestedSlideId, expectedId) => {
  const plan = createPlan({ skippedSlideIds: [requestedSlideId] }, { requestedSlideId });

  expect(plan.firstSlide.id).toBe(expectedId);
});

test('skips nothing when a newer version has only skipped slides', () => {
  expect(createPlan({ skippedSlideIds: ['a', 'b', 'c'] }).slideCount).toBe(3);
});

test('fills a newer version’s company field from the client', () => {
  const fields = [{ key: 'company', label: 'Company', required: true }];

  const plan = createPlan({ clientCompany: 'Example Foods', values: { removed: '1' } }, { fields });

  expect(plan.personalisation.values).toEqual({ company: 'Example Foods' });
});

test('refuses a Personalisation that lacks a required field', () => {
  const fields = [{ key: 'site', label: 'Site', required: true }];

  expect(() => createPlan({}, { fields })).toThrow('required field site is blank');
});

import { beforeEach, expect, test, vi } from 'vitest';

import { runSuites } from '../run-suites';

const passSuite = () => Promise.resolve();
const failSuite = () => Promise.reject(new Error('suite failed'));

beforeEach(() => {
  vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.spyOn(console, 'error').mockImplementation(() => {});
});

test('returns the names of the failed suites', async () => {
  expect(await runSuites({ first: passSuite, second: failSuite })).toEqual(['second']);
});

test('runs the suites after a failed one', async () => {
  const second = vi.fn(passSuite);

  await runSuites({ first: failSuite, second });

  expect(second).toHaveBeenCalledOnce();
});

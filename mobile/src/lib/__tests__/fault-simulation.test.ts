import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
  createFaultCounts,
  FAULTS,
  scheduleArbitrary,
} from '../../../test-support/simulation/schedule';
import { runSchedule } from '../../../test-support/simulation/simulation';

const RUN_COUNT = Number(process.env.FAULTS_RUN_COUNT ?? 150);
const SEED = Number(process.env.FAULTS_SEED ?? 1);
const REPLAY_PATH = process.env.FAULTS_PATH;

function formatFailure(details) {
  const { seed, counterexamplePath, counterexample, errorInstance } = details;
  return [
    errorInstance,
    `Schedule: ${JSON.stringify(counterexample[0])}`,
    `Replay: FAULTS_SEED=${seed} FAULTS_PATH=${counterexamplePath} npm run test:faults`,
  ].join('\n');
}

test('the invariants hold under every schedule of faults', { timeout: 0 }, async () => {
  // The app logs each injected failure. A spy would retain them all.
  vi.stubGlobal('console', { ...console, warn: () => {} });
  const counts = createFaultCounts();

  const details = await fc.check(
    fc.asyncProperty(scheduleArbitrary, (schedule) => runSchedule(schedule, counts)),
    {
      seed: SEED,
      unbiased: true,
      ...(REPLAY_PATH
        ? { path: REPLAY_PATH, numRuns: 1, endOnFailure: true }
        : { numRuns: RUN_COUNT }),
    },
  );

  if (details.failed) throw new Error(formatFailure(details), { cause: details.errorInstance });
  if (REPLAY_PATH) return;
  console.info(`Faults fired in ${details.numRuns} schedules:`, counts);
  expect(FAULTS.filter((fault) => counts[fault] === 0)).toEqual([]);
});

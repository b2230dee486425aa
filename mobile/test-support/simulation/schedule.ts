import { DAY_MS } from '@deckroam/domain';
import fc from 'fast-check';

/** Faults that start at a storage, file or network operation. */
const OPERATION_FAULTS = [
  'connection-loss',
  'captive-portal',
  'hung-request',
  'lost-reply',
  'refusal',
  'expired-token',
  'stale-token',
  'expired-url',
  'truncated-download',
  'full-disk',
  'kill-before-effect',
  'kill-after-effect',
] as const;

export const FAULTS = [
  ...OPERATION_FAULTS,
  'clock-change',
  'moved-directory',
  'publish-mid-meeting',
  'archive-mid-meeting',
  'user-change',
] as const;

export type OperationFault = (typeof OPERATION_FAULTS)[number];
export type FaultCounts = Record<(typeof FAULTS)[number], number>;

export function createFaultCounts(): FaultCounts {
  return Object.fromEntries(FAULTS.map((fault) => [fault, 0])) as FaultCounts;
}

const ACTION_WEIGHTS = {
  startMeeting: 4,
  finishMeeting: 4,
  sendEmail: 2,
  sendMessage: 4,
  retryFailedItems: 1,
  publishVersion: 3,
  toggleArchived: 1,
  changeUser: 1,
  restartApp: 2,
  moveDirectory: 1,
  setClockForward: 1,
  setClockBack: 1,
  endFaults: 4,
};

export type ActionName = keyof typeof ACTION_WEIGHTS;

export const CLOCK_STEP_MS = 11 * DAY_MS;

const stepArbitrary = fc.record({
  /** Starts after `skipCount` of the operations that it can affect, in this step or a later one. */
  fault: fc.option(
    fc.record({
      name: fc.constantFrom<OperationFault>(...OPERATION_FAULTS, 'full-disk', 'kill-after-effect'),
      skipCount: fc.oneof(fc.nat(3), fc.nat(25)),
    }),
    { freq: 2 },
  ),
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name as ActionName),
      weight,
    })),
  ),
  /** The time until the next step. */
  delayMs: fc.constantFrom(0, 30, 300, 2_000, 20_000, 70_000),
});

export const scheduleArbitrary = fc.record({
  networkLatencyMs: fc.constantFrom(0, 20, 200),
  storageLatencyMs: fc.constantFrom(0, 3),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

export type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

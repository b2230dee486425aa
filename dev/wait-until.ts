import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 300_000;

/** Polls until `getResult` returns a truthy value, and returns that value. */
export async function waitUntil<Result>(
  condition: string,
  getResult: () => Promise<Result | false | undefined>,
): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${condition}`);
}

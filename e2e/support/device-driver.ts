import { HOUR_MS } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';
import type { Page } from '@playwright/test';

import {
  closeSummary,
  endPresenting,
  getButton,
  setDeviceState,
  startPresenting,
} from './app-driver';

/** Records a meeting in airplane mode, which leaves it in the queue. */
export async function queueMeeting(page: Page, title: string): Promise<void> {
  await startPresenting(page, title);
  await setDeviceState(page, { isAirplaneMode: true });
  await endPresenting(page);
  await getButton(page, 'Save meeting').click();
  await closeSummary(page);
}

export async function deactivateUser(server: ServerContext, userId: string): Promise<void> {
  const user = getCollection(server.firestore, 'users').doc(userId);
  await user.update({ active: false, deactivatedAt: Date.now() });
}

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

/** Moves the app to the background, and returns to it an hour later by the wall clock. */
export async function exceedLockTimeout(page: Page): Promise<void> {
  await setForeground(page, false);
  await page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, HOUR_MS);
  await setForeground(page, true);
}

import type { Capture } from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import { deserialiseStoredValue } from '@/lib/storage/stored-format';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

import { CaptureLog } from './capture-log';

/** Saves each answer under its own key, so a save costs the same however many there are. */
export class CaptureStorage {
  private readonly keyPrefix: string;

  constructor(private readonly context: UserContext) {
    this.keyPrefix = context.getPath('captures/');
  }

  /** Returns a log that saves each change for the Session. */
  createLog(sessionId: string, captures: Capture[] = []): CaptureLog {
    const { keyValueStore, clock } = this.context.services;
    const storedValues = new Map<string, StoredValue<IndexedCapture>>();
    return new CaptureLog(
      () => clock.getTime(),
      (index, capture) => {
        const key = `${this.keyPrefix}${sessionId}/${capture.key}`;
        const stored =
          storedValues.get(key) ?? new StoredValue(keyValueStore, key, { index, capture });
        storedValues.set(key, stored);
        stored.set({ index, capture }).catch(logFailure);
      },
      captures,
    );
  }

  async loadLog(sessionId: string): Promise<CaptureLog> {
    const { keyValueStore } = this.context.services;
    const entries = await keyValueStore.listEntries(`${this.keyPrefix}${sessionId}/`);
    const captures = entries
      .map(([, text]) => deserialiseStoredValue<IndexedCapture>(text))
      .sort((first, second) => first.index - second.index)
      .map(({ capture }) => capture);
    return this.createLog(sessionId, captures);
  }

  /** Deletes the answers of every Session except the one that `getRunningId` names. */
  async deleteFinishedLogs(getRunningId: () => string | undefined): Promise<void> {
    const { keyValueStore } = this.context.services;
    for (const [key] of await keyValueStore.listEntries(this.keyPrefix)) {
      if (!key.startsWith(`${this.keyPrefix}${getRunningId()}/`))
        await keyValueStore.removeItem(key);
    }
  }
}

interface IndexedCapture {
  index: number;
  capture: Capture;
}

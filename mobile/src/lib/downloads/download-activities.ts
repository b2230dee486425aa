import { getErrorCode } from '@deckroam/domain';

import { isOutage } from '@/lib/backend/user-backend';
import { ObservableMap } from '@/lib/storage/observable-map';

import type { DownloadActivity, WaitingState } from './download-state';
import { InsufficientSpaceError } from './free-space';

/** The unfinished downloads, by item id. An item that needs no download has no entry. */
export class DownloadActivities extends ObservableMap<DownloadActivity> {
  /** Retries the failed items, and keeps the progress of a running download. */
  reset(waitingStates: [itemId: string, state: WaitingState][]): void {
    const activities = waitingStates.map(([itemId, state]) => {
      const activity = this.get(itemId);
      // An unchanged activity keeps its identity, so that its card does not render again.
      const isUnchanged = activity?.state === 'downloading' || activity?.state === state;
      return [itemId, isUnchanged ? activity : { state }] as const;
    });
    this.replaceEntries(new Map(activities));
  }

  recordFailure(itemId: string, error: unknown): void {
    const errorCode = getErrorCode(error);
    const missingBytes = error instanceof InsufficientSpaceError ? error.missingBytes : null;
    const failure: DownloadActivity = { state: 'failed', errorCode, missingBytes };
    const failedItemIds = this.get(itemId) ? [itemId] : [];
    // In an outage each queued download would only wait for its own timeout.
    if (isOutage(errorCode)) {
      for (const [id, { state }] of this.listEntries())
        if (state === 'queued') failedItemIds.push(id);
    }
    this.setEntries(failedItemIds.map((id) => [id, failure]));
  }

  listFailures() {
    return this.listValues().filter((activity) => activity.state === 'failed');
  }

  isDownloading(): boolean {
    for (const { state } of this.store.getState().values()) {
      if (state === 'queued' || state === 'downloading') return true;
    }
    return false;
  }
}

import { createFailureFields, type DeviceFailure, getErrorCode } from '@deckroam/domain';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import { withTimeout } from '@/lib/async/with-timeout';
import { isOutage } from '@/lib/backend/user-backend';
import { StoredValue } from '@/lib/storage/stored-value';
import { SYNC_INTERVAL_MS } from '@/lib/sync/sync-scheduler';

import {
  createDeviceSnapshot,
  type DeviceSnapshot,
  type DeviceStatusSources,
} from './device-snapshot';
import {
  addFailure,
  type FailureCause,
  getFailureSource,
  isReportableError,
  pruneFailures,
} from './failure-log';

/** Shorter than the sync interval, so that every scheduled pass reports. */
const REPORT_INTERVAL_MS = SYNC_INTERVAL_MS - 60_000;
export const SIGN_OUT_REPORT_TIMEOUT_MS = 2_000;

/** Its times follow the phone's clock. */
interface ReporterState {
  deviceId: string;
  /** The server's time minus the phone's, measured when the rules deny a report. */
  clockOffsetMs: number;
  lastSyncedAt: number | null;
  failures: DeviceFailure[];
  lastReport: { changeKey: string; time: number } | null;
}

/** Writes this installation's `devices` record, outside the write queue and the sync pass. */
export class DeviceReporter {
  readonly state: StoredValue<ReporterState>;
  private readonly requestReport = coalesceRuns(() => this.reportIfDue().catch(logFailure));
  private isSigningOut = false;

  constructor(private readonly sources: DeviceStatusSources) {
    const { services, getPath, createRecordId } = sources.context;
    this.state = new StoredValue<ReporterState>(services.keyValueStore, getPath('device-status'), {
      deviceId: createRecordId(),
      clockOffsetMs: 0,
      lastSyncedAt: null,
      failures: [],
      lastReport: null,
    });
  }

  start(): void {
    const { scheduler, queue, downloads } = this.sources;
    scheduler.store.subscribe(({ isSyncing, errorCode }) => {
      if (isSyncing) return;
      if (errorCode) this.recordFailure({ source: 'sync', errorCode });
      else this.updateState({ lastSyncedAt: this.getPhoneTime() });
      void this.requestReport();
    });

    queue.items.store.subscribe(({ changes }) => {
      for (const { value: item, previousValue: previous } of changes) {
        if (!item?.errorCode) continue;
        if (previous?.errorCode === item.errorCode && previous.status === item.status) continue;
        this.recordFailure({ source: getFailureSource(item.operation), errorCode: item.errorCode });
        void this.requestReport();
      }
    });

    downloads.activities.store.subscribe(({ changes }) => {
      for (const { value: activity } of changes) {
        // `not-found` means that a newer version was published during the download.
        if (activity?.state !== 'failed' || activity.errorCode === 'not-found') continue;
        this.recordFailure({ source: 'download', errorCode: activity.errorCode });
      }
      if (!downloads.activities.isDownloading()) void this.requestReport();
    });
  }

  /** Call while the token is still valid. Never rejects: an unreported device expires by itself. */
  async reportSignOut(): Promise<void> {
    this.isSigningOut = true;
    const options = { timeoutMs: SIGN_OUT_REPORT_TIMEOUT_MS };
    await withTimeout(this.requestReport(), 'reportSignOut', options).catch(logFailure);
  }

  private getPhoneTime(): number {
    return this.sources.context.services.clock.getTime();
  }

  /** A full disk is a failure to report, so the state in memory is used when it cannot be saved. */
  private updateState(fields: Partial<ReporterState>): void {
    if (this.sources.context.signal.aborted) return;
    this.state.set({ ...this.state.get(), ...fields }).catch(logFailure);
  }

  private recordFailure(cause: FailureCause): void {
    if (!isReportableError(cause.errorCode)) return;
    const failures = addFailure(this.state.get().failures, cause, this.getPhoneTime());
    this.updateState({ failures });
  }

  private canReport(): boolean {
    const { context, scheduler } = this.sources;
    if (context.signal.aborted || !context.network.getState().isConnected) return false;
    const { isSyncing, errorCode } = scheduler.store.getState();
    // The end of a running pass requests a report.
    return !isOutage(errorCode) && (!isSyncing || this.isSigningOut);
  }

  private async reportIfDue(): Promise<void> {
    if (!this.canReport()) return;
    const time = this.getPhoneTime();
    const { lastSyncedAt, lastReport, failures: storedFailures } = this.state.get();
    const failures = pruneFailures(storedFailures, time);
    const snapshot = createDeviceSnapshot(this.sources, lastSyncedAt !== null);
    if (this.isSigningOut) snapshot.status = 'signed-out';

    // A repeat of a reported failure is not a change.
    const causes = failures.map(({ source, errorCode }) => `${source} ${errorCode}`).sort();
    const changeKey = JSON.stringify([snapshot, causes]);
    const isUnchanged = lastReport?.changeKey === changeKey;
    if (isUnchanged && Math.abs(time - lastReport.time) < REPORT_INTERVAL_MS) return;

    // A reply can be lost, after which the server's record is unknown.
    this.updateState({
      failures,
      lastSyncedAt: lastSyncedAt && Math.min(lastSyncedAt, time),
      lastReport: null,
    });
    try {
      await this.writeRecords(snapshot);
    } catch (error) {
      if (getErrorCode(error) !== 'permission-denied') throw error;
      const server = await this.sources.context.backend.call('getServerTime', {});
      this.updateState({ clockOffsetMs: server.time - this.getPhoneTime() });
      await this.writeRecords(snapshot);
    }
    this.updateState({ lastReport: { changeKey, time } });
  }

  private async writeRecords(snapshot: DeviceSnapshot): Promise<void> {
    const { backend } = this.sources.context;
    const state = this.state.get();
    const reportedAt = this.getPhoneTime() + state.clockOffsetMs;
    const convertToServerTime = (time: number) =>
      Math.max(0, Math.min(time + state.clockOffsetMs, reportedAt));
    const lastSyncedAt = state.lastSyncedAt && convertToServerTime(state.lastSyncedAt);
    const failures = state.failures.map((failure) => ({
      ...failure,
      lastOccurredAt: convertToServerTime(failure.lastOccurredAt),
    }));

    await backend.setRecord('devices', {
      ...snapshot,
      ...createFailureFields(failures),
      id: state.deviceId,
      reportedAt,
      lastSyncedAt,
    });
    // An older time could replace a newer one from the user's other device.
    if (lastSyncedAt !== null && reportedAt - lastSyncedAt < REPORT_INTERVAL_MS) {
      const { userId, orgId } = snapshot;
      await backend.setRecord('userActivities', { id: userId, orgId, lastSyncedAt });
    }
  }
}

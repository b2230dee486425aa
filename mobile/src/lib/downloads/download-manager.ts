import { getErrorCode, type MediaFile } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import { isOutage } from '@/lib/backend/user-backend';
import type { AvailableContent } from '@/lib/content/content-item';
import { PackageStore } from '@/lib/packages/package-store';
import { StoredMap } from '@/lib/storage/stored-map';
import type { UserContext } from '@/lib/user-context';

import type { DownloadActivity, InstalledVersion } from './download-state';
import { downloadVersion } from './download-version';
import { InsufficientSpaceError } from './free-space';
import { MediaDirectory } from './media-directory';
import type { MediaFetcher } from './media-fetcher';

/** Limits how often a download re-renders its card. */
const PROGRESS_STEP = 0.02;

export interface DownloadPolicy {
  /** Null until the catalogue is known, when nothing may be treated as withdrawn. */
  listAvailableContent(): AvailableContent[] | null;
  /** The manifests of running Sessions, whose files must stay. */
  listPinnedManifests(): MediaFile[];
  allowsMobileData(): boolean;
}

/** Keeps the installed versions equal to the content that the user should have offline. */
export class DownloadManager {
  readonly installed: StoredMap<InstalledVersion>;
  /** By item id. An item that needs no download has no entry. */
  readonly activities = createStore<Record<string, DownloadActivity>>(() => ({}));
  readonly directory: MediaDirectory;
  readonly packages: PackageStore;
  /** The user's explicit choice to keep an item offline or not, by item id. */
  private readonly choices: StoredMap<boolean>;
  /** Items that the user asked for now. They go first, and may use mobile data. */
  private readonly requestedItemIds = new Set<string>();
  private readonly runReconciliation = coalesceRuns(() => this.reconcileOnce().catch(logFailure));
  private activeDownload: { itemId: string; controller: AbortController } | null = null;
  private retainedManifestsKey: string | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly fetcher: MediaFetcher,
    private readonly policy: DownloadPolicy,
  ) {
    const { keyValueStore, files } = context.services;
    this.installed = new StoredMap(keyValueStore, context.getPath('installed/'));
    this.choices = new StoredMap(keyValueStore, context.getPath('download-choices/'));
    this.directory = new MediaDirectory(files, context.getPath('media'));
    this.packages = new PackageStore(context, { media: this.directory, fetcher });
    context.signal.addEventListener('abort', () => this.activeDownload?.controller.abort());
  }

  async load(): Promise<void> {
    await Promise.all([
      this.installed.load(),
      this.choices.load(),
      this.packages.deleteUnusedHostPages().catch(logFailure),
    ]);
  }

  /** Removes withdrawn content and downloads what is missing or outdated. Never rejects. */
  reconcile(): Promise<void> {
    const active = this.activeDownload;
    const activeContent = active && this.findOutdatedContent(active.itemId);
    if (!activeContent || this.getWaitingState(activeContent)) active?.controller.abort();
    this.resetActivities();
    return this.runReconciliation();
  }

  listFailures() {
    return Object.values(this.activities.getState()).filter(
      (activity) => activity.state === 'failed',
    );
  }

  /** Downloads the item now, on any connection, and keeps it up to date. */
  async download(itemId: string): Promise<void> {
    await this.choices.set(itemId, true);
    if (this.findOutdatedContent(itemId)) this.requestedItemIds.add(itemId);
    await this.reconcile();
  }

  /** Removes the items' files, and stops them downloading by themselves. */
  async remove(...itemIds: string[]): Promise<void> {
    for (const itemId of itemIds) {
      await this.choices.set(itemId, false);
      this.requestedItemIds.delete(itemId);
      await this.installed.delete(itemId);
    }
    await this.reconcile();
  }

  /** Marks the versions that lack a file, starts their repair, and resolves to their number. */
  async repairMissingFiles(): Promise<number> {
    const versions = this.installed.listValues();
    const incomplete = await this.directory.findIncompleteManifests(
      versions.map(({ manifest }) => manifest),
    );
    for (const version of versions.filter(({ manifest }) => incomplete.includes(manifest))) {
      // A version that was replaced during the check lost its files legitimately.
      await this.installed.update(version.itemId, (current) =>
        current === version ? { ...version, isDamaged: true } : current,
      );
    }
    if (incomplete.length > 0) void this.reconcile();
    for (const version of this.installed.listValues().filter(({ isDamaged }) => !isDamaged)) {
      // After a failure, opening a slide lays its package out.
      await this.packages.installPackages(version).catch(logFailure);
    }
    return this.installed.listValues().filter(({ isDamaged }) => isDamaged).length;
  }

  /** As `repairMissingFiles`, after verifying the hash of every file. */
  async verifyFiles(): Promise<number> {
    await this.directory.deleteCorruptFiles();
    // Packages are copied again from the verified files.
    await this.packages.deleteUnreferencedPackages([]);
    return this.repairMissingFiles();
  }

  /** Removes every download except the files of running Sessions. */
  async deleteAll(): Promise<void> {
    await this.runReconciliation();
    for (const { itemId } of this.installed.listValues()) await this.installed.delete(itemId);
    await this.deleteUnreferencedFiles(this.policy.listPinnedManifests());
  }

  /** Frees space before each download, so that a removal never waits for the whole queue. */
  private async reconcileOnce(): Promise<void> {
    while (!this.context.signal.aborted) {
      await this.uninstallWithdrawnContent();
      await this.collectGarbage();
      const content = this.findQueuedContent();
      if (!content) return;
      await this.install(content);
    }
  }

  private listOutdatedContent(): AvailableContent[] {
    return (this.policy.listAvailableContent() ?? []).filter((content) => {
      const installed = this.installed.get(content.itemId);
      const isKept = this.choices.get(content.itemId) ?? (content.isAssigned || !!installed);
      return isKept && (!installed || installed.isDamaged || installed.version < content.version);
    });
  }

  private findOutdatedContent(itemId: string): AvailableContent | undefined {
    return this.listOutdatedContent().find((content) => content.itemId === itemId);
  }

  private getWaitingState({ itemId }: AvailableContent) {
    const { isConnected, isMetered } = this.context.network.getState();
    if (!isConnected) return 'waiting-for-connection';
    const allowsMobileData = this.policy.allowsMobileData() || this.requestedItemIds.has(itemId);
    return isMetered && !allowsMobileData ? 'waiting-for-wifi' : null;
  }

  private resetActivities(): void {
    const previous = this.activities.getState();
    const activities: Record<string, DownloadActivity> = {};
    for (const content of this.listOutdatedContent()) {
      const activity = previous[content.itemId];
      activities[content.itemId] =
        activity?.state === 'downloading'
          ? activity
          : { state: this.getWaitingState(content) ?? 'queued' };
    }
    this.activities.setState(activities, true);
  }

  private findQueuedContent(): AvailableContent | undefined {
    if (this.context.signal.aborted) return undefined;
    const activities = this.activities.getState();
    const queued = this.listOutdatedContent().filter(
      ({ itemId }) => activities[itemId]?.state === 'queued',
    );
    return queued.find(({ itemId }) => this.requestedItemIds.has(itemId)) ?? queued[0];
  }

  private async install({ isAssigned, ...content }: AvailableContent): Promise<void> {
    const { itemId } = content;
    const { files, clock } = this.context.services;
    const controller = new AbortController();
    this.activeDownload = { itemId, controller };
    let reportedProgress = 0;
    this.setActivity(itemId, { state: 'downloading', progress: 0 });
    try {
      await downloadVersion({
        content,
        files,
        directory: this.directory,
        fetcher: this.fetcher,
        signal: controller.signal,
        onProgress: (progress) => {
          if (progress - reportedProgress < PROGRESS_STEP || controller.signal.aborted) return;
          reportedProgress = progress;
          this.setActivity(itemId, { state: 'downloading', progress });
        },
      });
      await this.packages.installPackages(content);
      // This single write is the version switch.
      const localPath = this.directory.getPath(content.manifest);
      await this.installed.set(itemId, {
        ...content,
        localPath,
        downloadedAt: clock.getTime(),
        isDamaged: false,
      });
      this.requestedItemIds.delete(itemId);
      this.requeue(itemId);
    } catch (error) {
      if (controller.signal.aborted) this.requeue(itemId);
      else this.recordFailure(itemId, error);
    } finally {
      this.activeDownload = null;
    }
  }

  /** Recomputes one item's activity: a newer version may have arrived during its download. */
  private requeue(itemId: string): void {
    const { [itemId]: _, ...activities } = this.activities.getState();
    const content = this.findOutdatedContent(itemId);
    if (content) activities[itemId] = { state: this.getWaitingState(content) ?? 'queued' };
    this.activities.setState(activities, true);
  }

  private recordFailure(itemId: string, error: unknown): void {
    const errorCode = getErrorCode(error);
    const missingBytes = error instanceof InsufficientSpaceError ? error.missingBytes : null;
    const failure: DownloadActivity = { state: 'failed', errorCode, missingBytes };
    // In an outage each queued download would only wait for its own timeout.
    const failedItemIds = Object.entries(this.activities.getState())
      .filter(([id, { state }]) => id === itemId || (state === 'queued' && isOutage(errorCode)))
      .map(([id]) => id);
    this.activities.setState(Object.fromEntries(failedItemIds.map((id) => [id, failure])));
  }

  private setActivity(itemId: string, activity: DownloadActivity): void {
    this.activities.setState({ [itemId]: activity });
  }

  private async uninstallWithdrawnContent(): Promise<void> {
    const available = this.policy.listAvailableContent();
    if (!available) return;
    const availableItemIds = new Set(available.map(({ itemId }) => itemId));
    for (const { itemId } of this.installed.listValues()) {
      if (!availableItemIds.has(itemId) || this.choices.get(itemId) === false) {
        await this.installed.delete(itemId);
      }
    }
  }

  /** Unfinished downloads keep their files, so that they resume. */
  private async collectGarbage(): Promise<void> {
    const versions = [...this.installed.listValues(), ...this.listOutdatedContent()];
    const manifests = [
      ...versions.map(({ manifest }) => manifest),
      ...this.policy.listPinnedManifests(),
    ];
    const key = [...new Set(manifests.map(({ sha256 }) => sha256))].sort().join();
    if (key === this.retainedManifestsKey) return;
    await this.deleteUnreferencedFiles(manifests);
    this.retainedManifestsKey = key;
  }

  private async deleteUnreferencedFiles(manifests: MediaFile[]): Promise<void> {
    await this.packages.deleteUnreferencedPackages(manifests);
    await this.directory.deleteUnreferencedFiles(manifests);
  }
}

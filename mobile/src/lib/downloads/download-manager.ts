import type { MediaFile } from '@deckroam/domain';

import { coalesceRuns } from '@/lib/async/coalesce-runs';
import { logFailure } from '@/lib/async/log-failure';
import type { AvailableContent } from '@/lib/content/content-item';
import { PackageStore } from '@/lib/packages/package-store';
import { StoredMap } from '@/lib/storage/stored-map';
import type { UserContext } from '@/lib/user-context';

import { DownloadActivities } from './download-activities';
import type { InstalledVersion, WaitingState } from './download-state';
import { downloadVersion } from './download-version';
import { calculateMissingBytes } from './free-space';
import { MediaDirectory } from './media-directory';
import type { MediaFetcher } from './media-fetcher';

/** Limits how often a download re-renders its card. */
const PROGRESS_STEP = 0.02;

export interface DownloadPolicy {
  /**
   * By item id, and the same object until the content changes. Null until the catalogue is known,
   * when nothing may be treated as withdrawn.
   */
  getAvailableContent(): ReadonlyMap<string, AvailableContent> | null;
  /** The manifests of running Sessions, whose files must stay. */
  listPinnedManifests(): MediaFile[];
  allowsMobileData(): boolean;
}

/** Keeps the installed versions equal to the content that the user should have offline. */
export class DownloadManager {
  readonly installed: StoredMap<InstalledVersion>;
  readonly activities = new DownloadActivities();
  readonly directory: MediaDirectory;
  readonly packages: PackageStore;
  /** The user's explicit choice to keep an item offline or not, by item id. */
  private readonly choices: StoredMap<boolean>;
  /** Items that the user asked for now. They go first, and may use mobile data. */
  private readonly requestedItemIds = new Set<string>();
  private readonly runReconciliation = coalesceRuns(() => this.reconcileOnce().catch(logFailure));
  private activeDownload: { itemId: string; controller: AbortController } | null = null;
  private isReconciliationRequested = false;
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
    if (!activeContent || this.getWaitingState(activeContent) !== 'queued') {
      active?.controller.abort();
    }
    this.activities.reset(
      this.listOutdatedContent().map((content) => [content.itemId, this.getWaitingState(content)]),
    );
    this.isReconciliationRequested = true;
    return this.runReconciliation();
  }

  /** Downloads the items now, on any connection, and keeps them up to date. */
  async download(...itemIds: string[]): Promise<void> {
    for (const itemId of itemIds) {
      await this.choices.set(itemId, true);
      if (this.findOutdatedContent(itemId)) this.requestedItemIds.add(itemId);
    }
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
    for (const version of versions.filter(({ manifest }) => incomplete.has(manifest))) {
      // A version that was replaced during the check lost its files legitimately.
      await this.installed.update(version.itemId, (current) =>
        current === version ? { ...version, isDamaged: true } : current,
      );
    }
    if (incomplete.size > 0) void this.reconcile();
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

  private async reconcileOnce(): Promise<void> {
    while (!this.context.signal.aborted) {
      this.isReconciliationRequested = false;
      await this.uninstallWithdrawnContent();
      await this.collectGarbage();
      const queuedContent = this.listQueuedContent();
      if (queuedContent.length === 0) return;
      await this.installUntilChange(queuedContent);
    }
  }

  /** Stops early after a change, so that a removal or a request never waits for the whole queue. */
  private async installUntilChange(queuedContent: AvailableContent[]): Promise<void> {
    const available = this.policy.getAvailableContent();
    for (const content of queuedContent) {
      // A failed check must not leave the queue unattempted: the download reports the failure.
      await this.freeSpaceIfLow(content).catch(logFailure);
      const isChanged =
        this.isReconciliationRequested || this.policy.getAvailableContent() !== available;
      if (isChanged || this.context.signal.aborted) return;
      if (this.isQueued(content)) await this.install(content);
    }
  }

  /** A collection reads every manifest, so replaced versions otherwise wait for the queue's end. */
  private async freeSpaceIfLow({ downloadSizeBytes }: AvailableContent): Promise<void> {
    // An HTML5 package is stored twice.
    const missingBytes = await calculateMissingBytes(
      this.context.services.files,
      2 * downloadSizeBytes,
    );
    if (missingBytes > 0) await this.collectGarbage();
  }

  private isOutdated(content: AvailableContent): boolean {
    const installed = this.installed.get(content.itemId);
    const isOfflineEnabled =
      this.choices.get(content.itemId) ?? (content.isAssigned || !!installed);
    return (
      isOfflineEnabled && (!installed || installed.isDamaged || installed.version < content.version)
    );
  }

  private isQueued(content: AvailableContent): boolean {
    return this.isOutdated(content) && this.activities.get(content.itemId)?.state === 'queued';
  }

  private listOutdatedContent(): AvailableContent[] {
    const available = this.policy.getAvailableContent()?.values() ?? [];
    return [...available].filter((content) => this.isOutdated(content));
  }

  private findOutdatedContent(itemId: string): AvailableContent | undefined {
    const content = this.policy.getAvailableContent()?.get(itemId);
    return content && this.isOutdated(content) ? content : undefined;
  }

  private listQueuedContent(): AvailableContent[] {
    const queued = this.listOutdatedContent().filter((content) => this.isQueued(content));
    const requested = queued.filter(({ itemId }) => this.requestedItemIds.has(itemId));
    return [...new Set([...requested, ...queued])];
  }

  private getWaitingState({ itemId }: AvailableContent): WaitingState {
    const { isConnected, isMetered } = this.context.network.getState();
    if (!isConnected) return 'waiting-for-connection';
    const allowsMobileData = this.policy.allowsMobileData() || this.requestedItemIds.has(itemId);
    return isMetered && !allowsMobileData ? 'waiting-for-wifi' : 'queued';
  }

  private async install({ isAssigned, ...content }: AvailableContent): Promise<void> {
    const { itemId } = content;
    const { files, clock } = this.context.services;
    const controller = new AbortController();
    this.activeDownload = { itemId, controller };
    let reportedProgress = 0;
    this.activities.set(itemId, { state: 'downloading', progress: 0 });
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
          this.activities.set(itemId, { state: 'downloading', progress });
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
      else this.activities.recordFailure(itemId, error);
    } finally {
      this.activeDownload = null;
    }
  }

  /** Recomputes one item's activity: a newer version may have arrived during its download. */
  private requeue(itemId: string): void {
    const content = this.findOutdatedContent(itemId);
    this.activities.set(itemId, content && { state: this.getWaitingState(content) });
  }

  private async uninstallWithdrawnContent(): Promise<void> {
    const available = this.policy.getAvailableContent();
    if (!available) return;
    for (const { itemId } of this.installed.listValues()) {
      if (!available.has(itemId) || this.choices.get(itemId) === false) {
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

import { createSessionsQuery, type Manifest } from '@deckroam/domain';

import { DEFAULT_PREFERENCES, type Preferences } from '@/lib/account/preferences';
import { logFailure } from '@/lib/async/log-failure';
import { QueryCache } from '@/lib/backend/query-cache';
import { RecordList } from '@/lib/backend/record-list';
import { isAccountInactive } from '@/lib/backend/user-backend';
import { Chat } from '@/lib/chat/chat';
import { Catalogue } from '@/lib/content/catalogue';
import { selectVisiblePresentations } from '@/lib/content/catalogue-records';
import {
  getItemId,
  memoiseAvailableContent,
  type VersionReference,
} from '@/lib/content/content-item';
import { ExpiryMonitor } from '@/lib/content/expiry-monitor';
import { CrmContactStore } from '@/lib/crm/crm-contact-store';
import { CrmLogTracker } from '@/lib/crm/crm-log-tracker';
import { DeviceReporter } from '@/lib/device-status/device-reporter';
import { DownloadManager } from '@/lib/downloads/download-manager';
import { MediaFetcher } from '@/lib/downloads/media-fetcher';
import { PreviewCache } from '@/lib/downloads/preview-cache';
import { DraftManager } from '@/lib/drafts/draft-manager';
import { EmailList } from '@/lib/email/email-list';
import { CacheEraser } from '@/lib/erasure/cache-eraser';
import { DocumentManager } from '@/lib/library/document-manager';
import { PersonalisationStore } from '@/lib/personalisation/personalisation-store';
import { ReportStore } from '@/lib/reports/report-store';
import { PageIndex } from '@/lib/search/page-index';
import { SessionRecorder } from '@/lib/sessions/session-recorder';
import { StoredValue } from '@/lib/storage/stored-value';
import { applySentOperation } from '@/lib/sync/apply-sent-operation';
import { isChatOperation } from '@/lib/sync/queue-item';
import { type AccessListener, SyncPass } from '@/lib/sync/sync-pass';
import { FIRST_RETRY_DELAY_MS, SyncScheduler } from '@/lib/sync/sync-scheduler';
import { WriteQueue } from '@/lib/sync/write-queue';
import { UploadManager } from '@/lib/uploads/upload-manager';
import { watchConversions } from '@/lib/uploads/watch-conversions';
import { createUserContext, type Profile, type UserContext } from '@/lib/user-context';
import type { Services } from '@/services/services';

/** Keeps the check for missing files from competing with the first screen. */
export const FILE_CHECK_DELAY_MS = 3_000;

/** One signed-in user's data on this phone: creates, loads, starts and closes its stores. */
export class Workspace {
  readonly context: UserContext;
  readonly preferences: StoredValue<Preferences>;
  readonly lastSyncedAt: StoredValue<number | null>;
  readonly queryCache: QueryCache;
  readonly sessions: RecordList<'sessions'>;
  readonly emails: EmailList;
  readonly reports: ReportStore;
  readonly crmContacts: CrmContactStore;
  readonly crmLogs: CrmLogTracker;
  readonly catalogue: Catalogue;
  readonly queue: WriteQueue;
  readonly chat: Chat;
  readonly scheduler: SyncScheduler;
  readonly personalisations: PersonalisationStore;
  readonly recorder: SessionRecorder;
  readonly downloads: DownloadManager;
  readonly previews: PreviewCache;
  readonly pageIndex = new PageIndex((content) => this.loadManifest(content));
  readonly uploads: UploadManager;
  readonly drafts: DraftManager;
  readonly documents: DocumentManager;
  readonly fetcher: MediaFetcher;
  readonly deviceReporter: DeviceReporter;
  readonly cacheEraser: CacheEraser;
  readonly expiry: ExpiryMonitor;
  private readonly controller = new AbortController();

  constructor(services: Services, profile: Profile, accessListener: AccessListener) {
    const context = createUserContext(services, profile, this.controller.signal, () =>
      this.syncAccountChange(),
    );
    const { keyValueStore } = services;
    const triggerSync = () => void this.scheduler.triggerSync();
    this.context = context;
    this.preferences = new StoredValue(
      keyValueStore,
      context.getPath('preferences'),
      DEFAULT_PREFERENCES,
    );
    this.lastSyncedAt = new StoredValue<number | null>(
      keyValueStore,
      context.getPath('last-synced-at'),
      null,
    );
    this.queryCache = new QueryCache(context);
    this.sessions = new RecordList(context, this.queryCache, ['sessions'], createSessionsQuery);
    this.emails = new EmailList(context, this.queryCache);
    this.reports = new ReportStore(context, this.queryCache);
    this.crmContacts = new CrmContactStore(context);
    this.crmLogs = new CrmLogTracker(context, this.sessions);
    this.cacheEraser = new CacheEraser(this);
    this.catalogue = new Catalogue(context);
    this.queue = new WriteQueue(context, {
      onPending: (operation) =>
        isChatOperation(operation) ? void this.sendChatItems() : triggerSync(),
      onSent: (operation) => applySentOperation(this, operation),
    });
    this.chat = new Chat(context, this.queue);
    this.scheduler = new SyncScheduler(context, new SyncPass(this, accessListener));
    this.personalisations = new PersonalisationStore(context, this.queue);
    this.recorder = new SessionRecorder(context, this.queue, this.personalisations, triggerSync);
    this.fetcher = new MediaFetcher(context);
    this.previews = new PreviewCache(context, this.fetcher);
    const indexAvailableContent = memoiseAvailableContent();
    this.downloads = new DownloadManager(context, this.fetcher, {
      getAvailableContent: () => {
        const catalogue = this.catalogue.state.get();
        const { user } = context.profile.getState();
        return catalogue.pullKey === null ? null : indexAvailableContent(catalogue, user);
      },
      listPinnedManifests: () => {
        const session = this.recorder.session.get();
        return session ? [session.manifest] : [];
      },
      allowsMobileData: () => this.preferences.get().downloadsOnMobileData,
    });
    this.expiry = new ExpiryMonitor(context, this.catalogue, () => {
      void this.downloads.reconcile();
      this.prunePreviews().catch(logFailure);
    });
    this.uploads = new UploadManager(context, this.catalogue, this.queue);
    this.documents = new DocumentManager(
      context,
      this.catalogue,
      this.queue,
      this.uploads,
      triggerSync,
    );
    this.drafts = new DraftManager(context, this.catalogue, this.queue);
    this.deviceReporter = new DeviceReporter(this);
  }

  /** Reads local storage only. */
  async load(): Promise<void> {
    await Promise.all([
      this.preferences.load(),
      this.lastSyncedAt.load(),
      this.expiry.minimumTime.load(),
      // The next pull replaces an unreadable catalogue.
      this.catalogue.state.load().catch(logFailure),
      Promise.all([this.queue.load(), this.personalisations.prepared.load()]).then(() =>
        Promise.all([this.recorder.load(), this.chat.load()]),
      ),
      this.downloads.load(),
      this.uploads.jobs.load(),
      this.queryCache.load(),
      this.emails.unseenFailureIds.load(),
      this.reports.load().catch(logFailure),
      this.crmContacts.stored.load(),
      this.crmLogs.requests.load(),
      this.cacheEraser.appliedRevision.load(),
      this.deviceReporter.state.load().catch(logFailure),
      this.fetcher.deletePartialFiles(),
    ]);
  }

  start(): void {
    const reconcileDownloads = () => void this.downloads.reconcile();
    this.context.network.subscribe(reconcileDownloads);
    this.preferences.store.subscribe(reconcileDownloads);
    watchConversions(this.context, this.catalogue, reconcileDownloads);
    this.emails.start();
    this.crmLogs.start();
    this.chat.start(this.recorder);
    this.expiry.start();
    this.deviceReporter.start();
    this.scheduler.start();
    const timer = setTimeout(
      () => this.downloads.repairMissingFiles().catch(logFailure),
      FILE_CHECK_DELAY_MS,
    );
    this.context.signal.addEventListener('abort', () => clearTimeout(timer));
  }

  close(): void {
    this.controller.abort();
  }

  /** Syncs now, reading all content whether or not its revision has changed. */
  refresh(): Promise<void> {
    this.catalogue.invalidate();
    return this.scheduler.triggerSync();
  }

  /** True when every file of `content` is on the phone: it is installed, or being presented. */
  isStored({ itemId, version, manifest }: VersionReference): boolean {
    return (
      this.downloads.installed.get(itemId)?.version === version ||
      this.recorder.session.get()?.manifest.sha256 === manifest.sha256
    );
  }

  /** Needs a connection only when `content` is neither stored nor previewed before. */
  async loadManifest(content: VersionReference): Promise<Manifest> {
    const directory = this.isStored(content)
      ? this.downloads.directory
      : await this.previews.loadFile({ source: content.source, file: content.manifest });
    return directory.readManifest(content.manifest);
  }

  /** Deletes the organisation's content and client details, and keeps the write queue and the running Session. */
  async deleteContent(): Promise<void> {
    await this.catalogue.clear();
    await this.downloads.deleteAll();
    await this.previews.retainItems(new Set());
    await this.crmContacts.clear();
    await this.crmLogs.clear();
    await this.reports.clear();
    await this.queryCache.clear();
    await this.chat.clear();
    await this.personalisations.prepared.clear();
    await this.uploads.deleteAll();
  }

  /** Deletes the previews of content that the user can no longer see. */
  prunePreviews(): Promise<void> {
    return this.previews.retainItems(this.listItemIds());
  }

  private syncAccountChange(): void {
    // Otherwise each pass that is refused would request the next one.
    if (isAccountInactive(this.scheduler.store.getState().errorCode)) return;
    void this.scheduler.triggerSync();
  }

  /** Sends without a sync pass, and leaves whatever stays pending to the next one. */
  private async sendChatItems(): Promise<void> {
    if (!this.context.network.getState().isConnected) return;
    await this.queue.flushChat().catch(logFailure);
    if (this.queue.hasPendingItems()) this.scheduler.scheduleSync(FIRST_RETRY_DELAY_MS);
  }

  private listItemIds(): Set<string> {
    const { presentations, documents } = this.catalogue.state.get();
    const { user } = this.context.profile.getState();
    return new Set([
      ...selectVisiblePresentations(presentations, user).map(({ id }) =>
        getItemId({ kind: 'presentation', id }),
      ),
      ...documents.map(({ id }) => getItemId({ kind: 'document', id })),
    ]);
  }
}

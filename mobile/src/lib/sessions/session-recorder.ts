import { AppError, type Personalisation } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/async/log-failure';
import type { InstalledVersion } from '@/lib/downloads/download-state';
import { planMeeting } from '@/lib/personalisation/meeting-plan';
import type { PersonalisationStore } from '@/lib/personalisation/personalisation-store';
import { StoredValue } from '@/lib/storage/stored-value';
import type { WriteQueue } from '@/lib/sync/write-queue';
import { isAppVisible, type UserContext } from '@/lib/user-context';

import { CaptureLog } from './capture-log';
import { CaptureStorage } from './capture-storage';
import {
  addDwellTime,
  createSessionRecord,
  type RunningSession,
  showSlide,
  type ShownSlide,
} from './running-session';

/** The most dwell time that is lost when the app is killed. */
export const CHECKPOINT_INTERVAL_MS = 5_000;

/** Records the running Session, and saves it at every change. */
export class SessionRecorder {
  readonly session: StoredValue<RunningSession | null>;
  readonly screens = createStore(() => ({ openCount: 0 }));
  /** The answers of the running Session. Each Session has a new log. */
  captures = new CaptureLog(() => this.context.services.clock.getTime());
  private readonly captureStorage: CaptureStorage;
  private timing: { lastReading: number; timer: ReturnType<typeof setInterval> } | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly queue: WriteQueue,
    private readonly personalisations: PersonalisationStore,
    /** Called when the Session stops holding the screen or its files. */
    private readonly onReleased: () => void,
  ) {
    const key = context.getPath('running-session');
    this.session = new StoredValue<RunningSession | null>(
      context.services.keyValueStore,
      key,
      null,
    );
    this.captureStorage = new CaptureStorage(context);
    context.signal.addEventListener('abort', () => this.pauseTiming());
  }

  /** True while a screen of the running Session is showing. */
  get isOpen(): boolean {
    return this.screens.getState().openCount > 0;
  }

  /** The write queue and the prepared Personalisations must be loaded first. */
  async load(): Promise<void> {
    await this.session.load();
    const session = this.session.get();
    if (!session) return;
    // A queued Session means that the app was killed between the writes of `finish`.
    if (this.queue.items.get(session.id)) {
      await this.consumePersonalisation(session);
      await this.clear().catch(logFailure);
    } else {
      this.captures = await this.captureStorage.loadLog(session.id);
    }
  }

  /**
   * Synchronous, so the version is pinned before a download can replace it. Throws `invalid-input`
   * when `prepared` leaves a required field blank.
   */
  start(
    installed: InstalledVersion,
    slides: ShownSlide[],
    requestedSlide: Pick<ShownSlide, 'id'> | undefined,
    prepared: Personalisation | null = null,
  ): void {
    const runningId = this.session.get()?.id;
    if (runningId) throw new AppError('internal', `Session ${runningId} is still running`);
    const { slideCount, firstSlide, personalisation } = planMeeting({
      fields: installed.personalFields,
      slides,
      requestedSlideId: requestedSlide?.id,
      personalisation: prepared,
    });
    const time = this.context.services.clock.getTime();
    const session: RunningSession = {
      id: this.context.createRecordId(),
      presentationId: installed.source.id,
      presentationVersion: installed.version,
      presentationTitle: installed.title,
      manifest: installed.manifest,
      slideCount,
      personalisation,
      startedAt: time,
      lastActiveAt: time,
      currentSlideId: firstSlide.id,
      slideViews: [],
      outcome: 'none',
      notes: '',
    };
    this.captures = this.captureStorage.createLog(session.id);
    this.session.set(showSlide(session, firstSlide)).catch(logFailure);
  }

  /** Marks a screen of the running Session as showing, until the returned function is called. */
  open(): () => void {
    this.screens.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => {
      this.screens.setState(({ openCount }) => ({ openCount: openCount - 1 }));
      this.onReleased();
    };
  }

  /** Counts visible time towards the current slide, until the returned function is called. */
  startTiming(): () => void {
    const { lifecycle } = this.context;
    const updateTiming = () =>
      isAppVisible(lifecycle.getState()) ? this.resumeTiming() : this.pauseTiming();
    updateTiming();
    const unsubscribe = lifecycle.subscribe(updateTiming);
    return () => {
      unsubscribe();
      this.pauseTiming();
    };
  }

  showSlide(slide: ShownSlide): void {
    this.recordDwellTime();
    this.update((session) => showSlide(session, slide));
  }

  setReview(review: Partial<Pick<RunningSession, 'outcome' | 'notes'>>): void {
    this.update((session) => ({ ...session, ...review }));
  }

  /** Resolves to the Session's id once it is durable in the write queue. */
  async finish(): Promise<string> {
    this.pauseTiming();
    const session = this.session.get();
    if (!session) throw new AppError('not-found', 'no Session is running');
    const record = createSessionRecord(
      session,
      this.captures.listCaptures(),
      this.context.profile.getState().user,
    );
    await this.queue.add({
      id: record.id,
      title: `Meeting: ${record.presentationTitle}`,
      operation: { type: 'create', collection: 'sessions', record },
    });
    await this.consumePersonalisation(session);
    await this.discard().catch(logFailure);
    return record.id;
  }

  /** Leaves the Session's Personalisation prepared, for the real meeting. */
  async discard(): Promise<void> {
    this.pauseTiming();
    await this.clear();
    this.onReleased();
  }

  /**
   * Call before a finished Session leaves the write queue. If `finish` could not clear its stored
   * copy, only the queue item stops the next launch from resuming it.
   */
  saveCurrentState(): Promise<void> {
    return this.session.set(this.session.get());
  }

  /** Never rejects: the Session is already saved, and has its own copy of the client. */
  private async consumePersonalisation({ personalisation }: RunningSession): Promise<void> {
    if (personalisation) await this.personalisations.consume(personalisation).catch(logFailure);
  }

  private async clear(): Promise<void> {
    await this.session.set(null);
    this.captureStorage.deleteFinishedLogs(() => this.session.get()?.id).catch(logFailure);
  }

  private resumeTiming(): void {
    // Checkpoints of a closed workspace would overwrite the Session of the next one.
    if (this.context.signal.aborted) return;
    this.timing ??= {
      lastReading: this.context.services.clock.getMonotonicTime(),
      timer: setInterval(() => this.recordDwellTime(), CHECKPOINT_INTERVAL_MS),
    };
  }

  private pauseTiming(): void {
    this.recordDwellTime();
    clearInterval(this.timing?.timer);
    this.timing = null;
  }

  private recordDwellTime(): void {
    if (!this.timing) return;
    const { clock } = this.context.services;
    const reading = clock.getMonotonicTime();
    const elapsedMs = Math.round(reading - this.timing.lastReading);
    this.timing.lastReading = reading;
    this.update((session) => addDwellTime(session, elapsedMs, clock.getTime()));
  }

  /** A failed save must not interrupt a meeting: the next change saves the whole Session again. */
  private update(change: (session: RunningSession) => RunningSession): void {
    const session = this.session.get();
    if (session) this.session.set(change(session)).catch(logFailure);
  }
}

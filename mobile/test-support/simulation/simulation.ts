import assert from 'node:assert/strict';

import type { User } from '@deckroam/domain';
import { vi } from 'vitest';

import { BLANK_DRAFT } from '@/lib/email/composer-draft';
import { queueEmail } from '@/lib/email/queue-email';
import type { Workspace } from '@/lib/workspace';

import {
  addDocument,
  addTeam,
  addUser,
  assignPresentation,
  createDraftContent,
  publishPresentation,
} from '../builders';
import { createEmailSend } from '../email-builders';
import { FakeServer } from '../fake-server';
import { killApp } from '../test-app';
import {
  assertExactlyOneRecord,
  assertNoResubmission,
  assertUserIsolation,
  assertVersionsAreComplete,
} from './invariants';
import { createOwnedText, type Model } from './model';
import { type ActionName, CLOCK_STEP_MS, type FaultCounts, type Schedule } from './schedule';
import { HANG_DURATION_MS } from './scheduled-fault-injector';
import { SimulatedApp } from './simulated-app';
import { SimulatedDevice } from './simulated-device';

const PRESENTATION_ID = 'manager_presentation';
const SLIDE = { id: 'slide-1', title: 'Page 1' };
const SYNC_DURATION_MS = 10_000;

/** Two reps who share a phone, and a manager who publishes their presentation. */
class Simulation implements Record<ActionName, (workspace: Workspace) => unknown> {
  private readonly server = new FakeServer();
  private readonly team = addTeam(this.server);
  private readonly manager = addUser(this.server, { id: 'manager', role: 'manager' });
  /** The first one holds the phone. */
  private readonly reps: [User, User] = [this.addRep('first-rep'), this.addRep('second-rep')];
  private readonly model: Model = {
    userIds: this.reps.map(({ id }) => id),
    submittedTexts: new Set(),
    confirmedTexts: new Set(),
  };
  private readonly device: SimulatedDevice;
  private readonly app: SimulatedApp;
  private versionCount = 0;
  private closeMeetingScreen: (() => void) | null = null;

  constructor(
    private readonly schedule: Schedule,
    private readonly counts: FaultCounts,
  ) {
    this.device = new SimulatedDevice(this.server, schedule, counts);
    this.app = new SimulatedApp(this.device);
    this.addVersion();
    assignPresentation(this.server, PRESENTATION_ID, { assignedTeamIds: [this.team.id] });
  }

  async run(): Promise<void> {
    for (const { fault, action, delayMs } of this.schedule.steps) {
      if (fault) this.device.faults.scheduleFault(fault.name, fault.skipCount);
      // Before the sign-in, which the faults may be preventing.
      if (action === 'endFaults') this.endFaults();
      const workspace = await this.app.openWorkspace(this.reps[0]);
      this.assertWorkspaceInvariants();
      if (workspace) await this[action](workspace);
      await vi.advanceTimersByTimeAsync(delayMs);
      this.assertWorkspaceInvariants();
    }
    this.device.faults.cancelPendingFaults();
    this.endFaults();
    await vi.advanceTimersByTimeAsync(HANG_DURATION_MS);
    this.restartApp();
    for (const rep of this.reps) await this.assertConvergence(rep);
    assertExactlyOneRecord(this.server, this.model);
    killApp(this.device);
  }

  startMeeting({ recorder, downloads }: Workspace): void {
    const [installed] = downloads.installed.listValues();
    if (!installed || recorder.isOpen) return;
    if (!recorder.session.get()) recorder.start(installed, [SLIDE], SLIDE);
    const cleanups = [recorder.startTiming(), recorder.open()];
    this.closeMeetingScreen = () => cleanups.forEach((cleanup) => cleanup());
  }

  async finishMeeting(workspace: Workspace): Promise<void> {
    const { recorder } = workspace;
    this.startMeeting(workspace);
    const session = recorder.session.get();
    if (!session) return;
    const notes = this.createText(`Session ${session.id}`);
    recorder.setReview({ notes });
    await this.submit(notes, recorder.finish());
    this.closeMeetingScreen?.();
    this.closeMeetingScreen = null;
  }

  async sendEmail(workspace: Workspace): Promise<void> {
    const subject = this.createText(`Email ${this.model.submittedTexts.size}`);
    const { to, items, body, linkLifetimeDays, notifiesOnView } = createEmailSend(this.reps[0]);
    const recipient = { address: to, name: '' };
    const email = { to: recipient, subject, items, body, linkLifetimeDays, notifiesOnView };
    const sendId = workspace.context.createRecordId();
    await this.submit(subject, queueEmail(workspace, sendId, email, BLANK_DRAFT));
  }

  /** Sends the draft that the composer shows, or else a new text. */
  async sendMessage({ chat }: Workspace): Promise<void> {
    const conversationId = chat.openDirect(this.manager.id);
    let { text } = chat.drafts.get(conversationId);
    if (text === '') {
      text = this.createText(`Message ${this.model.submittedTexts.size}`);
      this.model.submittedTexts.add(text);
      await this.app.waitForAction(chat.drafts.update(conversationId, { text }));
    }
    if (this.device.isRunning && chat.drafts.get(conversationId).text === text) {
      await this.submit(text, chat.sendMessage(conversationId));
    }
  }

  async retryFailedItems({ queue }: Workspace): Promise<void> {
    const failedItems = queue.items.listValues().filter(({ status }) => status === 'failed');
    await this.app.waitForAction(Promise.all(failedItems.map(({ id }) => queue.retry(id))));
  }

  publishVersion({ recorder, scheduler }: Workspace): void {
    if (recorder.isOpen) this.counts['publish-mid-meeting'] += 1;
    this.addVersion();
    void scheduler.triggerSync();
  }

  toggleArchived({ recorder, scheduler }: Workspace): void {
    const status = this.getPresentation().status === 'published' ? 'archived' : 'published';
    if (recorder.isOpen && status === 'archived') this.counts['archive-mid-meeting'] += 1;
    this.server.updateRecord('presentations', PRESENTATION_ID, { status });
    void scheduler.triggerSync();
  }

  async changeUser(): Promise<void> {
    this.reps.reverse();
    if (await this.app.openWorkspace(this.reps[0])) this.counts['user-change'] += 1;
  }

  restartApp(): void {
    killApp(this.device);
  }

  moveDirectory(): void {
    killApp(this.device);
    this.device.moveDocumentsDirectory();
    if (this.device.files.size > 0) this.counts['moved-directory'] += 1;
  }

  setClockForward(): void {
    this.changeClock(CLOCK_STEP_MS);
  }

  setClockBack(): void {
    this.changeClock(-CLOCK_STEP_MS);
  }

  endFaults(): void {
    this.device.faults.endFaults();
  }

  private changeClock(offsetMs: number): void {
    this.device.setForeground(false);
    this.device.clockOffsetMs += offsetMs;
    this.device.setForeground(true);
    this.counts['clock-change'] += 1;
  }

  private addRep(id: string): User {
    return addUser(this.server, { id, teamIds: [this.team.id] });
  }

  private addVersion(): void {
    const id = `manager_document-${++this.versionCount}`;
    const document = addDocument(this.server, this.manager, { id, pageCount: 2 });
    publishPresentation(this.server, this.manager, createDraftContent([document]), PRESENTATION_ID);
  }

  private getPresentation() {
    return this.server.requireRecord('presentations', PRESENTATION_ID);
  }

  private createText(name: string): string {
    return createOwnedText(this.reps[0].id, name);
  }

  private async submit(text: string, confirmation: Promise<unknown>): Promise<void> {
    this.model.submittedTexts.add(text);
    if (await this.app.waitForAction(confirmation)) this.model.confirmedTexts.add(text);
  }

  private assertWorkspaceInvariants(): void {
    const workspace = this.app.getWorkspace();
    if (!workspace) return;
    assertUserIsolation(workspace, this.model);
    assertVersionsAreComplete(this.device, workspace);
    assertNoResubmission(workspace, this.model);
  }

  /** With no fault active, the queue of `rep` empties and the newest version installs. */
  private async assertConvergence(rep: User): Promise<void> {
    const workspace = await this.signInAgain(rep);
    this.assertWorkspaceInvariants();
    await this.retryFailedItems(workspace);
    await vi.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    await this.app.waitForAction(workspace.scheduler.triggerSync());
    await this.app.waitForAction(workspace.downloads.reconcile());
    this.assertWorkspaceInvariants();

    assert.deepEqual(workspace.queue.items.listValues(), [], `the queue of ${rep.id} is not empty`);
    const { status, version } = this.getPresentation();
    assert.deepEqual(
      workspace.downloads.installed.listValues().map((installed) => installed.version),
      status === 'published' ? [version] : [],
    );
  }

  /** A restored account can have lost its token, which only a sign-in replaces. */
  private async signInAgain(rep: User): Promise<Workspace> {
    await this.app.openWorkspace(rep);
    this.assertWorkspaceInvariants();
    if (this.device.claims?.userId !== rep.id) await this.app.signOut();
    const workspace = await this.app.openWorkspace(rep);
    assert(workspace, `${rep.id} cannot sign in with no fault active`);
    return workspace;
  }
}

/** Rejects when an invariant is violated. Adds each fault that fires to `counts`. */
export async function runSchedule(schedule: Schedule, counts: FaultCounts): Promise<void> {
  vi.useFakeTimers({ now: Date.UTC(2026, 0, 1) });
  try {
    await new Simulation(schedule, counts).run();
  } finally {
    vi.useRealTimers();
  }
}

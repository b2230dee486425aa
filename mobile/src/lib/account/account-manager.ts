import { type ErrorCode, getErrorCode } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/async/log-failure';
import { isOutage } from '@/lib/backend/user-backend';
import { StoredValue } from '@/lib/storage/stored-value';
import type { Profile } from '@/lib/user-context';
import { Workspace } from '@/lib/workspace';
import type { Services } from '@/services/services';

import {
  type Account,
  hasOfflineAccessExpired,
  measureOfflineTime,
  type SignOutReason,
} from './account';
import { CodeAuthenticator } from './code-authenticator';
import { readClock } from './elapsed-time';
import { eraseUserData } from './erase-user-data';
import { LateUpload } from './late-upload';
import { watchLockTimeout } from './lock-timeout';

const ACCOUNT_KEY = 'account';

export type AccessState =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: ErrorCode }
  | {
      status: 'signed-out';
      reason: SignOutReason | null;
      lastEmail: string;
      lateUpload?: LateUpload;
    }
  | { status: 'locked' | 'unlocked'; workspace: Workspace };

/** Decides who may use the app: sign-in, the offline lock, expiry, sign-out and deletion. */
export class AccountManager {
  readonly store = createStore<AccessState>(() => ({ status: 'loading' }));
  private readonly account: StoredValue<Account | null>;
  private readonly authenticator: CodeAuthenticator;

  constructor(private readonly services: Services) {
    this.account = new StoredValue<Account | null>(services.keyValueStore, ACCOUNT_KEY, null);
    this.authenticator = new CodeAuthenticator(services.backend, () => {
      // A late upload depends on the token that is about to be replaced.
      if (!this.getWorkspace()) this.close();
    });
  }

  /** Opens the stored account without any network request. */
  async restore(): Promise<void> {
    try {
      await this.account.load();
      const account = this.account.get();
      if (!account) return this.showSignIn(null, '');

      const workspace = await this.loadWorkspace(account);
      if (account.status === 'deactivated') return await this.deactivate(workspace, account);
      if (this.isExpired()) return await this.signOut('offline-too-long');
      const { isLockEnabled } = workspace.preferences.get();
      this.openWorkspace(workspace, isLockEnabled ? 'locked' : 'unlocked');
    } catch (error) {
      logFailure(error);
      this.store.setState({ status: 'failed', errorCode: getErrorCode(error) }, true);
    }
  }

  /** After `no-passcode`, only `signIn` unlocks the app. */
  async unlock(): Promise<'unlocked' | 'refused' | 'no-passcode'> {
    const { deviceLock } = this.services;
    const workspace = this.getWorkspace();
    if (await deviceLock.isEnrolled()) {
      if (!(await deviceLock.authenticate())) return 'refused';
    } else if (workspace?.recorder.isOpen) {
      // A meeting continues, because it may have no connection to sign in with.
      this.lockAfterMeeting(workspace);
    } else {
      return 'no-passcode';
    }
    if (workspace && workspace === this.getWorkspace()) this.showWorkspace(workspace, 'unlocked');
    return 'unlocked';
  }

  requestCode(email: string): Promise<void> {
    return this.authenticator.requestCode(email);
  }

  /** A deactivated user stays signed out: their token serves only the late upload. */
  async signIn(email: string, code: string): Promise<Account['status']> {
    const account = this.createAccount(await this.authenticator.authenticate(email, code));
    const lockedWorkspace = this.getWorkspace();
    const isUnlocking = lockedWorkspace?.context.profile.getState().user.id === account.user.id;
    const workspace = isUnlocking ? lockedWorkspace : await this.loadWorkspace(account);
    await this.account.set(account);
    this.authenticator.clearAcceptedCode();
    if (account.status === 'deactivated') await this.deactivate(workspace, account);
    else if (isUnlocking) this.showWorkspace(workspace, 'unlocked');
    else this.openWorkspace(workspace, 'unlocked');
    return account.status;
  }

  /**
   * Keeps the user's queue and running Session for their next sign-in. Without a `reason`, rejects
   * and stays signed in when storage fails, because the next launch would restore the account.
   */
  async signOut(reason: SignOutReason | null = null): Promise<void> {
    const lastEmail = reason ? (this.account.get()?.user.email ?? '') : '';
    const state = this.store.getState();
    if (!reason && 'workspace' in state) {
      await this.clearStoredAccount();
      await state.workspace.deviceReporter.reportSignOut();
    }
    this.close();
    await this.removeAccount();
    this.showSignIn(reason, lastEmail);
  }

  /** Deletes the account on the server, and then everything of the user's on this phone. */
  async deleteAccount(workspace: Workspace): Promise<void> {
    const previousStatus = this.account.get()?.status ?? 'active';
    await this.setAccountStatus('deletion-requested');
    try {
      await workspace.context.backend.call('deleteAccount', {});
    } catch (error) {
      // After an outage, the next sync pass shows whether the account still exists.
      const isOutcomeUnknown = isOutage(getErrorCode(error));
      if (!workspace.context.signal.aborted) {
        await this.setAccountStatus(isOutcomeUnknown ? 'deletion-requested' : previousStatus);
      }
      void workspace.scheduler.triggerSync();
      throw error;
    }
    await this.eraseAccount(workspace);
  }

  /** Stops all background work. */
  close(): void {
    const state = this.store.getState();
    if ('workspace' in state) state.workspace.close();
    else if ('lateUpload' in state) state.lateUpload?.stop();
  }

  private getWorkspace(): Workspace | null {
    const state = this.store.getState();
    return 'workspace' in state ? state.workspace : null;
  }

  private createAccount(profile: Profile): Account {
    const measuredAt = readClock(this.services.clock);
    const status = profile.user.active ? 'active' : 'deactivated';
    return { ...profile, status, offlineMs: 0, measuredAt };
  }

  private async setAccountStatus(status: Account['status']): Promise<void> {
    const account = this.account.get();
    if (account) await this.account.set({ ...account, status });
  }

  private async clearStoredAccount(): Promise<void> {
    const account = this.account.get();
    try {
      await this.account.set(null);
    } catch (error) {
      await this.account.set(account).catch(logFailure);
      throw error;
    }
  }

  private async removeAccount(): Promise<void> {
    this.services.backend.signOut().catch(logFailure);
    await this.account
      .set(null)
      // A full disk refuses a write, but can allow a deletion.
      .catch(() => this.services.keyValueStore.removeItem(ACCOUNT_KEY))
      .catch(logFailure);
  }

  private async loadWorkspace(account: Account): Promise<Workspace> {
    const workspace: Workspace = new Workspace(this.services, account, {
      onVerified: async (profile) => {
        // A pass that ends during sign-out must not store the account again.
        if (this.account.get()) await this.account.set(this.createAccount(profile));
      },
      onUnverified: () => {
        if (this.isExpired()) this.revokeAccess(workspace, 'offline-too-long').catch(logFailure);
      },
      onRevoked: (reason) => this.revokeAccess(workspace, reason).catch(logFailure),
    });
    await workspace.load();
    return workspace;
  }

  private openWorkspace(workspace: Workspace, status: 'locked' | 'unlocked'): void {
    this.close();
    this.showWorkspace(workspace, status);
    // Before `start`, so that the lock is in place when the workspace learns of the foreground.
    watchLockTimeout(workspace.context, () => {
      if (workspace.preferences.get().isLockEnabled) this.showWorkspace(workspace, 'locked');
    });
    workspace.start();
  }

  private lockAfterMeeting(workspace: Workspace): void {
    const unsubscribe = workspace.recorder.screens.subscribe(({ openCount }) => {
      if (openCount > 0) return;
      unsubscribe();
      this.showWorkspace(workspace, 'locked');
    });
    workspace.context.signal.addEventListener('abort', unsubscribe);
  }

  private showWorkspace(workspace: Workspace, status: 'locked' | 'unlocked'): void {
    workspace.context.lifecycle.setState({ isLocked: status === 'locked' });
    this.store.setState({ status, workspace }, true);
  }

  private isExpired(): boolean {
    const storedAccount = this.account.get();
    if (!storedAccount) return false;
    const account = measureOfflineTime(storedAccount, readClock(this.services.clock));
    this.account.set(account).catch(logFailure);
    return hasOfflineAccessExpired(account);
  }

  /** Never interrupts a meeting: the sync pass that follows it reports the reason again. */
  private async revokeAccess(workspace: Workspace, reason: SignOutReason): Promise<void> {
    const account = this.account.get();
    if (!account || workspace.recorder.isOpen) return;
    const isDeletionRequested = account.status === 'deletion-requested';
    if (reason === 'deleted' || (isDeletionRequested && reason !== 'offline-too-long')) {
      await this.eraseAccount(workspace);
    } else if (reason === 'deactivated') {
      await this.deactivate(workspace, account);
    } else {
      await this.signOut(reason);
    }
  }

  /** Keeps the account and its token, also across restarts, until the late upload settles. */
  private async deactivate(workspace: Workspace, account: Account): Promise<void> {
    this.close();
    workspace.close();
    await this.setAccountStatus('deactivated').catch(logFailure);
    const lateUpload = new LateUpload(workspace, () => this.removeAccount());
    const lastEmail = account.user.email;
    this.store.setState(
      { status: 'signed-out', reason: 'deactivated', lastEmail, lateUpload },
      true,
    );
    lateUpload.start();
  }

  /** The stored account goes last, so that the next launch repeats an interrupted erasure. */
  private async eraseAccount(workspace: Workspace): Promise<void> {
    workspace.close();
    await this.setAccountStatus('deletion-requested').catch(logFailure);
    await eraseUserData(workspace.context);
    await this.removeAccount();
    this.showSignIn('deleted', '');
  }

  private showSignIn(reason: SignOutReason | null, lastEmail: string): void {
    this.store.setState({ status: 'signed-out', reason, lastEmail }, true);
  }
}

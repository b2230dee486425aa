import { type CallableOutput, type ErrorCode, getErrorCode } from '@deckroam/domain';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '@/lib/async/log-failure';
import { throwIfCancelled } from '@/lib/async/run-transfer';
import { withTimeout } from '@/lib/async/with-timeout';
import { StoredValue } from '@/lib/storage/stored-value';
import { Workspace } from '@/lib/workspace';
import type { Services } from '@/services/services';

import {
  type Account,
  hasOfflineAccessExpired,
  measureOfflineTime,
  type SignOutReason,
} from './account';

export type AccessState =
  | { status: 'loading' }
  | { status: 'failed'; errorCode: ErrorCode }
  | { status: 'signed-out'; reason: SignOutReason | null; lastEmail: string }
  | { status: 'locked' | 'unlocked'; workspace: Workspace };

type Credentials = CallableOutput<'verifySignInCode'>;

/** Decides who may use the app: sign-in, the offline lock, expiry and sign-out. */
export class AccountManager {
  readonly store = createStore<AccessState>(() => ({ status: 'loading' }));
  private readonly account: StoredValue<Account | null>;
  /** A code is single-use, so Retry reuses its result, even one that arrived after the timeout. */
  private acceptedCode: { email: string; code: string; credentials: Credentials } | null = null;

  constructor(private readonly services: Services) {
    this.account = new StoredValue<Account | null>(services.keyValueStore, 'account', null);
  }

  /** Opens the stored account without any network request. */
  async restore(): Promise<void> {
    try {
      await this.account.load();
      const account = this.account.get();
      if (!account) return this.showSignIn(null, '');

      const workspace = await this.loadWorkspace(account);
      const { isLockEnabled } = workspace.preferences.get();
      if (isLockEnabled && !(await this.services.deviceLock.isEnrolled())) {
        return this.showSignIn('no-passcode', account.user.email);
      }
      if (this.isExpired()) return await this.signOut('offline-too-long');
      this.openWorkspace(workspace, isLockEnabled ? 'locked' : 'unlocked');
    } catch (error) {
      logFailure(error);
      this.store.setState({ status: 'failed', errorCode: getErrorCode(error) }, true);
    }
  }

  /** Resolves to false when the user cancels or the device refuses. */
  async unlock(): Promise<boolean> {
    if (!(await this.services.deviceLock.authenticate())) return false;
    const state = this.store.getState();
    if (state.status === 'locked') this.store.setState({ ...state, status: 'unlocked' }, true);
    return true;
  }

  async requestCode(email: string): Promise<void> {
    await withTimeout(
      this.services.backend.call('requestSignInCode', { email }),
      'requestSignInCode',
    );
  }

  async signIn(email: string, code: string): Promise<void> {
    const controller = new AbortController();
    const { user, organisation } = await withTimeout(
      this.authenticate(email, code, controller.signal),
      'signIn',
    ).finally(() => controller.abort());
    const account = { user, organisation, offlineMs: 0, measuredAt: this.services.clock.getTime() };
    const workspace = await this.loadWorkspace(account);
    await this.account.set(account);
    this.acceptedCode = null;
    this.openWorkspace(workspace, 'unlocked');
  }

  /** Keeps the user's queue and running Session for their next sign-in. */
  async signOut(reason: SignOutReason | null = null): Promise<void> {
    const lastEmail = reason ? (this.account.get()?.user.email ?? '') : '';
    this.close();
    this.services.backend.signOut().catch(logFailure);
    await this.account.set(null).catch(logFailure);
    this.showSignIn(reason, lastEmail);
  }

  /** Stops all background work. */
  close(): void {
    const state = this.store.getState();
    if ('workspace' in state) state.workspace.close();
  }

  private async authenticate(
    email: string,
    code: string,
    signal: AbortSignal,
  ): Promise<Credentials> {
    const { backend } = this.services;
    if (this.acceptedCode?.email !== email || this.acceptedCode.code !== code) {
      const credentials = await backend.call('verifySignInCode', { email, code });
      this.acceptedCode = { email, code, credentials };
    }
    // After the timeout, the token could replace that of a user who has signed in since.
    throwIfCancelled(signal);
    const { credentials } = this.acceptedCode;
    await backend.signIn(credentials.customToken);
    return credentials;
  }

  private async loadWorkspace(account: Account): Promise<Workspace> {
    const workspace: Workspace = new Workspace(this.services, account, {
      onVerified: (profile) =>
        this.account.set({ ...profile, offlineMs: 0, measuredAt: this.services.clock.getTime() }),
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
    this.store.setState({ status, workspace }, true);
    workspace.start();
  }

  private isExpired(): boolean {
    const storedAccount = this.account.get();
    if (!storedAccount) return false;
    const account = measureOfflineTime(storedAccount, this.services.clock.getTime());
    this.account.set(account).catch(logFailure);
    return hasOfflineAccessExpired(account);
  }

  /** Never interrupts a meeting: the sync pass that follows it reports the reason again. */
  private async revokeAccess(workspace: Workspace, reason: SignOutReason): Promise<void> {
    if (workspace.recorder.isOpen) return;
    await this.signOut(reason);
    if (reason === 'deactivated') await workspace.deleteContent();
  }

  private showSignIn(reason: SignOutReason | null, lastEmail: string): void {
    this.store.setState({ status: 'signed-out', reason, lastEmail }, true);
  }
}

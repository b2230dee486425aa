import assert from 'node:assert/strict';

import { AppError, type User } from '@deckroam/domain';
import { vi } from 'vitest';

import type { AccountManager } from '@/lib/account/account-manager';
import type { Workspace } from '@/lib/workspace';

import { SIGN_IN_CODE } from '../fake-server';
import { launchApp } from '../test-app';
import type { SimulatedDevice } from './simulated-device';

const ACTION_TIMEOUT_MS = 10 * 60_000;

/** Launches, unlocks and signs in to the real app, as a user does. */
export class SimulatedApp {
  private accountManager!: AccountManager;
  /** The users whose sign-out the app confirmed, until they enter a code again. */
  private readonly signedOutUserIds = new Set<string>();

  constructor(private readonly device: SimulatedDevice) {}

  /** Null while the app is killed or signed out. */
  getWorkspace(): Workspace | null {
    if (!this.device.isRunning) return null;
    const state = this.accountManager.store.getState();
    return 'workspace' in state ? state.workspace : null;
  }

  /** Advances the timers. Resolves to false when `action` rejects or the app is killed first. */
  async waitForAction(action: Promise<unknown>): Promise<boolean> {
    let outcome: { error?: unknown } | undefined;
    action.then(
      () => (outcome = {}),
      (error: unknown) => (outcome = { error }),
    );
    await vi.advanceTimersByTimeAsync(0);
    for (let stepMs = 1; !outcome && this.device.isRunning; stepMs *= 2) {
      assert(stepMs < ACTION_TIMEOUT_MS, `an action exceeded ${ACTION_TIMEOUT_MS} ms`);
      await vi.advanceTimersByTimeAsync(stepMs);
    }
    if (outcome?.error && !(outcome.error instanceof AppError)) throw outcome.error;
    return outcome !== undefined && !outcome.error;
  }

  /** Resolves to null when a fault prevents the sign-in of `user`. */
  async openWorkspace(user: User): Promise<Workspace | null> {
    while (!this.device.isRunning) await this.launch();
    const { accountManager } = this;
    const currentUserId = this.getUserId();
    if (currentUserId === user.id) {
      await this.waitForAction(accountManager.unlock());
      return this.getWorkspace();
    }
    if (currentUserId && !(await this.signOut())) return null;
    const signIn = async () => {
      await accountManager.requestCode(user.email);
      this.signedOutUserIds.delete(user.id);
      await accountManager.signIn(user.email, SIGN_IN_CODE);
    };
    return (await this.waitForAction(signIn())) ? this.getWorkspace() : null;
  }

  /** Resolves to false when a fault prevents it. */
  async signOut(): Promise<boolean> {
    const userId = this.getUserId();
    const isSignedOut = await this.waitForAction(this.accountManager.signOut());
    if (isSignedOut && userId) this.signedOutUserIds.add(userId);
    return isSignedOut;
  }

  private getUserId(): string | undefined {
    return this.getWorkspace()?.context.profile.getState().user.id;
  }

  private async launch(): Promise<void> {
    const isLaunched = await this.waitForAction(
      launchApp(this.device).then((app) => (this.accountManager = app.accountManager)),
    );
    if (!isLaunched) return;
    const state = this.accountManager.store.getState();
    if (state.status === 'failed') assert.fail(`the launch failed with ${state.errorCode}`);
    const userId = this.getUserId() ?? '';
    assert(!this.signedOutUserIds.has(userId), `the launch restored signed-out user ${userId}`);
  }
}

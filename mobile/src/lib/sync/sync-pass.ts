import { AppError, type ErrorCode } from '@deckroam/domain';

import type { SignOutReason } from '@/lib/account/account';
import { logFailure } from '@/lib/async/log-failure';
import { isOutage } from '@/lib/backend/user-backend';
import type { Profile } from '@/lib/user-context';
import type { Workspace } from '@/lib/workspace';

import type { SyncTask } from './sync-scheduler';

export const TRANSFER_RETRY_DELAY_MS = 60_000;

const REVOCATION_REASONS: Partial<Record<ErrorCode, SignOutReason>> = {
  'account-deactivated': 'deactivated',
  'account-deleted': 'deleted',
  unauthenticated: 'token-invalid',
};

/** What each sync pass learnt about the user's right to use the app. */
export interface AccessListener {
  onVerified(profile: Profile): Promise<void>;
  onUnverified(): void;
  onRevoked(reason: SignOutReason): void;
}

/** Brings a workspace up to date with the server. */
export class SyncPass implements SyncTask {
  constructor(
    private readonly workspace: Workspace,
    private readonly accessListener: AccessListener,
  ) {}

  /** Uploads the queue, then pulls. File transfers continue afterwards, and never delay a pass. */
  async runPass(): Promise<boolean> {
    const { workspace } = this;
    const { network, services } = workspace.context;
    if (!network.getState().isConnected) throw new AppError('unavailable', 'isConnected is false');
    await workspace.queue.flush();
    const profile = await this.readProfile();
    try {
      await workspace.cacheEraser.applyRevision(profile.organisation);
      await workspace.catalogue.pull(profile);
      await workspace.expiry.verifyTime();
    } finally {
      // Also when a full disk stops the catalogue being saved: this frees space, or asks for it.
      this.transferFiles().catch(logFailure);
    }
    await workspace.lastSyncedAt.set(services.clock.getTime());

    void workspace.sessions.prefetch();
    void workspace.emails.prefetch();
    workspace.chat.threads.requestUpdate();
    workspace.prunePreviews().catch(logFailure);
    void workspace.queryCache.refetchOutdatedQueries();
    return !workspace.queue.hasPendingItems();
  }

  onFailure(errorCode: ErrorCode): void {
    const reason = REVOCATION_REASONS[errorCode];
    if (reason) this.accessListener.onRevoked(reason);
    else this.accessListener.onUnverified();
  }

  private async transferFiles(): Promise<void> {
    const { downloads, uploads, scheduler } = this.workspace;
    await Promise.all([downloads.reconcile(), uploads.resume()]);
    const transfers = [...downloads.activities.listFailures(), ...uploads.jobs.listValues()];
    // `not-found` means that a newer version was published during a download.
    if (transfers.some(({ errorCode }) => isOutage(errorCode) || errorCode === 'not-found')) {
      scheduler.scheduleSync(TRANSFER_RETRY_DELAY_MS);
    }
  }

  private async readProfile(): Promise<Profile> {
    const { context } = this.workspace;
    const user = await context.backend.verifyUser();
    const organisation = await context.backend.getRecord('organisations', user.orgId);
    if (!organisation) throw new AppError('not-found', `organisation ${user.orgId} does not exist`);
    const profile = { user, organisation };
    context.profile.setState(profile);
    await this.accessListener.onVerified(profile);
    return profile;
  }
}

import {
  type CallableInput,
  createUsersByEmailQuery,
  type ErrorCode,
  getErrorCode,
  type InvitationResult,
  LIMITS,
  type User,
} from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { UserBackend } from '@/lib/backend/user-backend';
import type { Workspace } from '@/lib/workspace';

import { DirectoryCache } from './directory-cache';

/** The most values that Firestore accepts in an `in` filter. */
const EMAILS_PER_QUERY = 30;

export interface InvitationOutcome {
  results: InvitationResult[];
  /** Why the addresses that have no result were not sent, or null. */
  errorCode: ErrorCode | null;
}

function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** An administrator's requests. Each updates the phone's lists before it resolves. */
export class Administration {
  private readonly backend: UserBackend;
  private readonly cache: DirectoryCache;

  constructor(private readonly workspace: Workspace) {
    this.backend = workspace.context.backend;
    this.cache = new DirectoryCache(workspace.queryCache.client);
  }

  /** Reads one user again: their first sign-in changes which actions apply to them. */
  async refreshUser(userId: string): Promise<void> {
    const user = await this.backend.getRecord('users', userId);
    if (user) this.cache.saveUsers([user]);
  }

  /** A failed batch ends the run, and the results of the earlier batches are kept. */
  async inviteUsers(input: CallableInput<'inviteUsers'>): Promise<InvitationOutcome> {
    const results: InvitationResult[] = [];
    try {
      for (const emails of splitIntoBatches(input.emails, LIMITS.invitationsPerRequest)) {
        results.push(...(await this.backend.call('inviteUsers', { ...input, emails })).results);
        await this.readUsersByEmail(emails).catch(logFailure);
      }
      return { results, errorCode: null };
    } catch (error) {
      return { results, errorCode: getErrorCode(error) };
    }
  }

  async resendInvitation(userId: string): Promise<void> {
    this.saveUsers([(await this.backend.call('resendInvitation', { userId })).user]);
  }

  async cancelInvitation(userId: string): Promise<void> {
    await this.backend.call('cancelInvitation', { userId });
    this.cache.deleteUser(userId);
  }

  async updateUser(input: CallableInput<'updateUser'>): Promise<void> {
    this.saveUsers([(await this.backend.call('updateUser', input)).user]);
  }

  async setUserActive(userId: string, active: boolean): Promise<void> {
    this.saveUsers([(await this.backend.call('setUserActive', { userId, active })).user]);
  }

  async saveTeam(teamId: string, name: string): Promise<void> {
    this.cache.saveTeam((await this.backend.call('saveTeam', { teamId, name })).team);
  }

  async deleteTeam(teamId: string): Promise<void> {
    await this.backend.call('deleteTeam', { teamId });
    this.cache.deleteTeam(teamId);
  }

  async setTeamMembers(input: CallableInput<'setTeamMembers'>): Promise<void> {
    const added = splitIntoBatches(input.addedUserIds, LIMITS.teamMemberChangeCount);
    const removed = splitIntoBatches(input.removedUserIds, LIMITS.teamMemberChangeCount);
    for (let index = 0; index < Math.max(added.length, removed.length); index++) {
      const { users } = await this.backend.call('setTeamMembers', {
        teamId: input.teamId,
        addedUserIds: added[index] ?? [],
        removedUserIds: removed[index] ?? [],
      });
      this.saveUsers(users);
    }
  }

  async updateOrganisation(input: CallableInput<'updateOrganisation'>): Promise<void> {
    const { organisation } = await this.backend.call('updateOrganisation', input);
    this.workspace.context.profile.setState({ organisation });
    void this.workspace.scheduler.triggerSync();
  }

  /** Repeats the request until nothing is left, and returns the number of items moved. */
  async transferContent(input: CallableInput<'transferContent'>): Promise<number> {
    let itemCount = 0;
    let isComplete = false;
    while (!isComplete) {
      const page = await this.backend.call('transferContent', input);
      itemCount += page.transferredCount;
      isComplete = page.isComplete;
    }
    await Promise.all([
      this.workspace.refresh(),
      this.workspace.queryCache.client.invalidateQueries({ queryKey: ['emailSends'] }),
    ]);
    return itemCount;
  }

  async transferItem(input: CallableInput<'transferItem'>): Promise<void> {
    await this.backend.call('transferItem', input);
    await this.workspace.refresh();
  }

  private async readUsersByEmail(emails: string[]): Promise<void> {
    const { user } = this.workspace.context.profile.getState();
    const pages = await Promise.all(
      splitIntoBatches(emails, EMAILS_PER_QUERY).map((batch) =>
        this.backend.queryAllRecords(createUsersByEmailQuery(user, batch)),
      ),
    );
    this.cache.saveUsers(pages.flat());
  }

  private saveUsers(users: User[]): void {
    this.cache.saveUsers(users);
    const ownId = this.workspace.context.profile.getState().user.id;
    if (users.some(({ id }) => id === ownId)) void this.workspace.scheduler.triggerSync();
  }
}

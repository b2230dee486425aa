import type { Team, User } from '@deckroam/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The active users. One user's key adds their id. */
export const DIRECTORY_QUERY_KEY = ['users'];
export const ALL_USERS_QUERY_KEY = ['all-users'];
export const TEAMS_QUERY_KEY = ['teams'];

function replaceRecords<Item extends { id: string }>(records: Item[], changed: Item[]): Item[] {
  return [...new Map([...records, ...changed].map((record) => [record.id, record])).values()];
}

/** Applies a saved change to every cached list of users and teams, without reading them again. */
export class DirectoryCache {
  constructor(private readonly client: QueryClient) {}

  saveUsers(changed: User[]): void {
    this.updateUsers((users) => replaceRecords(users, changed));
    for (const user of changed) this.client.setQueryData([...DIRECTORY_QUERY_KEY, user.id], user);
  }

  deleteUser(userId: string): void {
    this.updateUsers((users) => users.filter(({ id }) => id !== userId));
  }

  saveTeam(team: Team): void {
    this.updateList<Team>(TEAMS_QUERY_KEY, (teams) => replaceRecords(teams, [team]));
  }

  deleteTeam(teamId: string): void {
    this.updateList<Team>(TEAMS_QUERY_KEY, (teams) => teams.filter(({ id }) => id !== teamId));
    this.updateUsers((users) =>
      users.map((user) => ({ ...user, teamIds: user.teamIds.filter((id) => id !== teamId) })),
    );
  }

  private updateUsers(update: (users: User[]) => User[]): void {
    this.updateList(ALL_USERS_QUERY_KEY, update);
    this.updateList<User>(DIRECTORY_QUERY_KEY, (users) =>
      update(users).filter(({ active }) => active),
    );
  }

  private updateList<Item>(queryKey: QueryKey, update: (items: Item[]) => Item[]): void {
    const state = this.client.getQueryState<Item[]>(queryKey);
    // The list keeps its age, so that other people's changes are still read when it is stale.
    if (state?.data) {
      this.client.setQueryData(queryKey, update(state.data), { updatedAt: state.dataUpdatedAt });
    }
    // A read in progress could be older than the change.
    if (state?.fetchStatus === 'fetching') {
      void this.client.invalidateQueries({ queryKey, exact: true, refetchType: 'all' });
    }
  }
}

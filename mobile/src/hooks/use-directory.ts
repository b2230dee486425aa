import { createActiveUsersQuery, createTeamsQuery } from '@deckroam/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { DIRECTORY_QUERY_KEY, TEAMS_QUERY_KEY } from '@/lib/admin/directory-cache';
import type { UserContext } from '@/lib/user-context';

import { useUser, useWorkspace } from './use-workspace';

export function createUserOptions(backend: UserContext['backend'], userId: string) {
  return queryOptions({
    queryKey: [...DIRECTORY_QUERY_KEY, userId],
    queryFn: () => backend.getRecord('users', userId),
  });
}

export function useTeams() {
  const { backend } = useWorkspace().context;
  const user = useUser();
  return useQuery({
    queryKey: TEAMS_QUERY_KEY,
    queryFn: () => backend.queryAllRecords(createTeamsQuery(user)),
  });
}

function useDirectoryOptions() {
  const { backend } = useWorkspace().context;
  const user = useUser();
  return queryOptions({
    queryKey: DIRECTORY_QUERY_KEY,
    queryFn: () => backend.queryAllRecords(createActiveUsersQuery(user)),
  });
}

export function useActiveUsers() {
  return useQuery(useDirectoryOptions());
}

/** Reads the directory once on a new phone, so that chats have names and people offline. */
export function usePrefetchDirectory(): void {
  useQuery({ ...useDirectoryOptions(), staleTime: Infinity, notifyOnChangeProps: [] });
}

/** Returns undefined while the name is unknown, as it is offline before its first read. */
export function useDisplayName(userId: string): string | undefined {
  const { backend } = useWorkspace().context;
  const user = useUser();
  const query = useQuery({ ...createUserOptions(backend, userId), enabled: userId !== user.id });
  return userId === user.id ? user.displayName : query.data?.displayName;
}

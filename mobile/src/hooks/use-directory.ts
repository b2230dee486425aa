import { createActiveUsersQuery, createTeamsQuery } from '@deckroam/domain';
import { useQuery } from '@tanstack/react-query';

import { useUser, useWorkspace } from './use-workspace';

export function useTeams() {
  const { backend } = useWorkspace().context;
  const user = useUser();
  return useQuery({
    queryKey: ['teams'],
    queryFn: () => backend.queryAllRecords(createTeamsQuery(user)),
  });
}

export function useActiveUsers() {
  const { backend } = useWorkspace().context;
  const user = useUser();
  return useQuery({
    queryKey: ['users'],
    queryFn: () => backend.queryAllRecords(createActiveUsersQuery(user)),
  });
}

/** Returns undefined while the name is unknown, as it is offline before its first read. */
export function useDisplayName(userId: string): string | undefined {
  const { backend } = useWorkspace().context;
  const user = useUser();
  const query = useQuery({
    queryKey: ['users', userId],
    queryFn: () => backend.getRecord('users', userId),
    enabled: userId !== user.id,
  });
  return userId === user.id ? user.displayName : query.data?.displayName;
}

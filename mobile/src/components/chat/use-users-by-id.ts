import type { User } from '@deckroam/domain';
import { useQueries, useQueryClient } from '@tanstack/react-query';

import { createUserOptions } from '@/hooks/use-directory';
import { useWorkspace } from '@/hooks/use-workspace';
import { DIRECTORY_QUERY_KEY } from '@/lib/admin/directory-cache';

export type UsersById = ReadonlyMap<string, User>;

/** Includes deactivated users. A user whose record has not been read comes from the directory. */
export function useUsersById(userIds: string[]): UsersById {
  const { backend } = useWorkspace().context;
  const queryClient = useQueryClient();
  return useQueries({
    queries: [...new Set(userIds)].map((userId) => ({
      ...createUserOptions(backend, userId),
      initialData: () =>
        queryClient.getQueryData<User[]>(DIRECTORY_QUERY_KEY)?.find(({ id }) => id === userId),
      initialDataUpdatedAt: () => queryClient.getQueryState(DIRECTORY_QUERY_KEY)?.dataUpdatedAt,
    })),
    combine: (results) => new Map(results.flatMap(({ data }) => (data ? [[data.id, data]] : []))),
  });
}

import { createScriptErrorsQuery } from '@deckroam/domain';
import { useQuery } from '@tanstack/react-query';

import { groupScriptErrors } from '@/lib/script-errors/group-script-errors';

import { useUser, useWorkspace } from './use-workspace';

const RECORD_LIMIT = 200;

/** Groups the newest script errors of a presentation that the user owns. */
export function useScriptErrors(presentationId: string) {
  const { backend } = useWorkspace().context;
  const query = createScriptErrorsQuery(useUser(), presentationId);
  return useQuery({
    queryKey: ['script-errors', presentationId],
    queryFn: async () =>
      groupScriptErrors(await backend.queryRecords(query, { limit: RECORD_LIMIT })),
    staleTime: 0,
  });
}

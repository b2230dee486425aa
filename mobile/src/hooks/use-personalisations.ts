import type { Personalisation } from '@deckroam/domain';
import { useStore } from 'zustand';

import { useUnfinishedSession } from './use-sessions';
import { useWorkspace } from './use-workspace';

/** The prepared Personalisations, oldest first, without the one that a meeting is using. */
export function usePreparedPersonalisations(): Personalisation[] {
  const prepared = useStore(useWorkspace().personalisations.prepared.store);
  const usedId = useUnfinishedSession()?.personalisation?.id;
  return [...prepared.values()]
    .filter(({ id }) => id !== usedId)
    .sort((first, second) => first.createdAt - second.createdAt);
}

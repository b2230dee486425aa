import type { User } from '@deckroam/domain';

import { keepSubscribed } from '@/lib/backend/keep-subscribed';
import type { Workspace } from '@/lib/workspace';

/** Syncs as soon as the user's role changes or they are deactivated. Returns a stop function. */
export function watchOwnRole({ context, scheduler }: Workspace): () => void {
  const getUser = () => context.profile.getState().user;
  return keepSubscribed<User | null>(
    context,
    (onChange, onError) => context.backend.watchRecord('users', getUser().id, onChange, onError),
    async (user) => {
      if (!user?.active || user.role !== getUser().role) await scheduler.triggerSync();
    },
  );
}

import type { User } from '@deckroam/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Workspace } from '@/lib/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceContext provider');
  return workspace;
}

export function useUser(): User {
  return useStore(useWorkspace().context.profile, (profile) => profile.user);
}

export function useIsConnected(): boolean {
  return useStore(useWorkspace().context.network, (network) => network.isConnected);
}

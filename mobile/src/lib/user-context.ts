import type { Organisation, User } from '@deckroam/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { UserBackend } from '@/lib/backend/user-backend';
import type { NetworkState } from '@/services/device';
import type { Services } from '@/services/services';

export interface Profile {
  user: User;
  organisation: Organisation;
}

export interface LifecycleState {
  isForeground: boolean;
  isLocked: boolean;
}

/** False while the user cannot see the screens, which stay mounted. */
export function isAppVisible({ isForeground, isLocked }: LifecycleState): boolean {
  return isForeground && !isLocked;
}

/** What every part of one user's workspace depends on. */
export interface UserContext {
  services: Services;
  backend: UserBackend;
  profile: StoreApi<Profile>;
  network: StoreApi<NetworkState>;
  lifecycle: StoreApi<LifecycleState>;
  /** Aborted when the workspace closes. */
  signal: AbortSignal;
  /** Returns the storage key or file path of `name` in the user's namespace. */
  getPath(name: string): string;
  /** The rules require the user's id as the prefix of each record that a client names. */
  createRecordId(): string;
}

export function createUserContext(
  services: Services,
  { user, organisation }: Profile,
  signal: AbortSignal,
  /** Called when a request reveals a new role, a deactivation or a deletion. */
  onAccountChange?: () => void,
): UserContext {
  const profile = createStore(() => ({ user, organisation }));
  return {
    services,
    backend: new UserBackend(services.backend, user.id, signal, {
      onTokenExchanged: (currentProfile) => {
        profile.setState(currentProfile);
        onAccountChange?.();
      },
      onAccountInactive: () => onAccountChange?.(),
    }),
    profile,
    network: createStore<NetworkState>(() => ({ isConnected: true, isMetered: true })),
    lifecycle: createStore<LifecycleState>(() => ({ isForeground: true, isLocked: false })),
    signal,
    getPath: (name) => `users/${user.id}/${name}`,
    createRecordId: () => `${user.id}_${services.ids.createId()}`,
  };
}

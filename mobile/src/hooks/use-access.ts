import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AccessState, AccountManager } from '@/lib/account/account-manager';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  const accountManager = use(AccountManagerContext);
  if (!accountManager) {
    throw new Error('useAccountManager requires an AccountManagerContext provider');
  }
  return accountManager;
}

export function useAccess(): AccessState {
  return useStore(useAccountManager().store);
}

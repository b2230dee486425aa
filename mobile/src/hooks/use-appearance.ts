import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppearanceSetting } from '@/lib/appearance-setting';
import type { Appearance } from '@/services/device';

export const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance() {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance requires an AppearanceContext provider');
  return {
    appearance: useStore(setting.value.store),
    setAppearance: (appearance: Appearance) => setting.value.set(appearance),
  };
}

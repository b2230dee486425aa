import { useStore } from 'zustand';

import type { DownloadActivity, InstalledVersion } from '@/lib/downloads/download-state';

import { useWorkspace } from './use-workspace';

export function useInstalledVersion(itemId: string): InstalledVersion | undefined {
  return useStore(useWorkspace().downloads.installed.store, (installed) => installed.get(itemId));
}

export function useDownloadActivity(itemId: string): DownloadActivity | undefined {
  return useStore(useWorkspace().downloads.activities.store, (activities) =>
    activities.get(itemId),
  );
}

export function useInstalledVersions(): InstalledVersion[] {
  return [...useStore(useWorkspace().downloads.installed.store).values()];
}

import { router } from 'expo-router';

import type { SheetAction } from '@/components/ui/action-sheet';
import { useUser } from '@/hooks/use-workspace';

import { useOfflineReason } from '../use-offline-reason';

/** The menu action of an administrator. Other roles get none. */
export function useTransferActions(kind: 'presentation' | 'document', id: string): SheetAction[] {
  const offlineReason = useOfflineReason();
  if (useUser().role !== 'admin') return [];
  return [
    {
      label: 'Transfer ownership',
      icon: 'user-check',
      disabledReason: offlineReason,
      onPress: () => router.push({ pathname: '/transfer-item', params: { kind, id } }),
    },
  ];
}

import { useIsConnected } from '@/hooks/use-workspace';

/** The reason that an action is disabled while the phone is offline, or undefined. */
export function useOfflineReason(): string | undefined {
  return useIsConnected() ? undefined : 'You’re offline. Connect to make changes.';
}

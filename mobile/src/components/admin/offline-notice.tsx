import { Notice } from '@/components/ui/notice';

import { useOfflineReason } from './use-offline-reason';

export function OfflineNotice() {
  const offlineReason = useOfflineReason();
  return offlineReason ? <Notice icon="wifi-off" message={offlineReason} /> : null;
}

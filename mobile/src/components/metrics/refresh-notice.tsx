import { getErrorCode, getUserMessage } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';
import { isOutage } from '@/lib/backend/user-backend';

/** Goes with saved figures whose refresh failed. */
export function RefreshNotice({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const errorCode = getErrorCode(error);
  const action = { label: 'Retry', onPress: () => void onRetry() };
  return isOutage(errorCode) ? (
    <Notice icon="wifi-off" message="Offline. This may be out of date." action={action} />
  ) : (
    <Notice
      tone="warning"
      message={`This may be out of date. ${getUserMessage(errorCode)}`}
      action={action}
    />
  );
}

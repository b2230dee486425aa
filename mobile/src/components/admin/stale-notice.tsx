import { getErrorCode, getUserMessage } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';
import { useIsConnected } from '@/hooks/use-workspace';

/** Says why saved data is on screen: the phone is offline, or the last read failed. */
export function StaleNotice({ query }: { query: { error: Error | null; refetch: () => unknown } }) {
  if (!useIsConnected()) {
    return <Notice icon="wifi-off" message="You’re offline. This is the last saved copy." />;
  }
  if (!query.error) return null;
  return (
    <Notice
      tone="warning"
      message={`This may be out of date. ${getUserMessage(getErrorCode(query.error))}`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

import { getUserMessage, type Session } from '@deckroam/domain';

import { useSessionSyncStatus } from '@/components/meetings/use-session-sync-status';
import { Notice } from '@/components/ui/notice';
import { QuotedReply } from '@/components/ui/quoted-reply';
import { useIsConnected } from '@/hooks/use-workspace';
import type { CrmLogState } from '@/lib/crm/crm-log-state';

/** Explains the state of a request, with Salesforce's own words if there are any. */
export function CrmLogNotice({ session, state }: { session: Session; state: CrmLogState }) {
  const isBlocked = useSessionSyncStatus(session) === 'failed';
  const isConnected = useIsConnected();
  const { status, errorCode, errorDetail, contactName } = state;
  const reason = getUserMessage(errorCode ?? 'internal');

  switch (status) {
    case 'not-logged':
      return null;
    case 'queued':
    case 'logging': {
      if (isBlocked) {
        return (
          <Notice tone="warning" message="Queued. Tap “Not synced” to sync this meeting first." />
        );
      }
      if (isConnected) return <Notice icon="upload-cloud" message="Logging to Salesforce…" />;
      const message =
        status === 'queued'
          ? 'Queued. This meeting is logged when you’re online.'
          : 'Sent for logging. You’ll see the result when you’re online.';
      return <Notice tone="warning" icon="clock" message={message} />;
    }
    case 'waiting':
      return (
        <Notice tone="warning" icon="clock" message={`${reason} Deckroam also keeps trying.`} />
      );
    case 'logged': {
      const message = contactName ? `Logged to ${contactName} in Salesforce.` : 'Logged to CRM.';
      return <Notice tone="success" message={message} />;
    }
    case 'failed':
      return (
        <>
          <Notice tone="danger" message={`Not logged to ${contactName ?? 'CRM'}. ${reason}`} />
          {errorDetail !== null && <QuotedReply caption="Salesforce said" text={errorDetail} />}
        </>
      );
  }
}

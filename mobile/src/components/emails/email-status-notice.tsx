import type { EmailSend } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';
import { QuotedReply } from '@/components/ui/quoted-reply';
import { useQueueItem } from '@/hooks/use-queue-item';
import { useIsConnected } from '@/hooks/use-workspace';

import { describeProblem, EMAIL_STATUSES } from './describe-email';

/** Explains a status that needs it, with the mail server's own words if there are any. */
export function EmailStatusNotice({ send }: { send: EmailSend }) {
  const isConnected = useIsConnected();
  const isOnPhone = useQueueItem(send.id) !== undefined;
  const problem = describeProblem(send);

  if (problem !== undefined) {
    return (
      <>
        <Notice tone={EMAIL_STATUSES[send.status].tone} message={problem} />
        {send.errorDetail !== null && (
          <QuotedReply caption="The mail server said" text={send.errorDetail} />
        )}
      </>
    );
  }
  if (send.status === 'queued') {
    const message =
      isOnPhone && !isConnected ? 'Saved on this phone. It sends when you’re online.' : 'Sending…';
    return <Notice tone="warning" icon="clock" message={message} />;
  }
  if (send.linkRevokedAt !== null) {
    return <Notice icon="slash" message="You revoked the link, so it no longer opens." />;
  }
  if (send.status === 'sent') {
    return (
      <Notice message="Not opened yet. Many mail servers never confirm delivery, so it may already have arrived." />
    );
  }
  return null;
}

import type { EmailSend } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ROW_PADDING } from '@/components/ui/row-content';
import { useQueuedEmail } from '@/hooks/use-email-sends';
import { useIsConnected } from '@/hooks/use-workspace';

import { describeProblem, EMAIL_STATUSES } from './describe-email';

/** Explains a status that needs it, with the mail server's own words if there are any. */
export function EmailStatusNotice({ send }: { send: EmailSend }) {
  const isConnected = useIsConnected();
  const isOnPhone = useQueuedEmail(send.id) !== undefined;
  const problem = describeProblem(send);

  if (problem !== undefined) {
    return (
      <>
        <Notice tone={EMAIL_STATUSES[send.status].tone} message={problem} />
        {send.errorDetail !== null && (
          <Card style={styles.detail}>
            <AppText variant="caption" color="textMuted">
              The mail server said
            </AppText>
            <AppText variant="label" selectable>
              {send.errorDetail}
            </AppText>
          </Card>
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

const styles = StyleSheet.create({ detail: { padding: ROW_PADDING } });

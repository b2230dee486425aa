import { type EmailSend, isErased } from '@deckroam/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { ErasedEmail } from '@/components/erasure/erased-email';
import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { openComposer } from '@/components/send-email/open-composer';
import { Badge } from '@/components/ui/badge';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useEmailSends, useUnseenFailureIds } from '@/hooks/use-email-sends';
import { useQueueItem } from '@/hooks/use-queue-item';
import { useWorkspace } from '@/hooks/use-workspace';
import { logFailure } from '@/lib/async/log-failure';
import { isUndelivered } from '@/lib/email/email-list';

import { EMAIL_STATUSES } from './describe-email';
import { EmailActivitySections } from './email-activity-sections';
import { EmailContents } from './email-contents';
import { EmailMenu } from './email-menu';
import { EmailStatusNotice } from './email-status-notice';

export function SentEmailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { sends, query } = useEmailSends();
  const send = sends.find((candidate) => candidate.id === id);
  if (send) return isErased(send) ? <ErasedEmail send={send} /> : <SentEmail send={send} />;
  if (query.isPending) {
    return (
      <StackScreen title="Sent email" onBack={navigateBack}>
        <ScreenScrollView>
          <RowsSkeleton label="Loading the email" />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  return (
    <NotFoundScreen
      title="This email isn’t available"
      message="It isn’t among your sent emails on this phone."
    />
  );
}

function useMarkFailureSeen(sendId: string): void {
  const { emails } = useWorkspace();
  const isUnseen = useUnseenFailureIds().includes(sendId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isUnseen && isFocused) emails.markFailureSeen(sendId).catch(logFailure);
  }, [emails, isFocused, isUnseen, sendId]);
}

function SentEmail({ send }: { send: EmailSend }) {
  const isOnPhone = useQueueItem(send.id) !== undefined;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const mode = isUndelivered(send) ? 'edit' : 'again';
  useMarkFailureSeen(send.id);

  return (
    <>
      <StackScreen
        title={send.subject}
        titleVariant="title"
        subtitle={send.to}
        trailing={<Badge {...EMAIL_STATUSES[send.status]} />}
        onBack={navigateBack}
        primaryAction={{
          label: mode === 'edit' ? 'Edit and resend' : 'Email again',
          icon: mode === 'edit' ? 'edit-2' : 'send',
          onPress: () => openComposer({ sendId: send.id, mode }),
        }}
        onMore={() => setIsMenuVisible(true)}
      >
        <ScreenScrollView>
          <EmailStatusNotice send={send} />
          {!isOnPhone && <EmailActivitySections send={send} />}
          <EmailContents send={send} />
        </ScreenScrollView>
      </StackScreen>
      <EmailMenu send={send} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

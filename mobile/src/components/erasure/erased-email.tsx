import type { EmailSend } from '@deckroam/domain';

import { EMAIL_STATUSES } from '@/components/emails/describe-email';
import { navigateBack } from '@/components/navigation/navigate-back';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { formatDate } from '@/lib/format';

import { ERASED_LABEL } from './describe-erasure';

export function ErasedEmail({ send }: { send: EmailSend }) {
  return (
    <StackScreen
      title="Sent email"
      subtitle={formatDate(send.createdAt)}
      trailing={<Badge {...EMAIL_STATUSES[send.status]} />}
      onBack={navigateBack}
    >
      <ScreenScrollView>
        <EmptyState
          icon="user-x"
          tone="neutral"
          title={ERASED_LABEL}
          message="This email’s recipient, text and activity were erased, and its link no longer opens."
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

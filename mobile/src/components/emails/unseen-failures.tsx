import type { EmailSend } from '@deckroam/domain';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { Notice } from '@/components/ui/notice';
import { useUnseenFailureIds } from '@/hooks/use-email-sends';
import { useWorkspace } from '@/hooks/use-workspace';
import { showToast } from '@/store/toast-store';

function describeFailure({ id, to, status }: EmailSend) {
  return {
    tone: 'danger',
    message: `Your email to ${to} ${status === 'bounced' ? 'bounced' : 'needs attention'}.`,
    action: { label: 'View', onPress: () => router.push(`/emails/${id}`) },
  } as const;
}

/** Points to the newest failed or bounced send that the user has not opened. */
export function UnseenFailureNotice({ sends }: { sends: EmailSend[] }) {
  const unseenIds = useUnseenFailureIds();
  const send = sends.find(({ id }) => unseenIds.includes(id));
  return send ? <Notice {...describeFailure(send)} /> : null;
}

/** Shows a toast when a send fails or bounces, unless the current screen says so itself. */
export function useFailureToasts(): void {
  const { emails } = useWorkspace();
  const pathname = usePathname();
  const { segment } = useGlobalSearchParams<{ segment?: string }>();
  const isListShown = pathname === '/messages' && segment === 'emails';
  useEffect(
    () =>
      emails.unseenFailureIds.store.subscribe((unseenIds, previousIds) => {
        const newId = unseenIds.find((id) => !previousIds.includes(id));
        const send = emails.listRecords().find(({ id }) => id === newId);
        const isShown = isListShown || pathname === `/emails/${newId}`;
        if (send && !isShown) showToast(describeFailure(send));
      }),
    [emails, isListShown, pathname],
  );
}

import type { ListedMeeting } from '@deckroam/domain';

import { ActionDialog } from '@/components/admin/action-dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatDate } from '@/lib/format';
import { formatClient } from '@/lib/personalisation/clients';
import { showToast } from '@/store/toast-store';

import { ERASED_LABEL } from './describe-erasure';

export function EraseMeetingDialog({
  meeting,
  ...modalProps
}: ModalProps & { meeting: ListedMeeting }) {
  const { context, scheduler } = useWorkspace();
  const client = formatClient(meeting);
  const description = `the meeting${client && ` with ${client}`} on ${formatDate(meeting.startedAt)}`;

  async function eraseMeeting() {
    await context.backend.call('eraseMeeting', { sessionId: meeting.id });
    // The sync replaces this phone's copies.
    await scheduler.triggerSync();
    showToast({ message: ERASED_LABEL, tone: 'success' });
  }

  return (
    <ActionDialog
      {...modalProps}
      title="Erase this meeting’s client data?"
      message={`The client’s details, answers, notes and follow-ups will be erased from ${description}, and its links will stop working. Other meetings, Salesforce and emails already delivered don’t change. This can’t be undone.`}
      confirmLabel="Erase for good"
      isDestructive
      onConfirm={eraseMeeting}
    />
  );
}

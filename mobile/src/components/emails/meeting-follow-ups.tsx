import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useEmailSends } from '@/hooks/use-email-sends';

import { EmailRow } from './email-row';

/** The loaded sends that follow up one meeting. */
export function MeetingFollowUps({ sessionId }: { sessionId: string }) {
  const currentTime = useCurrentTime();
  const followUps = useEmailSends().sends.filter((send) => send.sessionId === sessionId);
  if (followUps.length === 0) return null;

  return (
    <>
      <SectionHeader title="Follow-ups" />
      <RowGroup>
        {followUps.map((send) => (
          <EmailRow key={send.id} send={send} currentTime={currentTime} />
        ))}
      </RowGroup>
    </>
  );
}

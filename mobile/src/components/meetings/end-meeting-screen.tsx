import { calculateDurationMs, LIMITS } from '@deckroam/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatDuration } from '@/lib/format';
import type { RunningSession } from '@/lib/sessions/running-session';

import { NoMeetingScreen } from './no-meeting-screen';
import { OutcomePicker } from './outcome-picker';

export function EndMeetingScreen() {
  const { recorder } = useWorkspace();
  const [session, setSession] = useState(() => recorder.session.get());
  // The form keeps the last Session while the screen is dismissed after saving.
  useEffect(() => recorder.session.store.subscribe((next) => next && setSession(next)), [recorder]);
  useEffect(() => recorder.open(), [recorder]);

  if (!session) return <NoMeetingScreen />;
  return <MeetingReview session={session} />;
}

function MeetingReview({ session }: { session: RunningSession }) {
  const { recorder } = useWorkspace();
  const { haptics } = useServices();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const save = useAction(async () => {
    const sessionId = await recorder.finish();
    haptics.play('success');
    router.dismissAll();
    router.push(`/meetings/${sessionId}`);
  });
  const discard = useAction(async () => {
    setIsDiscardVisible(false);
    await recorder.discard();
    router.dismissAll();
  });
  const errorCode = save.errorCode ?? discard.errorCode;

  return (
    <StackScreen
      title="How did it go?"
      subtitle={`${session.presentationTitle} · ${formatDuration(calculateDurationMs(session))}`}
      onBack={navigateBack}
      primaryAction={{
        label: 'Save meeting',
        icon: 'check',
        isLoading: save.isPending,
        onPress: () => save.run(),
      }}
    >
      <ScreenScrollView>
        <ErrorNotice errorCode={errorCode} />
        <SectionHeader title="Outcome" />
        <OutcomePicker
          value={session.outcome}
          onChange={(outcome) => recorder.setReview({ outcome })}
        />
        <TextField
          label="Notes"
          placeholder="What they cared about, and what happens next"
          hint="Only your organisation can see these."
          multiline
          maxLength={LIMITS.textLength}
          value={session.notes}
          onChangeText={(notes) => recorder.setReview({ notes })}
        />
        <Button
          variant="plain"
          label="Discard this meeting"
          onPress={() => setIsDiscardVisible(true)}
        />
      </ScreenScrollView>
      <Dialog
        isVisible={isDiscardVisible}
        title="Discard this meeting?"
        message={`Its times and notes will be deleted, and it won’t count in reports.${session.personalisation ? ' The client’s details stay prepared.' : ''}`}
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => discard.run()}
        onClose={() => setIsDiscardVisible(false)}
      />
    </StackScreen>
  );
}

import type { ManifestSlide, Personalisation } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import type { MeetingChoiceSheetProps } from '@/components/personalise/meeting-choice-sheet';
import { openPersonalise } from '@/components/personalise/personalise-route';
import { useChoiceSheet } from '@/components/personalise/use-choice-sheet';
import { usePreparedPersonalisations } from '@/hooks/use-personalisations';
import { useUnfinishedSession } from '@/hooks/use-sessions';
import { useWorkspace } from '@/hooks/use-workspace';
import type { InstalledVersion } from '@/lib/downloads/download-state';
import { listMissingFields } from '@/lib/personalisation/personal-values';

interface MeetingStarter {
  /** Starts at a slide, after asking which client and for any blank required field. */
  start: (slideIndex: number) => void;
  choiceSheetProps: MeetingChoiceSheetProps;
}

/** Returns undefined while presenting is impossible. */
export function useStartMeeting(
  installed: InstalledVersion | undefined,
  slides: ManifestSlide[],
): MeetingStarter | undefined {
  const { recorder } = useWorkspace();
  const runningSession = useUnfinishedSession();
  const allPrepared = usePreparedPersonalisations();
  const sheet = useChoiceSheet();
  const [requestedSlide, setRequestedSlide] = useState<ManifestSlide>();
  if (!installed || slides.length === 0 || runningSession) return undefined;

  const { id } = installed.source;
  const fields = installed.personalFields;
  const prepared = allPrepared.filter(({ presentationId }) => presentationId === id);

  const openPresentMode = (
    slide: ManifestSlide | undefined,
    personalisation: Personalisation | null,
  ) => {
    // A second tap can arrive before the screen has re-rendered.
    if (recorder.session.get()) return;
    if (listMissingFields(fields, personalisation).length > 0) {
      const personalisationId = personalisation?.id;
      return openPersonalise({ id, personalisationId, slideId: slide?.id, reason: 'required' });
    }
    recorder.start(installed, slides, slide, personalisation);
    router.push('/present');
  };

  return {
    start: (slideIndex) => {
      if (prepared.length === 0) return openPresentMode(slides[slideIndex], null);
      setRequestedSlide(slides[slideIndex]);
      sheet.open();
    },
    choiceSheetProps: {
      sheet,
      prepared,
      fields,
      onPresent: (personalisation) => openPresentMode(requestedSlide, personalisation),
      onCreate: () => openPersonalise({ id, slideId: requestedSlide?.id }),
    },
  };
}

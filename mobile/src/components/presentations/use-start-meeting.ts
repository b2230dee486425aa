import type { ManifestSlide } from '@deckroam/domain';
import { router } from 'expo-router';

import { useUnfinishedSession } from '@/hooks/use-sessions';
import { useWorkspace } from '@/hooks/use-workspace';
import type { InstalledVersion } from '@/lib/downloads/download-state';

/** Returns a function that starts presenting at a slide, or undefined while that is impossible. */
export function useStartMeeting(installed: InstalledVersion | undefined, slides: ManifestSlide[]) {
  const { recorder } = useWorkspace();
  const runningSession = useUnfinishedSession();
  if (!installed || slides.length === 0 || runningSession) return undefined;

  return (slideIndex: number) => {
    const firstSlide = slides[slideIndex];
    // A second tap can arrive before the screen has re-rendered.
    if (!firstSlide || recorder.session.get()) return;
    recorder.start(installed, slides, firstSlide);
    router.push('/present');
  };
}

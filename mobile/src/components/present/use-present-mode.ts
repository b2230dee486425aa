import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import { logFailure } from '@/lib/async/log-failure';

/** Times the slides and holds the display in Present mode while the screen is focused. */
export function usePresentMode(): void {
  const { display } = useServices();
  const { recorder } = useWorkspace();
  useFocusEffect(
    useCallback(() => {
      display.enterPresentMode().catch(logFailure);
      const stopTiming = recorder.startTiming();
      return () => {
        stopTiming();
        display.exitPresentMode().catch(logFailure);
      };
    }, [display, recorder]),
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** Time for UIKit to remove an unmounted modal. Until then it refuses to present another. */
const NATIVE_DISMISSAL_MS = 50;

export interface TransitionDurations {
  enterMs: number;
  exitMs: number;
}

/** Keeps a modal mounted during its exit animation. `progress` runs from 0 (hidden) to 1. */
export function useModalTransition(
  isVisible: boolean,
  { enterMs, exitMs }: TransitionDurations,
  onClosed?: () => void,
) {
  const [phase, setPhase] = useState<'mounted' | 'dismissing' | 'closed'>('closed');
  const progress = useSharedValue(0);
  if (isVisible && phase !== 'mounted') setPhase('mounted');

  useEffect(() => {
    progress.set(
      isVisible
        ? withTiming(1, { duration: enterMs, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: exitMs, easing: Easing.in(Easing.cubic) }),
    );
  }, [isVisible, enterMs, exitMs, progress]);

  const finishClosing = useEffectEvent(() => {
    setPhase('closed');
    onClosed?.();
  });

  useEffect(() => {
    if (isVisible || phase === 'closed') return;
    const timer =
      phase === 'mounted'
        ? setTimeout(() => setPhase('dismissing'), exitMs)
        : setTimeout(() => finishClosing(), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isVisible, phase, exitMs]);

  return { isMounted: phase === 'mounted', progress };
}

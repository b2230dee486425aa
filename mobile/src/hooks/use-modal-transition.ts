import { useEffect, useEffectEvent, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Time for UIKit to remove an unmounted modal. Until then it refuses to present another. */
const NATIVE_DISMISSAL_MS = 50;

interface TransitionDurations {
  enterMs: number;
  exitMs: number;
}

/** Runs from 0 (hidden) to 1. */
export function useModalProgress(
  isVisible: boolean,
  { enterMs, exitMs }: TransitionDurations,
): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      isVisible
        ? withTiming(1, { duration: enterMs, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: exitMs, easing: Easing.in(Easing.cubic) }),
    );
  }, [isVisible, enterMs, exitMs, progress]);
  return progress;
}

/** Returns true while the modal is visible, and during its exit animation. */
export function useModalPresence(
  isVisible: boolean,
  exitMs: number,
  onClosed?: () => void,
): boolean {
  const [phase, setPhase] = useState<'mounted' | 'dismissing' | 'closed'>('closed');
  if (isVisible && phase !== 'mounted') setPhase('mounted');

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

  return phase === 'mounted';
}

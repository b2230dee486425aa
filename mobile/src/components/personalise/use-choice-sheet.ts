import { useRef, useState } from 'react';

/** State for a Sheet whose choice runs after it closes, since iOS shows one modal at a time. */
export function useChoiceSheet() {
  const [isVisible, setIsVisible] = useState(false);
  const chosenActionRef = useRef<(() => void) | null>(null);

  return {
    open: () => setIsVisible(true),
    choose(action: () => void): void {
      chosenActionRef.current = action;
      setIsVisible(false);
    },
    sheetProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      onClosed(): void {
        const action = chosenActionRef.current;
        chosenActionRef.current = null;
        action?.();
      },
    },
  };
}

export type ChoiceSheet = ReturnType<typeof useChoiceSheet>;

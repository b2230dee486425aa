import { type RefObject, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { sizes } from '@/constants/theme';

/** Leaves room for the label above the focused input. */
const LABEL_CLEARANCE = sizes.touchTarget;

/** The keyboard shrinks a sheet after an input has focus, so the input is then scrolled into view. */
export function SheetScrollView(scrollViewProps: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      // The typings omit that no input has focus while a web view shows the keyboard.
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      if (!input || !contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - LABEL_CLEARANCE, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}

import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { presentColors } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { logFailure } from '@/lib/async/log-failure';
import { suppressToasts } from '@/store/toast-store';

/** The stack options of a screen with slides. The edge swipe for Back would compete with theirs. */
export const SLIDE_SCREEN_OPTIONS = {
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
} as const;

/** A black, full-screen surface that holds the display in Present mode while it is focused. */
export function SlideStage({ children }: { children?: ReactNode }) {
  const { display } = useServices();
  const isFocused = useIsFocused();
  useFocusEffect(
    useCallback(() => {
      display.enterPresentMode().catch(logFailure);
      const allowToasts = suppressToasts();
      return () => {
        allowToasts();
        display.exitPresentMode().catch(logFailure);
      };
    }, [display]),
  );

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar hidden />}
      <View style={styles.stage}>{children}</View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, backgroundColor: presentColors.background } });

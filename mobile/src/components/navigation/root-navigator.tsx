import { AppError } from '@deckroam/domain';
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useAccess, useAccountManager } from '@/hooks/use-access';
import { useTheme } from '@/hooks/use-theme';

import { ErrorScreen } from './error-screen';

void SplashScreen.preventAutoHideAsync();

export function RootNavigator() {
  const accountManager = useAccountManager();
  const access = useAccess();
  const { scheme, colors } = useTheme();
  const isLoading = access.status === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (access.status === 'failed') {
    const error = new AppError(access.errorCode, 'the stored account could not be loaded');
    return <ErrorScreen error={error} retry={() => accountManager.restore()} />;
  }

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const isSignedOut = access.status === 'signed-out';
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={!isSignedOut}>
          <Stack.Screen name="(workspace)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedOut}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

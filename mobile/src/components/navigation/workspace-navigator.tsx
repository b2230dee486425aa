import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { LockScreen } from '@/components/account/lock-screen';
import { useAccess } from '@/hooks/use-access';
import { WorkspaceContext } from '@/hooks/use-workspace';

export function WorkspaceNavigator() {
  const access = useAccess();
  if (access.status !== 'locked' && access.status !== 'unlocked') return null;

  const { workspace } = access;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryCache.client}>
        {access.status === 'locked' ? (
          <LockScreen />
        ) : (
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            {/* The edge swipe for Back would compete with the swipe between slides. */}
            <Stack.Screen
              name="present"
              options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
            />
            <Stack.Screen name="end-meeting" options={{ animation: 'fade' }} />
          </Stack>
        )}
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { LockGate } from '@/components/account/lock-gate';
import { SLIDE_SCREEN_OPTIONS } from '@/components/slides/slide-stage';
import { useAccess } from '@/hooks/use-access';
import { WorkspaceContext } from '@/hooks/use-workspace';

export function WorkspaceNavigator() {
  const access = useAccess();
  if (access.status !== 'locked' && access.status !== 'unlocked') return null;

  const { workspace } = access;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryCache.client}>
        <LockGate isLocked={access.status === 'locked'}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="present" options={SLIDE_SCREEN_OPTIONS} />
            <Stack.Screen name="presentations/[id]/slides" options={SLIDE_SCREEN_OPTIONS} />
            <Stack.Screen
              name="presentations/[id]/versions/[version]"
              options={SLIDE_SCREEN_OPTIONS}
            />
            <Stack.Screen name="end-meeting" options={{ animation: 'fade' }} />
          </Stack>
        </LockGate>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

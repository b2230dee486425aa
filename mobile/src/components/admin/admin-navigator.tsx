import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { watchOwnRole } from '@/lib/admin/watch-own-role';

/** Guards every route in `app/(workspace)/(admin)`, also when the role changes while one is open. */
export function AdminNavigator() {
  const workspace = useWorkspace();
  useEffect(() => watchOwnRole(workspace), [workspace]);

  if (useUser().role === 'admin') return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <StackScreen onBack={navigateBack}>
      <ScreenScrollView>
        <EmptyState
          icon="lock"
          title="For administrators only"
          message="Your role doesn’t include this. Ask an administrator if you need something changed."
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

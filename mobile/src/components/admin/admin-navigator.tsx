import { Stack } from 'expo-router';

import { navigateBack } from '@/components/navigation/navigate-back';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useUser } from '@/hooks/use-workspace';

/** Guards every route in `app/(workspace)/(admin)`, also when the role changes while one is open. */
export function AdminNavigator() {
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

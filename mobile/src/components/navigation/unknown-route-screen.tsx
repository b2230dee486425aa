import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

export function UnknownRouteScreen() {
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="link"
          tone="neutral"
          title="There’s nothing here"
          message="This link doesn’t lead anywhere. It may be incomplete or out of date."
          action={{ label: 'Open Deckroam', onPress: () => router.replace('/') }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

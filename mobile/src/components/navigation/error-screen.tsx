import { getErrorCode, getUserMessage } from '@deckroam/domain';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="alert-triangle"
          tone="danger"
          title="Deckroam hit a problem"
          message={`${getUserMessage(getErrorCode(error))} Your meetings are safe.`}
          action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => void retry() }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

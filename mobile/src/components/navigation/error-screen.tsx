import { getErrorCode } from '@deckroam/domain';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { useEffect } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <StackScreen>
      <ScreenScrollView>
        <ErrorState
          title="Deckroam hit a problem"
          errorCode={getErrorCode(error)}
          onRetry={retry}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

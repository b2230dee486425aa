import { getErrorCode } from '@deckroam/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Action } from '@/components/ui/app-pressable';
import { ErrorState } from '@/components/ui/error-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

export function SlidesError({
  manifest,
  exitAction,
}: {
  manifest: UseQueryResult;
  exitAction: Action;
}) {
  return (
    <StackScreen primaryAction={{ ...exitAction, variant: 'secondary' }}>
      <ScreenScrollView>
        <ErrorState
          title="The slides can’t be opened"
          errorCode={getErrorCode(manifest.error)}
          onRetry={manifest.refetch}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

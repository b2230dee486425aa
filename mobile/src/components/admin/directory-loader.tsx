import type { Team } from '@deckroam/domain';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePeopleAndTeams } from '@/hooks/use-administration';
import type { Person } from '@/lib/admin/people';

import { QueryPlaceholder } from './query-placeholder';

interface DirectoryLoaderProps {
  /** Returns the screen, or undefined when its person, team or item does not exist. */
  children: (directory: { people: Person[]; teams: Team[] }) => ReactNode;
}

export function DirectoryLoader({ children }: DirectoryLoaderProps) {
  const directory = usePeopleAndTeams();
  const screen = directory.data && children(directory.data);
  if (screen) return screen;
  return (
    <StackScreen onBack={navigateBack}>
      <ScreenScrollView>
        {directory.data ? (
          <EmptyState
            icon="slash"
            tone="neutral"
            title="No longer here"
            message="This has been removed from your organisation. Go back to see the current list."
          />
        ) : (
          <QueryPlaceholder query={directory} subject="people and teams" />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

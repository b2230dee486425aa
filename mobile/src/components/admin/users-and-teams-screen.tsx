import { router } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import type { ButtonProps } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePeopleAndTeams } from '@/hooks/use-administration';

import { PeopleList } from './people/people-list';
import { QueryPlaceholder } from './query-placeholder';
import { StaleNotice } from './stale-notice';
import { NewTeamSheet } from './teams/new-team-sheet';
import { TeamList } from './teams/team-list';
import { useOfflineReason } from './use-offline-reason';

const SEGMENTS = [
  { value: 'people', label: 'People' },
  { value: 'teams', label: 'Teams' },
] as const;

export function UsersAndTeamsScreen() {
  const directory = usePeopleAndTeams();
  const offlineReason = useOfflineReason();
  const [segment, setSegment] = useState<'people' | 'teams'>('people');
  const [isCreatingTeam, setIsCreatingTeam] = useState(false);
  const List = segment === 'people' ? PeopleList : TeamList;
  const action: ButtonProps =
    segment === 'people'
      ? { label: 'Invite people', icon: 'user-plus', onPress: () => router.push('/people/invite') }
      : { label: 'New team', icon: 'plus', onPress: () => setIsCreatingTeam(true) };

  return (
    <StackScreen
      title="Users and teams"
      onBack={navigateBack}
      primaryAction={directory.data && { ...action, disabledReason: offlineReason }}
    >
      {directory.data ? (
        <List
          {...directory.data}
          onRefresh={directory.refetch}
          header={
            <>
              <SegmentedControl
                label="People or teams"
                options={SEGMENTS}
                value={segment}
                onChange={setSegment}
              />
              <StaleNotice query={directory} />
            </>
          }
        />
      ) : (
        <ScreenScrollView>
          <QueryPlaceholder query={directory} subject="people and teams" />
        </ScreenScrollView>
      )}
      <NewTeamSheet isVisible={isCreatingTeam} onClose={() => setIsCreatingTeam(false)} />
    </StackScreen>
  );
}

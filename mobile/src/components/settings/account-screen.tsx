import { ROLE_NAMES } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { NameSheet } from '@/components/admin/name-sheet';
import { navigateBack } from '@/components/navigation/navigate-back';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useTeams } from '@/hooks/use-directory';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { renameUser } from '@/lib/account/rename-user';
import { formatCount } from '@/lib/format';

/** Falls back to the number of teams until every name has been read. */
function useTeamNames(): string {
  const { teamIds } = useUser();
  const teams = useTeams().data?.filter(({ id }) => teamIds.includes(id)) ?? [];
  if (teamIds.length === 0) return 'None';
  if (teams.length < teamIds.length) return formatCount(teamIds.length, 'team');
  return teams.map(({ name }) => name).join(', ');
}

export function AccountScreen() {
  const { context, scheduler } = useWorkspace();
  const { user, organisation } = useStore(context.profile);
  const teamNames = useTeamNames();
  const [isRenaming, setIsRenaming] = useState(false);

  async function saveName(displayName: string): Promise<void> {
    await renameUser(context, displayName);
    void scheduler.triggerSync();
  }

  return (
    <StackScreen title="Account" onBack={navigateBack}>
      <ScreenScrollView>
        <RowGroup>
          <Row
            leading={<Avatar name={user.displayName} />}
            title="Name"
            subtitle={user.displayName}
            hasChevron
            onPress={() => setIsRenaming(true)}
          />
          <Row leading={<IconTile icon="mail" />} title="Email" subtitle={user.email} />
        </RowGroup>
        <SectionHeader title="At work" />
        <RowGroup>
          <Row
            leading={<IconTile icon="briefcase" />}
            title="Organisation"
            subtitle={organisation.name}
          />
          <Row leading={<IconTile icon="shield" />} title="Role" subtitle={ROLE_NAMES[user.role]} />
          <Row leading={<IconTile icon="users" />} title="Teams" subtitle={teamNames} />
        </RowGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          Roles and teams are set by an administrator.
        </AppText>
        <RowGroup>
          <Row
            leading={<IconTile icon="trash-2" tone="danger" />}
            title="Delete account"
            titleColor="danger"
            hasChevron
            onPress={() => router.push('/delete-account')}
          />
        </RowGroup>
      </ScreenScrollView>
      <NameSheet
        title="Your name"
        label="Full name"
        name={user.displayName}
        onSave={saveName}
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </StackScreen>
  );
}

import { type Assignment, assignmentSchema, getErrorCode, LIMITS } from '@deckroam/domain';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { Badge } from '@/components/ui/badge';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ErrorState } from '@/components/ui/error-state';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useActiveUsers, useTeams } from '@/hooks/use-directory';
import { useIsConnected } from '@/hooks/use-workspace';
import {
  type Assignee,
  countReachedUsers,
  isSameAssignment,
  listAssignees,
  toggleAssignee,
} from '@/lib/assignment/assignees';
import { formatPeopleCount } from '@/lib/format';
import { showToast } from '@/store/toast-store';

import { AssigneeList } from './assignee-list';

interface AssignmentPickerProps {
  /** The title of the presentation or document. */
  itemTitle: string;
  savedAssignment: Assignment;
  /** Must update `savedAssignment` before it resolves. */
  onSave: (assignment: Assignment) => Promise<void>;
}

function findSaveBlocker(assignment: Assignment, isConnected: boolean): string | undefined {
  if (!isConnected) return 'You’re offline. Connect to change who gets this.';
  if (assignmentSchema.safeParse(assignment).success) return undefined;
  return `Choose up to ${LIMITS.assigneeCount} teams and ${LIMITS.assigneeCount} people.`;
}

function ReachBadge({ userCount }: { userCount: number }) {
  return userCount === 0 ? (
    <Badge icon="users" label="Reaches nobody" />
  ) : (
    <Badge icon="users" tone="accent" label={`Reaches ${formatPeopleCount(userCount)}`} />
  );
}

/** The Assign screen for any item that has an assignment. Goes back once it has saved. */
export function AssignmentPicker({ itemTitle, savedAssignment, onSave }: AssignmentPickerProps) {
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { data: teams, error: teamsError, refetch: refetchTeams } = useTeams();
  const { data: users, error: usersError, refetch: refetchUsers } = useActiveUsers();
  // Fixes the order of the rows while the screen is open.
  const [initialAssignment] = useState(savedAssignment);
  const [editedAssignment, setEditedAssignment] = useState<Assignment | null>(null);

  const assignment = editedAssignment ?? savedAssignment;
  const hasChanges = !isSameAssignment(assignment, savedAssignment);
  const assignees = teams && users && listAssignees(teams, users, initialAssignment);
  const loadError = teamsError ?? usersError;
  const refetchAssignees = () => Promise.all([refetchTeams(), refetchUsers()]);

  const save = useAction(async () => {
    await onSave(assignment);
    showToast({ message: 'Assignment saved' });
    if (navigation.isFocused()) navigateBack();
  });

  function toggleSelection(assignee: Assignee) {
    if (!save.isPending) setEditedAssignment(toggleAssignee(assignment, assignee));
  }

  return (
    <StackScreen
      title="Assign"
      subtitle={itemTitle}
      trailing={assignees && <ReachBadge userCount={countReachedUsers(assignment, users)} />}
      onBack={navigateBack}
      primaryAction={
        assignees && {
          label: save.errorCode ? 'Retry' : 'Save',
          isLoading: save.isPending,
          isDisabled: !hasChanges && !save.isPending,
          disabledReason: findSaveBlocker(assignment, isConnected),
          onPress: save.run,
        }
      }
    >
      <ErrorNotice errorCode={save.errorCode} isPinned />
      {assignees ? (
        <AssigneeList
          assignees={assignees}
          assignment={assignment}
          onToggle={toggleSelection}
          onRefresh={refetchAssignees}
        />
      ) : (
        <ScreenScrollView>
          {loadError ? (
            <ErrorState
              title="Teams and people didn’t load"
              errorCode={getErrorCode(loadError)}
              onRetry={refetchAssignees}
            />
          ) : (
            <RowsSkeleton label="Loading teams and people" />
          )}
        </ScreenScrollView>
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={hasChanges}
        message="Your changes to who gets this haven’t been saved."
      />
    </StackScreen>
  );
}

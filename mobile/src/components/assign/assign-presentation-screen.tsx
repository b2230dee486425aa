import { canManageContent } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { usePresentation } from '@/hooks/use-catalogue';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { assignPresentation } from '@/lib/editor/presentation-actions';

import { AssignmentPicker } from './assignment-picker';

export function AssignPresentationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workspace = useWorkspace();
  const user = useUser();
  const presentation = usePresentation(id);

  if (!canManageContent(user)) {
    return (
      <NotFoundScreen
        title="Only managers can assign"
        message="Ask a content manager to change who gets this presentation."
      />
    );
  }
  if (!presentation) {
    return (
      <NotFoundScreen
        title="There’s nothing to assign"
        message="This presentation hasn’t been published, or is no longer available."
      />
    );
  }

  const { title, assignedTeamIds, assignedUserIds } = presentation;
  return (
    <AssignmentPicker
      key={id}
      itemTitle={title}
      savedAssignment={{ assignedTeamIds, assignedUserIds }}
      onSave={(assignment) => assignPresentation(workspace, { presentationId: id, ...assignment })}
    />
  );
}

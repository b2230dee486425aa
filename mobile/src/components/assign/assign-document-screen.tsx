import { canManageContent } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useDocuments } from '@/hooks/use-catalogue';
import { useUser, useWorkspace } from '@/hooks/use-workspace';

import { AssignmentPicker } from './assignment-picker';

export function AssignDocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { documents } = useWorkspace();
  const canManage = canManageContent(useUser());
  const document = useDocuments().find((candidate) => candidate.id === id);

  if (!canManage) {
    return (
      <NotFoundScreen
        title="Only managers can assign"
        message="Ask a content manager to change who gets this document."
      />
    );
  }
  if (!document?.content) {
    return (
      <NotFoundScreen
        title="There’s nothing to assign"
        message="This document isn’t ready yet, or is no longer available."
      />
    );
  }

  const { title, assignedTeamIds, assignedUserIds } = document;
  return (
    <AssignmentPicker
      key={id}
      itemTitle={title}
      savedAssignment={{ assignedTeamIds, assignedUserIds }}
      onSave={(assignment) => documents.assign(id, assignment)}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { UploadStatusScreen } from '@/components/upload/upload-status-screen';
import { useLibraryItems } from '@/hooks/use-library';

import { ReadyDocumentScreen } from './ready-document-screen';

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useLibraryItems().find((candidate) => candidate.id === id);
  if (!item) {
    return (
      <NotFoundScreen
        title="This document isn’t available"
        message="It was removed, or it’s no longer assigned to you."
      />
    );
  }
  return item.state.status === 'ready' ? (
    <ReadyDocumentScreen document={item.state.document} />
  ) : (
    <UploadStatusScreen item={item} state={item.state} />
  );
}

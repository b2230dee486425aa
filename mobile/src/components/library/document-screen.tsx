import { useLocalSearchParams } from 'expo-router';

import { UploadStatusScreen } from '@/components/upload/upload-status-screen';
import { useLibraryItems } from '@/hooks/use-library';

import { DocumentUnavailable } from './document-unavailable';
import { ReadyDocumentScreen } from './ready-document-screen';

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useLibraryItems().find((candidate) => candidate.id === id);
  if (!item) return <DocumentUnavailable />;
  return item.state.status === 'ready' ? (
    <ReadyDocumentScreen {...item.state} />
  ) : (
    <UploadStatusScreen item={item} state={item.state} />
  );
}

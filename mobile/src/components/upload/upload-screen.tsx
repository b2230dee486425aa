import { canManageContent } from '@deckroam/domain';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { useFolderParam } from '@/hooks/use-folder-param';
import { useUser } from '@/hooks/use-workspace';

import { UploadForm } from './upload-form';

export function UploadScreen() {
  const folder = useFolderParam();
  if (canManageContent(useUser())) return <UploadForm initialFolder={folder} />;
  return (
    <NotFoundScreen
      title="Only managers can upload"
      message="Ask your manager to add the file to the library."
    />
  );
}

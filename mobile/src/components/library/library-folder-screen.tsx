import { canManageContent } from '@deckroam/domain';
import { router } from 'expo-router';

import { navigateBack } from '@/components/navigation/navigate-back';
import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/stack-screen';
import { useFolderParam } from '@/hooks/use-folder-param';
import { useLibraryItems } from '@/hooks/use-library';
import { useUser } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format';

import { DocumentList } from './document-list';

export function LibraryFolderScreen() {
  const name = useFolderParam();
  const canUpload = canManageContent(useUser());
  const items = useLibraryItems()
    .filter(({ folder }) => folder === name)
    .sort((first, second) => first.title.localeCompare(second.title));
  const uploadAction: ButtonProps = {
    label: 'Upload to this folder',
    icon: 'upload',
    onPress: () => router.push({ pathname: '/upload', params: { folder: name } }),
  };

  return (
    <StackScreen
      title={name}
      subtitle={formatCount(items.length, 'document')}
      onBack={navigateBack}
      primaryAction={canUpload ? uploadAction : undefined}
    >
      <DocumentList
        items={items}
        empty={
          <EmptyState
            icon="folder"
            tone="neutral"
            title="This folder is empty"
            message="It won’t appear in the library until it has a document."
          />
        }
      />
    </StackScreen>
  );
}

import { getUserMessage } from '@deckroam/domain';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { PinnedNotice } from '@/components/ui/pinned-notice';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useDocuments, usePresentation } from '@/hooks/use-catalogue';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import { useIsConnected } from '@/hooks/use-workspace';
import { findPublishBlocker } from '@/lib/editor/publish-checks';
import { showToast } from '@/store/toast-store';

import { DetailsFields } from './details-fields';
import { DraftMenu } from './draft-menu';
import { SaveBadge, SaveFailureNotice } from './save-status';
import { SlideList } from './slide-list';

export function EditorScreen() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const editor = useDraftEditor();
  const { presentationId } = editor;
  const { content, saveStatus, phase } = useDraftEditorState((state) => state);
  const publishedVersion = usePresentation(presentationId)?.version;
  const documentsById = new Map(useDocuments().map((document) => [document.id, document]));
  const isConnected = useIsConnected();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isEditing = phase === 'editing';
  const hasDraft = saveStatus !== 'unchanged';

  const publish = useAction(async () => {
    await editor.publish();
    haptics.play('success');
    showToast({ message: `Published “${content.title.trim()}”` });
    if (!navigation.isFocused()) return;
    router.dismissTo(`/presentations/${presentationId}`);
    if (!publishedVersion) router.push(`/presentations/${presentationId}/assign`);
  });

  function getDisabledReason(): string | undefined {
    const contentBlocker = findPublishBlocker(content, documentsById);
    if (contentBlocker) return contentBlocker;
    if (!hasDraft) return 'Make a change to publish a new version.';
    return isConnected ? undefined : 'You’re offline. Connect to publish.';
  }

  return (
    <StackScreen
      title={publishedVersion ? 'Edit presentation' : 'New presentation'}
      subtitle={
        publishedVersion
          ? `Version ${publishedVersion} is published`
          : 'Only you can see this draft'
      }
      trailing={<SaveBadge />}
      onBack={navigateBack}
      onMore={isEditing ? () => setIsMenuVisible(true) : undefined}
      primaryAction={{
        label: publish.errorCode ? 'Retry' : 'Publish',
        icon: publish.errorCode ? 'refresh-cw' : 'upload-cloud',
        isLoading: publish.isPending,
        disabledReason: getDisabledReason(),
        onPress: publish.run,
      }}
    >
      <SaveFailureNotice />
      {publish.errorCode && (
        <PinnedNotice
          tone="danger"
          message={`Not published. ${getUserMessage(publish.errorCode)}`}
        />
      )}
      <View style={[styles.fill, !isEditing && styles.inactive]}>
        <SlideList header={<DetailsFields />} documentsById={documentsById} />
      </View>
      <DraftMenu
        publishedVersion={publishedVersion}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});

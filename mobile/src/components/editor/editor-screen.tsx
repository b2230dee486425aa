import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDocuments, usePresentation } from '@/hooks/use-catalogue';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import { useIsConnected } from '@/hooks/use-workspace';
import { findPublishBlocker } from '@/lib/editor/publish-checks';
import { showToast } from '@/store/toast-store';

import { DetailsFields } from './details-fields';
import { DraftMenu } from './draft-menu';
import { PublishSheet } from './publish-sheet';
import { SaveBadge, SaveFailureNotice } from './save-status';
import { SlideList } from './slide-list';

const STATUS_PHRASES = {
  published: 'is published',
  archived: 'is archived',
  expired: 'has expired',
};

export function EditorScreen() {
  const { haptics } = useServices();
  const { presentationId } = useDraftEditor();
  const { content, saveStatus, phase } = useDraftEditorState((state) => state);
  const documentsById = new Map(useDocuments().map((document) => [document.id, document]));
  const isConnected = useIsConnected();
  const currentTime = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<'menu' | 'publish' | null>(null);
  const isEditing = phase === 'editing';

  // Not updated once publishing starts, so the screen keeps its wording while it leaves.
  const latestPresentation = usePresentation(presentationId);
  const [presentation, setPresentation] = useState(latestPresentation);
  if (isEditing && presentation !== latestPresentation) setPresentation(latestPresentation);

  function showPublished(): void {
    haptics.play('success');
    showToast({ message: `Published “${content.title.trim()}”` });
    router.dismissTo(`/presentations/${presentationId}`);
    if (!presentation) router.push(`/presentations/${presentationId}/assign`);
  }

  function getDisabledReason(): string | undefined {
    const contentBlocker = findPublishBlocker(content, documentsById, currentTime);
    if (contentBlocker) return contentBlocker;
    if (saveStatus === 'unchanged') return 'Make a change to publish a new version.';
    return isConnected ? undefined : 'You’re offline. Connect to publish.';
  }

  return (
    <StackScreen
      title={presentation ? 'Edit presentation' : 'New presentation'}
      subtitle={
        presentation
          ? `Version ${presentation.version} ${STATUS_PHRASES[presentation.status]}`
          : 'Only you can see this draft'
      }
      trailing={<SaveBadge />}
      onBack={navigateBack}
      onMore={() => isEditing && setOpenSheet('menu')}
      primaryAction={{
        label: 'Publish',
        icon: 'upload-cloud',
        isDisabled: !isEditing,
        disabledReason: getDisabledReason(),
        onPress: () => {
          Keyboard.dismiss();
          setOpenSheet('publish');
        },
      }}
    >
      <SaveFailureNotice />
      <View style={[styles.fill, !isEditing && styles.inactive]}>
        <SlideList header={<DetailsFields />} documentsById={documentsById} />
      </View>
      <DraftMenu
        publishedVersion={presentation?.version}
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
      />
      <PublishSheet
        presentation={presentation}
        isVisible={openSheet === 'publish'}
        onClose={() => setOpenSheet(null)}
        onClosed={() => phase === 'finished' && showPublished()}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});

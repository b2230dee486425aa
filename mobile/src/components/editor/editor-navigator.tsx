import { Stack, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { SLIDE_SCREEN_OPTIONS } from '@/components/slides/slide-stage';
import { DraftEditorContext } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import { isContentEmpty } from '@/lib/editor/draft-content';
import type { DraftEditor } from '@/lib/editor/draft-editor';
import { showErrorToast } from '@/store/show-error-toast';

/** The editor's screens, which share one DraftEditor. Saves whenever the user could be leaving. */
export function EditorNavigator({ editor }: { editor: DraftEditor }) {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const hasFailedSave = useStore(
    editor.store,
    ({ content, saveStatus, phase }) =>
      saveStatus === 'failed' && phase === 'editing' && !isContentEmpty(content),
  );

  useEffect(() => lifecycle.subscribe(() => void editor.flush()), [lifecycle, editor]);

  // Signing out unmounts the editor without removing its route.
  useEffect(() => () => void editor.flush(), [editor]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void editor.leave().catch(showErrorToast)),
    [navigation, editor],
  );

  return (
    <DraftEditorContext value={editor}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="preview" options={SLIDE_SCREEN_OPTIONS} />
      </Stack>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasFailedSave}
        message="Your latest changes couldn’t be saved on this phone, and will be lost."
      />
    </DraftEditorContext>
  );
}

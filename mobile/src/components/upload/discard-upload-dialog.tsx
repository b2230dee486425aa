import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';

/** While `hasChanges`, asks before any navigation removes the screen. */
export function DiscardUploadDialog({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardUpload() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title="Discard this upload?"
      message="The file hasn’t been uploaded yet, and the details you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardUpload}
      onClose={() => setBlockedAction(null)}
    />
  );
}

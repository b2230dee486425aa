import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  message: string;
}

/** Asks before the screen is removed, whether by a button, a gesture or Android's back button. */
export function UnsavedChangesGuard({ hasUnsavedChanges, message }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    setIsVisible(true);
  });

  return (
    <Dialog
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      isDestructive
      isVisible={isVisible}
      onConfirm={() => setIsVisible(false)}
      onClose={() => {
        setBlockedAction(null);
        setIsVisible(false);
      }}
      onClosed={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}

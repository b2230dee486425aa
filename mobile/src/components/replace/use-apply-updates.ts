import { type ErrorCode, getErrorCode } from '@deckroam/domain';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { isOutage } from '@/lib/backend/user-backend';
import { formatCount } from '@/lib/format';
import { applyUpdate, type PresentationUpdate } from '@/lib/replace/presentation-updates';
import { showToast } from '@/store/toast-store';

/** Updates presentations one at a time, and goes back once all have succeeded. */
export function useApplyUpdates() {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  /** By presentation id. */
  const [errorCodes, setErrorCodes] = useState<Record<string, ErrorCode>>({});

  const { run, isPending } = useAction(async (updates: PresentationUpdate[]) => {
    setErrorCodes({});
    let updatedCount = 0;
    for (const update of updates) {
      try {
        await applyUpdate(workspace, update);
        updatedCount++;
      } catch (error) {
        const errorCode = getErrorCode(error);
        setErrorCodes((previous) => ({ ...previous, [update.presentation.id]: errorCode }));
        // In an outage each remaining call would only wait for its own timeout.
        if (isOutage(errorCode)) break;
      }
    }

    const total = formatCount(updates.length, 'presentation');
    if (updatedCount < updates.length) {
      return showToast({ message: `${updatedCount} of ${total} updated`, tone: 'danger' });
    }
    showToast({ message: `${total} updated`, tone: 'success' });
    if (navigation.isFocused()) navigateBack();
  });
  return { run, isPending, errorCodes };
}

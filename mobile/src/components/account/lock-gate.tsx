import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Coverable, CoverContext } from '@/components/ui/coverable';
import { ToastHost } from '@/components/ui/toast-host';
import { useAccountManager } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import { dismissToast } from '@/store/toast-store';

import { LockScreen } from './lock-screen';
import { PrivacyCover } from './privacy-cover';

/** Mounts `children` at the first unlock. A later lock covers them, so that they keep their state. */
export function LockGate({ isLocked, children }: { isLocked: boolean; children: ReactNode }) {
  const accountManager = useAccountManager();
  const { lifecycle } = useServices();
  const { isLockEnabled } = useStore(useWorkspace().preferences.store);
  const [isActive, setIsActive] = useState(true);
  const [hasUnlocked, setHasUnlocked] = useState(false);
  const [hasPasscode, setHasPasscode] = useState(true);
  const unlock = useAction(async () =>
    setHasPasscode((await accountManager.unlock()) !== 'no-passcode'),
  );
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  // Prompts once for each lock: the prompt itself makes the app inactive, and then active again.
  const promptForUnlock = useEffectEvent(() => unlock.run());
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    promptForUnlock();
  }, [isLocked]);
  useEffect(() => lifecycle.subscribeToActivity(setIsActive), [lifecycle]);
  // The next user must not see this user's toast.
  useEffect(() => dismissToast, []);

  const privacyCover = isLockEnabled && !isActive ? <PrivacyCover /> : null;
  const cover = isLocked ? <LockScreen unlock={unlock} hasPasscode={hasPasscode} /> : privacyCover;
  return (
    <CoverContext value={cover}>
      <Coverable>
        {hasUnlocked && children}
        {!isLocked && <ToastHost />}
      </Coverable>
    </CoverContext>
  );
}

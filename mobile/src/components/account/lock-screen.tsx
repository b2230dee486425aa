import { useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAccountManager } from '@/hooks/use-access';
import { type AsyncAction, useAction } from '@/hooks/use-action';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useUser } from '@/hooks/use-workspace';

import { AccountIntro } from './account-intro';
import { CodeStep } from './code-step';
import { SignOutDialog } from './sign-out-dialog';

interface LockScreenProps {
  unlock: AsyncAction<[]>;
  /** Without a passcode, an emailed code unlocks the app. */
  hasPasscode: boolean;
}

export function LockScreen({ unlock, hasPasscode }: LockScreenProps) {
  const accountManager = useAccountManager();
  const user = useUser();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requestCode = useAction(async () => {
    await accountManager.requestCode(user.email);
    setIsCodeSent(true);
  });
  // The default action would close the screen under the lock.
  useHardwareBack(() => BackHandler.exitApp());

  if (isCodeSent) return <CodeStep email={user.email} onBack={() => setIsCodeSent(false)} />;

  const { errorCode } = hasPasscode ? unlock : requestCode;
  const name = <AppText variant="bodyStrong">{user.displayName}</AppText>;
  const primaryAction: ButtonProps = hasPasscode
    ? { label: 'Unlock', icon: 'unlock', onPress: unlock.run }
    : { label: 'Email me a code', isLoading: requestCode.isPending, onPress: requestCode.run };
  return (
    <StackScreen isNarrow primaryAction={primaryAction}>
      <ScreenScrollView>
        <AccountIntro title="Welcome back">
          {hasPasscode ? (
            <>
              Use your face, fingerprint or passcode to open Deckroam as {name}. No signal needed.
            </>
          ) : (
            <>
              This phone has no passcode, so you need an emailed code to carry on as {name}. Set one
              to open Deckroam offline.
            </>
          )}
        </AccountIntro>
        <ErrorNotice errorCode={errorCode} />
        <Button
          variant="plain"
          label={hasPasscode ? 'Sign in with email instead' : 'Sign out'}
          onPress={() => setIsSignOutVisible(true)}
          style={styles.link}
        />
      </ScreenScrollView>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });

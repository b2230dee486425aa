import { getUserMessage } from '@deckroam/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAccountManager } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-action';
import { useUser } from '@/hooks/use-workspace';

import { AccountIntro } from './account-intro';
import { SignOutDialog } from './sign-out-dialog';

export function LockScreen() {
  const accountManager = useAccountManager();
  const user = useUser();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const unlock = useAction(() => accountManager.unlock());

  const promptForUnlock = useEffectEvent(() => unlock.run());
  useEffect(() => promptForUnlock(), []);

  return (
    <StackScreen primaryAction={{ label: 'Unlock', icon: 'unlock', onPress: () => unlock.run() }}>
      <ScreenScrollView>
        <AccountIntro title="Welcome back">
          Use your face, fingerprint or passcode to open Deckroam as{' '}
          <AppText variant="bodyStrong">{user.displayName}</AppText>. No signal needed.
        </AccountIntro>
        {unlock.errorCode && <Notice tone="danger" message={getUserMessage(unlock.errorCode)} />}
        <Button
          variant="plain"
          label="Sign in with email instead"
          onPress={() => setIsSignOutVisible(true)}
          style={styles.link}
        />
      </ScreenScrollView>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });

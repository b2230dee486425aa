import { getUserMessage, SIGN_IN_CODE_LENGTH } from '@deckroam/domain';
import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { CodeField } from '@/components/ui/code-field';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAccountManager } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-action';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { isOutage } from '@/lib/backend/user-backend';

import { AccountIntro } from './account-intro';
import { ResendCode } from './resend-code';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const accountManager = useAccountManager();
  const [code, setCode] = useState('');
  const signIn = useAction(async (enteredCode: string) => {
    // The email step shows the deactivation and the progress of the late upload.
    if ((await accountManager.signIn(email, enteredCode)) === 'deactivated') onBack();
  });
  useHardwareBack(onBack);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    signIn.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) signIn.run(nextCode);
  }

  return (
    <StackScreen
      isNarrow
      onBack={onBack}
      primaryAction={{
        label: isOutage(signIn.errorCode) ? 'Retry' : 'Sign in',
        isLoading: signIn.isPending,
        isDisabled: code.length < SIGN_IN_CODE_LENGTH,
        onPress: () => signIn.run(code),
      }}
    >
      <ScreenScrollView>
        <AccountIntro title="Check your email">
          If you have an account, we sent a {SIGN_IN_CODE_LENGTH}-digit code to{' '}
          <AppText variant="bodyStrong">{email}</AppText>
        </AccountIntro>
        <CodeField
          label="Sign-in code"
          value={code}
          onChangeText={changeCode}
          error={signIn.errorCode ? getUserMessage(signIn.errorCode) : undefined}
          autoFocus
        />
        <ResendCode email={email} onSent={() => changeCode('')} />
      </ScreenScrollView>
    </StackScreen>
  );
}

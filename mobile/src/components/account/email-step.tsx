import { callables } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAccountManager } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-action';
import { isOutage } from '@/lib/backend/user-backend';

import { AccountIntro } from './account-intro';
import { SignOutNotice } from './sign-out-notice';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const accountManager = useAccountManager();
  const form = useForm({
    resolver: zodResolver(callables.requestSignInCode.input),
    defaultValues: { email: initialEmail },
  });
  const request = useAction(async ({ email }: { email: string }) => {
    await accountManager.requestCode(email);
    onCodeSent(email);
  });
  const submitEmail = () => void form.handleSubmit((values) => request.run(values))();

  return (
    <StackScreen
      isNarrow
      primaryAction={{
        label: isOutage(request.errorCode) ? 'Retry' : 'Email me a code',
        isLoading: request.isPending,
        onPress: submitEmail,
      }}
    >
      <ScreenScrollView>
        <AccountIntro title="Sign in to Deckroam">
          Present anywhere, with or without a signal. We’ll email you a code to get started.
        </AccountIntro>
        <SignOutNotice />
        <FormTextField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitEmail}
        />
        <ErrorNotice errorCode={request.errorCode} />
      </ScreenScrollView>
    </StackScreen>
  );
}

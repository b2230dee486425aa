import { useState } from 'react';

import { useAccess } from '@/hooks/use-access';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const access = useAccess();
  const signedOut = access.status === 'signed-out' ? access : null;
  const [email, setEmail] = useState(signedOut?.lastEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      signOutReason={signedOut?.reason ?? null}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}

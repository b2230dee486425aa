import { useState } from 'react';

import { useAccess } from '@/hooks/use-access';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen() {
  const access = useAccess();
  const [email, setEmail] = useState(access.status === 'signed-out' ? access.lastEmail : '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}

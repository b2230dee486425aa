import { SIGN_IN_RESEND_INTERVAL_MS } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useAccountManager } from '@/hooks/use-access';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useServices } from '@/hooks/use-services';
import { formatDuration } from '@/lib/format';

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }) {
  const accountManager = useAccountManager();
  const { clock } = useServices();
  const currentTime = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(currentTime);
  const resend = useAction(async () => {
    await accountManager.requestCode(email);
    setSentAt(clock.getTime());
    onSent();
  });

  const remainingMs = SIGN_IN_RESEND_INTERVAL_MS - Math.max(0, currentTime - sentAt);
  if (remainingMs > 0) {
    return (
      <AppText variant="label" color="textMuted" isTabular>
        Send a new code in {formatDuration(remainingMs)}
      </AppText>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        label="Send a new code"
        isLoading={resend.isPending}
        onPress={() => resend.run()}
        style={styles.button}
      />
      <ErrorNotice errorCode={resend.errorCode} />
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });

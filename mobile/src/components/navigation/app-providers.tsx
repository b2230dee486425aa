import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountManagerContext } from '@/hooks/use-access';
import { ServicesContext } from '@/hooks/use-services';
import { AccountManager } from '@/lib/account/account-manager';
import type { Services } from '@/services/services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [accountManager] = useState(() => new AccountManager(services));

  useEffect(() => {
    void accountManager.restore();
    return () => accountManager.close();
  }, [accountManager]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <AccountManagerContext value={accountManager}>{children}</AccountManagerContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

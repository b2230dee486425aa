import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AccountManagerContext } from '@/hooks/use-access';
import { AppearanceContext } from '@/hooks/use-appearance';
import { ServicesContext } from '@/hooks/use-services';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { AccountManager } from '@/lib/account/account-manager';
import { AppearanceSetting } from '@/lib/appearance-setting';
import type { Services } from '@/services/services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [accountManager] = useState(() => new AccountManager(services));
  const [appearanceSetting] = useState(() => new AppearanceSetting(services));
  const appearance = useStore(appearanceSetting.value.store);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    // The splash screen stays until the account is restored, so no frame has the wrong colours.
    void appearanceSetting.load().then(() => accountManager.restore());
    return () => accountManager.close();
  }, [accountManager, appearanceSetting]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <AccountManagerContext value={accountManager}>
            <AppearanceContext value={appearanceSetting}>
              <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
                {children}
              </ColorSchemeContext>
            </AppearanceContext>
          </AccountManagerContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

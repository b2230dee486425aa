import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/components/navigation/app-providers';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

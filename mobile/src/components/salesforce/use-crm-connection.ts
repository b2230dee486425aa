import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';

export const CRM_CONNECTION_KEY = ['crm-connection'];

const POLL_INTERVAL_MS = 3000;

/**
 * For administrators. Refetches on return to the foreground. `isPolling` covers a browser that is
 * beside the app, and a callback that ends after the return.
 */
export function useCrmConnection({ isPolling = false } = {}) {
  const { backend } = useWorkspace().context;
  const { lifecycle } = useServices();
  const query = useQuery({
    queryKey: CRM_CONNECTION_KEY,
    queryFn: () => backend.call('getCrmConnection', {}),
    staleTime: 0,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });

  const { refetch } = query;
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (isForeground) void refetch({ cancelRefetch: false });
      }),
    [lifecycle, refetch],
  );
  return query;
}

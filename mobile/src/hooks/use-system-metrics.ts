import {
  createDevicesQuery,
  type Device,
  type DeviceFilter,
  isDeviceInUse,
  isRecentFailure,
} from '@deckroam/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useUser, useWorkspace } from './use-workspace';

const PAGE_SIZE = 30;
const DEVICE_LISTS_KEY = ['device-lists'];

/** Each query is ordered so that no device after the first mismatch can match. */
const DEVICE_PREDICATES: Record<DeviceFilter, (device: Device, time: number) => boolean> = {
  all: () => true,
  'not-ready': isDeviceInUse,
  failed: ({ lastFailureAt }, time) => isRecentFailure(lastFailureAt, time),
};

export function useSystemMetrics() {
  const { backend } = useWorkspace().context;
  return useQuery({
    queryKey: ['system-metrics'],
    queryFn: () => backend.call('getSystemMetrics', {}),
    staleTime: 0,
  });
}

export function useDevices(filter: DeviceFilter) {
  const { backend, services } = useWorkspace().context;
  const query = createDevicesQuery(useUser(), filter);
  return useInfiniteQuery({
    queryKey: [...DEVICE_LISTS_KEY, filter],
    queryFn: async ({ pageParam }) => {
      const devices = await backend.queryRecords(query, {
        limit: PAGE_SIZE,
        after: pageParam ?? undefined,
      });
      const time = services.clock.getTime();
      return devices.filter((device) => DEVICE_PREDICATES[filter](device, time));
    },
    initialPageParam: null as Device | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    staleTime: 0,
  });
}

/** Starts from the newest copy in a loaded list, so that a device opens at once and offline. */
export function useDevice(deviceId: string) {
  const { backend } = useWorkspace().context;
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['devices', deviceId],
    queryFn: () => backend.getRecord('devices', deviceId),
    staleTime: 0,
  });
  if (query.data === null) return { query, device: null };

  const [device] = queryClient
    .getQueriesData<InfiniteData<Device[]>>({ queryKey: DEVICE_LISTS_KEY })
    .flatMap(([, list]) => list?.pages.flat() ?? [])
    .concat(query.data ?? [])
    .filter(({ id }) => id === deviceId)
    .sort((first, second) => second.reportedAt - first.reportedAt);
  return { query, device };
}

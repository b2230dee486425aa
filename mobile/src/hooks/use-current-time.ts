import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/** Returns the time, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return time;
}

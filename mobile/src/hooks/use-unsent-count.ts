import { useRunningSession } from './use-sessions';
import { useUnsentItems } from './use-unsent-items';

/** Counts what only this phone holds, including an unfinished meeting. */
export function useUnsentCount(): number {
  const meetingCount = useRunningSession() ? 1 : 0;
  return useUnsentItems().length + meetingCount;
}

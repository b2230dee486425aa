import { DAY_MS } from '@deckroam/domain';

/**
 * Returns the UTC `day` of `time`, in days since the epoch, and the quota's `count` on that day.
 * `count` is 0 when `quota` is absent or belongs to another day.
 */
export function getDailyCount<CountField extends string>(
  quota: Record<'day' | CountField, number> | undefined,
  countField: CountField,
  time: number,
): { day: number; count: number } {
  const day = Math.floor(time / DAY_MS);
  return { day, count: quota?.day === day ? quota[countField] : 0 };
}

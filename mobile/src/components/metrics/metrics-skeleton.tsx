import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { Skeleton } from '@/components/ui/skeleton';

export function MetricsSkeleton() {
  return (
    <>
      <Skeleton height={70} radius="card" />
      <Skeleton height={148} radius="card" />
      <RowsSkeleton label="Loading system metrics" />
    </>
  );
}

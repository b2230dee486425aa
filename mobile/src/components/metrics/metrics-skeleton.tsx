import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { StatTilesSkeleton } from '@/components/ui/stat-tiles-skeleton';

export function MetricsSkeleton() {
  return (
    <>
      <StatTilesSkeleton height={70} />
      <Skeleton height={148} radius="card" />
      <RowsSkeleton label="Loading system metrics" />
    </>
  );
}

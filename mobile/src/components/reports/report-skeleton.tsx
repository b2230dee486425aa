import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { StatTilesSkeleton } from '@/components/ui/stat-tiles-skeleton';

export function ReportSkeleton() {
  return (
    <>
      <StatTilesSkeleton height={90} />
      <Skeleton height={196} radius="card" />
      <RowsSkeleton label="Loading the report" />
    </>
  );
}

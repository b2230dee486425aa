import { getErrorCode } from '@deckroam/domain';

import { ErrorState } from '@/components/ui/error-state';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';

interface QueryPlaceholderProps {
  query: { error: Error | null; refetch: () => unknown };
  /** What is loading, in lower case, such as "people". */
  subject: string;
}

/** Stands in for a query that has no data yet. */
export function QueryPlaceholder({ query, subject }: QueryPlaceholderProps) {
  if (!query.error) return <RowsSkeleton label={`Loading ${subject}`} />;
  return (
    <ErrorState
      title={`Can’t load ${subject}`}
      errorCode={getErrorCode(query.error)}
      onRetry={query.refetch}
    />
  );
}

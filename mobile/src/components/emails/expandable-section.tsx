import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';

const FIRST_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

/** A titled group that shows its first rows, and more on request. With no rows it shows nothing. */
export function ExpandableSection({ title, rows }: { title: string; rows: ReactElement[] }) {
  const [visibleCount, setVisibleCount] = useState(FIRST_ROW_COUNT);
  if (rows.length === 0) return null;
  const nextCount = Math.min(rows.length - visibleCount, ROW_COUNT_STEP);

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{rows.slice(0, visibleCount)}</RowGroup>
      {nextCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${nextCount} more`}
          accessibilityLabel={`${title}: show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}

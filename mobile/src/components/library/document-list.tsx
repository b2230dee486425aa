import type { ReactNode } from 'react';

import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { useRefresh } from '@/hooks/use-refresh';
import type { LibraryItem } from '@/lib/library/library-item';

import { DocumentRow } from './document-row';

interface DocumentListProps {
  items: LibraryItem[];
  header?: ReactNode;
  empty: ReactNode;
  footer?: ReactNode;
}

export function DocumentList({ items, header, empty, footer }: DocumentListProps) {
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <DocumentRow item={item} />
        </RowGroupItem>
      )}
      header={header}
      empty={empty}
      footer={footer}
      {...useRefresh()}
    />
  );
}

import { type Assignment, canManageContent } from '@deckroam/domain';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDisplayName } from '@/hooks/use-directory';
import { useUser } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent } from '@/lib/content/content-item';
import { formatCount, formatDayAndTime, formatPeopleCount } from '@/lib/format';

import { OfflineSwitchRow } from './offline-toggle';
import { openReader } from './open-reader';

function describeAssignment({ assignedTeamIds, assignedUserIds }: Assignment): string {
  const parts = [
    assignedTeamIds.length > 0 && formatCount(assignedTeamIds.length, 'team'),
    assignedUserIds.length > 0 && formatPeopleCount(assignedUserIds.length),
  ];
  return parts.filter(Boolean).join(', ') || 'Nobody';
}

export function DocumentDetails({ document }: { document: DocumentSummary }) {
  const canManage = canManageContent(useUser());
  const content = getDocumentContent(document);
  const ownerName = useDisplayName(document.createdBy) ?? 'A colleague';
  const updatedAt = formatDayAndTime(document.updatedAt, useCurrentTime());

  return (
    <RowGroup>
      {canManage && (
        <Row
          title="Read"
          leading={<IconTile icon="book-open" />}
          hasChevron
          onPress={() => openReader(document.id)}
        />
      )}
      {content && <OfflineSwitchRow content={content} />}
      {canManage && (
        <Row
          title="Assigned to"
          value={describeAssignment(document)}
          leading={<IconTile icon="users" />}
          hasChevron
          onPress={() => router.push(`/documents/${document.id}/assign`)}
        />
      )}
      <Row
        title={ownerName}
        subtitle={`Owner · ${updatedAt}`}
        leading={<Avatar name={ownerName} />}
      />
    </RowGroup>
  );
}

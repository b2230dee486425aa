import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';

export function ErasureScope() {
  return (
    <>
      <SectionHeader title="What happens" />
      <RowGroup>
        <Row
          leading={<IconTile icon="trash-2" tone="danger" />}
          title="Erased for good"
          subtitle="Their details, answers and reading activity, your team’s notes, and the text of emails. Their links stop working. Earlier meetings still on a phone are erased when they sync."
        />
        <Row
          leading={<IconTile icon="bar-chart-2" tone="success" />}
          title="Kept"
          subtitle="Counts, times and outcomes in reports, without their name. If they unsubscribed, that still applies."
        />
        <Row
          leading={<IconTile icon="external-link" tone="neutral" />}
          title="Outside Deckroam"
          subtitle="Salesforce, emails already delivered and exported files don’t change. Team chats aren’t searched."
        />
      </RowGroup>
    </>
  );
}

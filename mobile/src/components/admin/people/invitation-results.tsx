import type { InvitationResult } from '@deckroam/domain';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import type { Tone } from '@/constants/theme';

const STATUSES: Record<InvitationResult['status'], { text: string; tone: Tone; icon: IconName }> = {
  invited: { text: 'Invited', tone: 'success', icon: 'check' },
  'already-invited': { text: 'Already invited. Nothing changed.', tone: 'neutral', icon: 'mail' },
  'already-member': { text: 'Already in your organisation', tone: 'neutral', icon: 'user' },
  unavailable: { text: 'This address can’t join your organisation', tone: 'danger', icon: 'x' },
  invalid: { text: 'This isn’t an email address', tone: 'danger', icon: 'x' },
  'limit-reached': { text: 'Over today’s limit. Try tomorrow.', tone: 'danger', icon: 'clock' },
};

export function isRefused({ status }: InvitationResult): boolean {
  return STATUSES[status].tone === 'danger';
}

/** Lists the refused addresses first. */
export function InvitationResults({ results }: { results: InvitationResult[] }) {
  return (
    <ScreenList
      data={[...results.filter(isRefused), ...results.filter((result) => !isRefused(result))]}
      keyExtractor={({ email }) => email}
      renderItem={({ item, index }) => {
        const { text, tone, icon } = STATUSES[item.status];
        return (
          <RowGroupItem isFirst={index === 0} isLast={index === results.length - 1}>
            <Row
              leading={<IconTile icon={icon} tone={tone} />}
              title={item.email}
              subtitle={text}
              subtitleTone={tone}
            />
          </RowGroupItem>
        );
      }}
    />
  );
}

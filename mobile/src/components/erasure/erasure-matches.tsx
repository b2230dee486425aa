import type { CallableOutput } from '@deckroam/domain';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';

import { describeCounts } from './describe-erasure';

const COLLECTIONS = [
  { name: 'sessions', title: 'Meetings', icon: 'calendar' },
  { name: 'emailSends', title: 'Emails', icon: 'mail' },
  { name: 'personalisations', title: 'Personalisations', icon: 'user' },
  { name: 'crmLogRequests', title: 'CRM logs', icon: 'cloud' },
] as const;

export function ErasureMatches({ counts, isLowerBound }: CallableOutput<'previewErasure'>) {
  if (describeCounts(counts) === '') {
    return (
      <Notice
        icon="search"
        message="Nothing matches this address. Check its spelling, or erase anyway to cover meetings that haven’t synced yet."
      />
    );
  }
  return (
    <>
      <SectionHeader title="Found" />
      <RowGroup>
        {COLLECTIONS.filter(({ name }) => counts[name] > 0).map(({ name, title, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} />}
            title={title}
            value={`${counts[name]}${isLowerBound ? ' or more' : ''}`}
            isValueStrong
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        This includes each meeting that was followed up to this address, and all of that meeting’s
        follow-ups.
      </AppText>
    </>
  );
}

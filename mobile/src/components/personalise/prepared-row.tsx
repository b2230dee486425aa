import type { PersonalField, Personalisation } from '@deckroam/domain';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCount, formatDayAndTime } from '@/lib/format';
import { listClientDetails } from '@/lib/personalisation/clients';
import { listMissingFields } from '@/lib/personalisation/personal-values';

interface PreparedRowProps {
  personalisation: Personalisation;
  /** The fields of the version that would be played. */
  fields: PersonalField[];
  trailing?: ReactNode;
  onPress: () => void;
}

export function getPreparedTitle(personalisation: Personalisation): string {
  return listClientDetails(personalisation)[0] ?? 'Unnamed client';
}

export function PreparedRow({ personalisation, fields, trailing, onPress }: PreparedRowProps) {
  const [name, secondDetail] = listClientDetails(personalisation);
  const createdAt = formatDayAndTime(personalisation.createdAt, useCurrentTime());
  const missingLabels = listMissingFields(fields, personalisation).map(({ label }) => label);
  const skippedCount = personalisation.skippedSlideIds.length;
  const details = [
    secondDetail ?? createdAt,
    skippedCount > 0 && `${formatCount(skippedCount, 'slide')} skipped`,
  ];
  const isIncomplete = missingLabels.length > 0;
  return (
    <Row
      leading={name ? <Avatar name={name} /> : <IconTile icon="user" />}
      title={getPreparedTitle(personalisation)}
      subtitle={
        isIncomplete ? `Needs ${missingLabels.join(', ')}` : details.filter(Boolean).join(' · ')
      }
      subtitleTone={isIncomplete ? 'warning' : 'neutral'}
      hasChevron={!trailing}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

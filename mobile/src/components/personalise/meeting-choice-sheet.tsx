import type { PersonalField, Personalisation } from '@deckroam/domain';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';

import { PreparedRow } from './prepared-row';
import type { ChoiceSheet } from './use-choice-sheet';

export interface MeetingChoiceSheetProps {
  sheet: ChoiceSheet;
  prepared: Personalisation[];
  fields: PersonalField[];
  /** Null presents without a Personalisation. */
  onPresent: (personalisation: Personalisation | null) => void;
  onCreate: () => void;
}

/** Confirms which prepared Personalisation, if any, a meeting uses. */
export function MeetingChoiceSheet({
  sheet,
  prepared,
  fields,
  onPresent,
  onCreate,
}: MeetingChoiceSheetProps) {
  return (
    <Sheet title="Who is this meeting with?" {...sheet.sheetProps}>
      <RowGroup>
        {prepared.map((personalisation) => (
          <PreparedRow
            key={personalisation.id}
            personalisation={personalisation}
            fields={fields}
            onPress={() => sheet.choose(() => onPresent(personalisation))}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          leading={<IconTile icon="user-plus" />}
          title="Someone else"
          hasChevron
          onPress={() => sheet.choose(onCreate)}
        />
        {!fields.some(({ required }) => required) && (
          <Row
            leading={<IconTile icon="play" />}
            title="Present without personalising"
            hasChevron
            onPress={() => sheet.choose(() => onPresent(null))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

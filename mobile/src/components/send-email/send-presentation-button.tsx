import type { PersonalField, Personalisation } from '@deckroam/domain';

import { PreparedRow } from '@/components/personalise/prepared-row';
import { useChoiceSheet } from '@/components/personalise/use-choice-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';

import { openComposer } from './open-composer';

interface SendPresentationButtonProps extends Pick<ButtonProps, 'style'> {
  presentationId: string;
  prepared: Personalisation[];
  fields: PersonalField[];
}

/** Opens the composer, after asking which prepared Personalisation, if any, fills it in. */
export function SendPresentationButton({
  presentationId,
  prepared,
  fields,
  style,
}: SendPresentationButtonProps) {
  const sheet = useChoiceSheet();
  const openBlank = () => openComposer({ presentationId });
  return (
    <>
      <Button
        variant="secondary"
        label="Send by email"
        icon="mail"
        style={style}
        onPress={prepared.length > 0 ? sheet.open : openBlank}
      />
      <Sheet title="Who is this email for?" {...sheet.sheetProps}>
        <RowGroup>
          {prepared.map((personalisation) => (
            <PreparedRow
              key={personalisation.id}
              personalisation={personalisation}
              fields={fields}
              onPress={() =>
                sheet.choose(() =>
                  openComposer({ presentationId, personalisationId: personalisation.id }),
                )
              }
            />
          ))}
          <Row
            leading={<IconTile icon="user-plus" />}
            title="Someone else"
            hasChevron
            onPress={() => sheet.choose(openBlank)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

import { LIMITS, type PersonalField } from '@deckroam/domain';
import { useFocusEffect } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDraftEditor, useDraftPersonalFields } from '@/hooks/use-draft-editor';
import { removeField } from '@/lib/editor/personal-fields';

import { FieldSheet } from './field-sheet';
import { SaveBadge, SaveFailureNotice } from './save-status';
import { dismissUndoToast, dismissUndoToastOnBlur, showUndoToast } from './undo-toast';

export function FieldsScreen() {
  const editor = useDraftEditor();
  const fields = useDraftPersonalFields();
  const [sheet, setSheet] = useState<{ field: PersonalField | null; isVisible: boolean }>();
  // Resets the form when the sheet opens again before it has finished closing.
  const [openCount, setOpenCount] = useState(0);
  useFocusEffect(dismissUndoToastOnBlur);

  function openSheet(field: PersonalField | null): void {
    // Undo puts the whole list back, which would drop this edit.
    dismissUndoToast();
    setSheet({ field, isVisible: true });
    setOpenCount(openCount + 1);
  }

  function removeWithUndo({ key, label }: PersonalField): void {
    editor.edit((content) => removeField(content, key));
    showUndoToast(`“${label}” removed`, () =>
      editor.edit((content) => ({ ...content, personalFields: fields })),
    );
  }

  return (
    <StackScreen
      title="Personalisation"
      subtitle="Filled in for each client"
      trailing={<SaveBadge />}
      onBack={navigateBack}
      primaryAction={{
        label: 'Add a field',
        icon: 'plus',
        disabledReason:
          fields.length >= LIMITS.personalFieldCount
            ? `A presentation can have ${LIMITS.personalFieldCount} fields.`
            : undefined,
        onPress: () => openSheet(null),
      }}
    >
      <SaveFailureNotice />
      <ScreenList
        data={fields}
        keyExtractor={(field) => field.key}
        renderItem={({ item: field, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === fields.length - 1}>
            <Row
              leading={<IconTile icon="type" tone={field.required ? 'accent' : 'neutral'} />}
              title={field.label}
              subtitle={`${field.required ? 'Required' : 'Optional'} · ${field.key}`}
              onPress={() => openSheet(field)}
              trailing={
                <IconButton
                  icon="trash-2"
                  color="textMuted"
                  label={`Remove ${field.label}`}
                  onPress={() => removeWithUndo(field)}
                />
              }
            />
          </RowGroupItem>
        )}
        empty={
          <EmptyState
            icon="user"
            title="No fields yet"
            message="Add the details that change from client to client, such as their name or company."
          />
        }
      />
      {sheet && (
        <FieldSheet
          key={openCount}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
          onClosed={() => setSheet(undefined)}
        />
      )}
    </StackScreen>
  );
}

import { findTemplateProblem, LIMITS, type PersonalField, truncateText } from '@deckroam/domain';
import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { useDraftPersonalFields } from '@/hooks/use-draft-editor';
import { formatTemplate, getFieldToken, parseTemplate } from '@/lib/editor/text-boxes';

import { FieldSheet } from './field-sheet';

interface TextBoxFieldProps {
  template: string;
  onChange: (template: string) => void;
}

/** Edits a box's text, with a chip that inserts each personal field at the cursor. */
export function TextBoxField({ template, onChange }: TextBoxFieldProps) {
  const fields = useDraftPersonalFields();
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const [sheet, setSheet] = useState<{ isVisible: boolean }>();
  const text = formatTemplate(template, fields);

  function changeText(nextText: string): void {
    onChange(parseTemplate(truncateText(nextText, nextText.length), fields));
  }

  function insertField(field: PersonalField): void {
    const { start, end } = selection ?? { start: text.length, end: text.length };
    const textBeforeCursor = text.slice(0, start) + getFieldToken(field);
    changeText(textBeforeCursor + text.slice(end));
    setSelection({ start: textBeforeCursor.length, end: textBeforeCursor.length });
  }

  return (
    <>
      <TextField
        label="Text"
        placeholder="Type, or insert a field"
        hint="Hidden in a meeting when all its fields are blank."
        error={findTemplateProblem(template, fields)}
        enterKeyHint="done"
        value={text}
        onChangeText={changeText}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
      />
      <ChipRow>
        {fields.map((field) => (
          <Chip
            key={field.key}
            icon="corner-left-up"
            label={field.label}
            accessibilityLabel={`Insert ${field.label}`}
            onPress={() => insertField(field)}
          />
        ))}
        {fields.length < LIMITS.personalFieldCount && (
          <Chip icon="plus" label="New field" onPress={() => setSheet({ isVisible: true })} />
        )}
      </ChipRow>
      {sheet && (
        <FieldSheet
          field={null}
          isVisible={sheet.isVisible}
          onClose={() => setSheet({ isVisible: false })}
          onClosed={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

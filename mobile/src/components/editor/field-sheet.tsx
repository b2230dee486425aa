import { LIMITS, type PersonalField, truncateText } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDraftEditor, useDraftPersonalFields } from '@/hooks/use-draft-editor';
import { createFieldFormSchema, createFieldKey, saveField } from '@/lib/editor/personal-fields';

interface FieldSheetProps extends ModalProps {
  /** Null adds a field. */
  field: PersonalField | null;
}

export function FieldSheet({ field, ...modalProps }: FieldSheetProps) {
  const editor = useDraftEditor();
  const fields = useDraftPersonalFields();
  const form = useForm({
    resolver: zodResolver(createFieldFormSchema(fields.filter(({ key }) => key !== field?.key))),
    defaultValues: { label: field?.label ?? '', required: field?.required ?? false },
  });
  const { control } = form;
  const label = useWatch({ control, name: 'label' });
  const required = useController({ control, name: 'required' }).field;
  // Read once, so that the key of a new field does not change while the sheet closes.
  const [initialFields] = useState(fields);
  const key = field?.key ?? createFieldKey(label, initialFields);

  const submitField = () =>
    void form.handleSubmit((values) => {
      const label = truncateText(values.label, LIMITS.fieldLabelLength);
      editor.edit((content) => saveField(content, { ...values, key, label }));
      modalProps.onClose();
    })();

  return (
    <Sheet
      title={field ? 'Edit field' : 'Add a field'}
      footer={<Button label={field ? 'Save' : 'Add'} onPress={submitField} />}
      {...modalProps}
    >
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Client name"
        autoFocus={!field}
        enterKeyHint="done"
        onSubmitEditing={submitField}
      />
      <RowGroup>
        <SwitchRow
          title="Required"
          subtitle="Must be filled in before presenting"
          isChecked={required.value}
          onChange={required.onChange}
        />
        <Row
          title="Key"
          subtitle="For slide authors"
          value={field || label.trim() ? key : undefined}
        />
      </RowGroup>
    </Sheet>
  );
}

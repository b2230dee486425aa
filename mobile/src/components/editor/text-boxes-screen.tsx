import { LIMITS, type PageDraftSlide, type TextBox } from '@deckroam/domain';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ActionPanel } from '@/components/ui/action-panel';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDocuments } from '@/hooks/use-catalogue';
import {
  useDraftEditor,
  useDraftEditorState,
  useDraftPersonalFields,
} from '@/hooks/use-draft-editor';
import { useSlidePage } from '@/hooks/use-slide-page';
import { updateSlide } from '@/lib/editor/draft-content';
import { createTextBox, setTextBoxes } from '@/lib/editor/text-boxes';

import { SaveBadge, SaveFailureNotice } from './save-status';
import { TextBoxCanvas } from './text-box-canvas';
import { TextBoxControls } from './text-box-controls';
import { TextBoxField } from './text-box-field';
import { dismissUndoToast, dismissUndoToastOnBlur, showUndoToast } from './undo-toast';

export function TextBoxesScreen() {
  const { slideId } = useLocalSearchParams<{ slideId: string }>();
  const slides = useDraftEditorState((state) => state.content.slides);
  const index = slides.findIndex(({ id }) => id === slideId);
  const slide = slides[index];
  if (slide && !slide.question) return <TextBoxesEditor slide={slide} index={index} />;
  return (
    <NotFoundScreen title="This slide isn’t available" message="It’s no longer in this draft." />
  );
}

/** Each change goes straight into the draft. */
function TextBoxesEditor({ slide, index }: { slide: PageDraftSlide; index: number }) {
  const editor = useDraftEditor();
  const fields = useDraftPersonalFields();
  const document = useDocuments().find(({ id }) => id === slide.documentId);
  const { page, content } = useSlidePage(slide, document);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [error, setError] = useState<string>();
  const boxes = slide.textBoxes ?? [];
  const selectedBox = boxes[selectedIndex];
  useFocusEffect(dismissUndoToastOnBlur);

  function saveBoxes(nextBoxes: TextBox[], nextIndex: number): void {
    // Undo puts every box back, which would drop this edit.
    dismissUndoToast();
    const message = editor.editIfValid((draft) =>
      updateSlide(draft, setTextBoxes(slide, nextBoxes)),
    );
    setError(message);
    if (!message) setSelectedIndex(nextIndex);
  }

  function changeBox(boxIndex: number, box: TextBox): void {
    saveBoxes(
      boxes.map((other, otherIndex) => (otherIndex === boxIndex ? box : other)),
      boxIndex,
    );
  }

  function addBox(): void {
    saveBoxes([...boxes, createTextBox(boxes, fields)], boxes.length);
  }

  function removeWithUndo(): void {
    saveBoxes(
      boxes.filter((box) => box !== selectedBox),
      0,
    );
    showUndoToast('Text removed', () => saveBoxes(boxes, selectedIndex));
  }

  return (
    <StackScreen
      title="Place text"
      subtitle={`Slide ${index + 1}`}
      trailing={<SaveBadge />}
      primaryAction={{ label: 'Done', icon: 'check', onPress: navigateBack }}
    >
      <SaveFailureNotice />
      <ScreenScrollView>
        {page ? (
          <TextBoxCanvas
            page={page}
            content={content}
            boxes={boxes}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            onChange={changeBox}
          />
        ) : (
          <Notice message="This page isn’t on your phone yet. You can still change its text." />
        )}
        {error && <FieldError message={error} />}
        {selectedBox ? (
          <>
            <ChipRow>
              {boxes.map((_, boxIndex) => (
                <Chip
                  key={boxIndex}
                  label={`Box ${boxIndex + 1}`}
                  isSelected={boxIndex === selectedIndex}
                  onPress={() => setSelectedIndex(boxIndex)}
                />
              ))}
              {boxes.length < LIMITS.textBoxCount && (
                <Chip icon="plus" label="Add text" onPress={addBox} />
              )}
            </ChipRow>
            <TextBoxField
              key={selectedIndex}
              template={selectedBox.template}
              onChange={(template) => changeBox(selectedIndex, { ...selectedBox, template })}
            />
            <TextBoxControls box={selectedBox} onChange={(box) => changeBox(selectedIndex, box)} />
            <Button
              variant="secondary"
              icon="trash-2"
              label="Remove this text"
              onPress={removeWithUndo}
            />
          </>
        ) : (
          <ActionPanel
            tone="accent"
            icon="type"
            title="Make this slide theirs"
            message="Add text such as “Prepared for {Company}”, then drag it into place. Reps fill in the fields for each client."
          >
            <Button icon="plus" label="Add text" onPress={addBox} />
          </ActionPanel>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

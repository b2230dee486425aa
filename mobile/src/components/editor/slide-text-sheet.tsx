import { type DraftSlide, isSlideKeyUsed, LIMITS, truncateText } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useSlidePage } from '@/hooks/use-slide-page';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { setSlideKey, updateSlide } from '@/lib/editor/draft-content';
import { getDefaultTitle } from '@/lib/editor/slide-page';

import { DraftThumbnail } from './draft-thumbnail';

const THUMBNAIL_WIDTH = 224;

interface SlideTextSheetProps extends ModalProps {
  slide: DraftSlide;
  index: number;
  document: DocumentSummary | undefined;
}

/** Edits a slide's title, speaker notes and key. Each keystroke goes into the draft. */
export function SlideTextSheet({ slide, index, document, ...modalProps }: SlideTextSheetProps) {
  const editor = useDraftEditor();
  const { page } = useSlidePage(slide, document);
  const [notesError, setNotesError] = useState<string>();
  const [keyError, setKeyError] = useState<string>();
  const isKeyUsed = useDraftEditorState((state) => isSlideKeyUsed(slide, state.content.slides));

  function changeTitle(text: string): void {
    const title = truncateText(text, LIMITS.titleLength) || null;
    editor.edit((draft) => updateSlide(draft, { ...slide, title }));
  }

  function changeNotes(notes: string | null): void {
    setNotesError(editor.editIfValid((draft) => updateSlide(draft, { ...slide, notes })));
  }

  function changeKey(text: string): void {
    setKeyError(editor.editIfValid((draft) => updateSlide(draft, setSlideKey(slide, text))));
  }

  return (
    <Sheet
      title={`Slide ${index + 1}`}
      footer={<Button label="Done" onPress={modalProps.onClose} />}
      {...modalProps}
    >
      <View style={styles.thumbnail}>
        <DraftThumbnail slide={slide} document={document} width={THUMBNAIL_WIDTH} radius="tile" />
      </View>
      <TextField
        label="Slide title"
        placeholder={getDefaultTitle(slide, page, index)}
        hint={`Leave it empty to use ${slide.question ? 'the question' : 'the page’s own title'}.`}
        maxLength={LIMITS.titleLength}
        enterKeyHint="done"
        value={slide.title ?? ''}
        onChangeText={changeTitle}
      />
      <TextField
        label="Speaker notes"
        placeholder="What to say on this slide"
        multiline
        error={notesError}
        value={slide.notes ?? page?.notes ?? ''}
        onChangeText={(text) => changeNotes(truncateText(text, text.length))}
      />
      {slide.notes !== null && Boolean(page?.notes) && (
        <Button
          variant="plain"
          icon="rotate-ccw"
          label="Use the page’s own notes"
          onPress={() => changeNotes(null)}
        />
      )}
      <TextField
        label="Key"
        placeholder="Optional, like pricing"
        hint="HTML5 slides can jump to this slide by its key."
        error={isKeyUsed ? 'Another slide has this key.' : keyError}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={LIMITS.slideKeyLength}
        value={slide.key ?? ''}
        onChangeText={changeKey}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { alignItems: 'center' } });

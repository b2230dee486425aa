import {
  draftContentSchema,
  type DraftSlide,
  getDefaultSlideTitle,
  LIMITS,
  truncateText,
} from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { Button } from '@/components/ui/button';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useDraftEditor } from '@/hooks/use-draft-editor';
import { useSlidePage } from '@/hooks/use-slide-page';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { updateSlide } from '@/lib/editor/draft-content';

const THUMBNAIL_WIDTH = 224;

interface SlideTextSheetProps extends ModalProps {
  slide: DraftSlide;
  index: number;
  document: DocumentSummary | undefined;
}

/** Edits a slide's title and speaker notes. Each keystroke goes into the draft. */
export function SlideTextSheet({ slide, index, document, ...modalProps }: SlideTextSheetProps) {
  const editor = useDraftEditor();
  const { page, content } = useSlidePage(slide, document);
  const [notesError, setNotesError] = useState<string>();

  function changeTitle(text: string): void {
    const title = truncateText(text, LIMITS.titleLength) || null;
    editor.edit((draft) => updateSlide(draft, { ...slide, title }));
  }

  function changeNotes(notes: string | null): void {
    const draft = updateSlide(editor.store.getState().content, { ...slide, notes });
    const { error } = draftContentSchema.safeParse(draft);
    setNotesError(error?.issues[0]?.message);
    if (!error) editor.edit(() => draft);
  }

  return (
    <Sheet
      title={`Slide ${index + 1}`}
      footer={<Button label="Done" onPress={modalProps.onClose} />}
      {...modalProps}
    >
      <View style={styles.thumbnail}>
        <MediaThumbnail
          content={content}
          file={page?.thumbnail}
          width={THUMBNAIL_WIDTH}
          radius="tile"
        />
      </View>
      <TextField
        label="Slide title"
        placeholder={getDefaultSlideTitle(page?.title ?? '', index)}
        hint="Leave it empty to use the page’s own title."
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
    </Sheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { alignItems: 'center' } });

import type { DraftSlide } from '@deckroam/domain';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { placeSlide, removeSlide } from '@/lib/editor/draft-content';
import { formatCount } from '@/lib/format';
import { dismissToast, showToast, useToastStore } from '@/store/toast-store';

import { SlideRow } from './slide-row';
import { SlideToolbar } from './slide-toolbar';

const UNDO_LABEL = 'Undo';

/** A focus effect: Undo is offered only while the list that it changes is visible. */
function dismissUndoOnBlur() {
  return () => {
    if (useToastStore.getState().toast?.action?.label === UNDO_LABEL) dismissToast();
  };
}

interface SlideListProps {
  header: ReactNode;
  documentsById: ReadonlyMap<string, DocumentSummary>;
}

export function SlideList({ header, documentsById }: SlideListProps) {
  const { haptics } = useServices();
  const editor = useDraftEditor();
  const slides = useDraftEditorState((state) => state.content.slides);
  const [selectedSlideId, setSelectedSlideId] = useState<string | null>(null);
  useFocusEffect(dismissUndoOnBlur);

  function moveSlide(slide: DraftSlide, index: number) {
    editor.edit((content) => placeSlide(content, slide, index));
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(`Now slide ${index + 1} of ${slides.length}`);
  }

  function removeWithUndo(slide: DraftSlide, index: number) {
    editor.edit((content) => removeSlide(content, slide.id));
    showToast({
      message: `Slide ${index + 1} removed`,
      action: { label: UNDO_LABEL, onPress: () => moveSlide(slide, index) },
    });
  }

  const addAction = {
    label: 'Add slides',
    icon: 'plus',
    onPress: () => router.navigate(`/presentations/${editor.presentationId}/edit/documents`),
  } as const;

  return (
    <ScreenList
      data={slides}
      keyExtractor={(slide) => slide.id}
      header={
        <>
          {header}
          {slides.length > 0 && (
            <View style={styles.sectionHeader}>
              <SectionHeader
                title={formatCount(slides.length, 'slide')}
                trailing={<Button variant="plain" {...addAction} />}
              />
            </View>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="layers"
          title="No slides yet"
          message="Pick pages from any documents in your library, then put them in order."
          action={addAction}
        />
      }
      renderItem={({ item: slide, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === slides.length - 1}>
          <SlideRow
            slide={slide}
            index={index}
            document={documentsById.get(slide.documentId)}
            isExpanded={slide.id === selectedSlideId}
            onPress={() => setSelectedSlideId(slide.id === selectedSlideId ? null : slide.id)}
          >
            <SlideToolbar
              index={index}
              slideCount={slides.length}
              onMove={(targetIndex) => moveSlide(slide, targetIndex)}
              onRemove={() => removeWithUndo(slide, index)}
            />
          </SlideRow>
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the button's touch target.
  sectionHeader: { marginTop: -spacing.lg, marginBottom: -spacing.sm },
});

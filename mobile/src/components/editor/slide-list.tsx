import type { DraftSlide } from '@deckroam/domain';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ActionPanel } from '@/components/ui/action-panel';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { insertSlide, removeSlide } from '@/lib/editor/draft-content';
import { findSlideDocument } from '@/lib/editor/publish-checks';
import { formatCount } from '@/lib/format';

import { ReorderableRows } from './reorderable-rows';
import { SlideContentActions } from './slide-content-actions';
import { SlideRow } from './slide-row';
import { SlideTextSheet } from './slide-text-sheet';
import { SlideToolbar } from './slide-toolbar';
import { dismissUndoToastOnBlur, showUndoToast } from './undo-toast';

interface SlideListProps {
  header: ReactNode;
  documentsById: ReadonlyMap<string, DocumentSummary>;
}

export function SlideList({ header, documentsById }: SlideListProps) {
  const { haptics } = useServices();
  const editor = useDraftEditor();
  const slides = useDraftEditorState((state) => state.content.slides);
  const [selectedSlideId, setSelectedSlideId] = useState<string | null>(null);
  const [isEditingText, setIsEditingText] = useState(false);
  const selectedIndex = slides.findIndex(({ id }) => id === selectedSlideId);
  const selectedSlide = slides[selectedIndex];
  useFocusEffect(dismissUndoToastOnBlur);

  function moveSlide(slide: DraftSlide, index: number) {
    editor.edit((content) => insertSlide(content, slide, index));
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(`Now slide ${index + 1} of ${slides.length}`);
  }

  function removeWithUndo(slide: DraftSlide, index: number) {
    editor.edit((content) => removeSlide(content, slide.id));
    showUndoToast(`Slide ${index + 1} removed`, () => moveSlide(slide, index));
  }

  const addAction = {
    label: 'Add slides',
    icon: 'plus',
    onPress: () => router.navigate(`/presentations/${editor.presentationId}/edit/documents`),
  } as const;
  const previewAction = {
    label: 'Preview',
    icon: 'play',
    onPress: () => router.navigate(`/presentations/${editor.presentationId}/edit/preview`),
  } as const;

  return (
    <>
      <ReorderableRows
        items={slides}
        expandedId={selectedSlideId}
        onMove={moveSlide}
        header={
          <>
            {header}
            {slides.length > 0 && (
              <View style={styles.sectionHeader}>
                <SectionHeader
                  title={formatCount(slides.length, 'slide')}
                  trailing={
                    <View style={styles.actions}>
                      <Button variant="plain" {...previewAction} />
                      <Button variant="plain" {...addAction} />
                    </View>
                  }
                />
              </View>
            )}
          </>
        }
        footer={
          slides.length > 0 && (
            <Button
              variant="secondary"
              icon="help-circle"
              label="Add a question"
              onPress={() =>
                router.navigate(`/presentations/${editor.presentationId}/edit/question`)
              }
            />
          )
        }
        empty={
          <ActionPanel
            tone="accent"
            icon="layers"
            title="No slides yet"
            message="Pick pages from any documents in your library, then put them in order."
          >
            <Button {...addAction} />
          </ActionPanel>
        }
        renderRow={(slide, index) => (
          <SlideRow
            slide={slide}
            index={index}
            document={findSlideDocument(slide, documentsById)}
            isExpanded={slide.id === selectedSlideId}
            onPress={() => setSelectedSlideId(slide.id === selectedSlideId ? null : slide.id)}
          >
            <SlideContentActions slide={slide} document={findSlideDocument(slide, documentsById)} />
            <SlideToolbar
              index={index}
              slideCount={slides.length}
              onEdit={() => setIsEditingText(true)}
              onMove={(targetIndex) => moveSlide(slide, targetIndex)}
              onRemove={() => removeWithUndo(slide, index)}
            />
          </SlideRow>
        )}
      />
      {selectedSlide && (
        <SlideTextSheet
          key={selectedSlide.id}
          slide={selectedSlide}
          index={selectedIndex}
          document={findSlideDocument(selectedSlide, documentsById)}
          isVisible={isEditingText}
          onClose={() => setIsEditingText(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the buttons' touch targets.
  sectionHeader: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
});

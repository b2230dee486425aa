import type { DraftSlide } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useDraftEditor } from '@/hooks/use-draft-editor';
import { useSlidePage } from '@/hooks/use-slide-page';
import type { DocumentSummary } from '@/lib/content/catalogue-records';

import { HtmlSlideSheet } from './html-slide-sheet';

interface SlideContentActionsProps {
  slide: DraftSlide;
  document: DocumentSummary | undefined;
}

/** Opens the editor that suits the kind of `slide`, or adds a question after it. */
export function SlideContentActions({ slide, document }: SlideContentActionsProps) {
  const editorPath = `/presentations/${useDraftEditor().presentationId}/edit` as const;
  const { page } = useSlidePage(slide, document);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getContentAction(): ButtonProps {
    if (slide.question) {
      const onPress = () => router.navigate(`${editorPath}/question?slideId=${slide.id}`);
      return { label: 'Edit question', icon: 'edit-3', onPress };
    }
    if (page?.html) {
      return { label: 'Page and script', icon: 'code', onPress: () => setIsSheetVisible(true) };
    }
    const onPress = () => router.navigate(`${editorPath}/text?slideId=${slide.id}`);
    return { label: 'Place text', icon: 'type', isDisabled: !page && !slide.textBoxes, onPress };
  }

  return (
    <View style={styles.actions}>
      <Button variant="secondary" {...getContentAction()} style={styles.action} />
      <Button
        variant="secondary"
        icon="plus"
        label="Question"
        accessibilityLabel="Add a question after this slide"
        onPress={() => router.navigate(`${editorPath}/question?afterSlideId=${slide.id}`)}
        style={styles.action}
      />
      {!slide.question && page?.html && (
        <HtmlSlideSheet
          slide={slide}
          document={document}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingTop: 0,
  },
  action: { flexGrow: 1 },
});

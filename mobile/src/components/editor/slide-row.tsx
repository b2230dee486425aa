import { type DraftSlide } from '@deckroam/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUESTION_KINDS } from '@/components/questions/question-kinds';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { getRowLabel } from '@/components/ui/row-content';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing } from '@/constants/theme';
import { useSlidePage } from '@/hooks/use-slide-page';
import { useTheme } from '@/hooks/use-theme';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getSlideProblem, type SlideProblem } from '@/lib/editor/publish-checks';
import { getDefaultTitle } from '@/lib/editor/slide-page';

import { DraftThumbnail } from './draft-thumbnail';
import { DragHandle } from './drag-handle';

export const THUMBNAIL_WIDTH = 72;

const PROBLEM_LABELS: Record<SlideProblem, string> = {
  'document-missing': 'Its document was deleted',
  'document-not-ready': 'Its document isn’t ready',
  'page-missing': 'No longer in its document',
};

function describeSource(slide: DraftSlide, document: DocumentSummary | undefined): string {
  if (slide.question) {
    return `${QUESTION_KINDS[slide.question.kind].label} question · ${slide.question.answerName}`;
  }
  const pageIndex = document?.content?.pageIds.indexOf(slide.pageId) ?? 0;
  return `Page ${pageIndex + 1} · ${document?.title}`;
}

interface SlideRowProps {
  slide: DraftSlide;
  index: number;
  document: DocumentSummary | undefined;
  isExpanded: boolean;
  onPress: () => void;
  /** Shown under the row while it is expanded. */
  children: ReactNode;
}

export function SlideRow({ slide, index, document, isExpanded, onPress, children }: SlideRowProps) {
  const { colors } = useTheme();
  const { page } = useSlidePage(slide, document);
  const problem = getSlideProblem(slide, document);
  const title = slide.title ?? getDefaultTitle(slide, page, index);
  const subtitle = problem ? PROBLEM_LABELS[problem] : describeSource(slide, document);

  return (
    <View style={isExpanded && { backgroundColor: colors.surfaceStrong }}>
      <View style={styles.line}>
        <AppPressable
          role="button"
          label={getRowLabel(`${index + 1}. ${title}`, subtitle)}
          accessibilityHint="Edit, move or remove this slide"
          aria-expanded={isExpanded}
          feedback="highlight"
          onPress={onPress}
          style={styles.row}
        >
          <AppText variant="badge" color="textMuted" isTabular isCentered style={styles.number}>
            {index + 1}
          </AppText>
          <DraftThumbnail slide={slide} document={document} width={THUMBNAIL_WIDTH} />
          <View style={styles.text}>
            <AppText numberOfLines={2}>{title}</AppText>
            {problem ? (
              <StatusLabel tone="danger" icon="alert-triangle" label={subtitle} />
            ) : (
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          {Boolean(slide.notes ?? page?.notes) && (
            <Icon name="message-square" size={14} color="textMuted" />
          )}
        </AppPressable>
        <DragHandle />
      </View>
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingLeft: spacing.xs,
  },
  number: { minWidth: spacing.xl, flexShrink: 0 },
  text: { flex: 1, paddingLeft: spacing.sm },
});

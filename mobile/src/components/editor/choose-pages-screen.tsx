import { getErrorCode, LIMITS, listManifestPages } from '@deckroam/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Skeleton } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { sizes, spacing } from '@/constants/theme';
import { useDocuments } from '@/hooks/use-catalogue';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useManifest } from '@/hooks/use-media';
import { useServices } from '@/hooks/use-services';
import { getDocumentContent } from '@/lib/content/content-item';
import { appendPages } from '@/lib/editor/draft-content';
import { formatCount } from '@/lib/format';
import { showToast } from '@/store/toast-store';

import { SelectablePageTile } from './selectable-page-tile';

const TILE_ASPECT_RATIO = 8 / 7;

export function ChoosePagesScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const { ids, haptics } = useServices();
  const { columnCount } = useLayoutMetrics(sizes.maxGridWidth);
  const editor = useDraftEditor();
  const slides = useDraftEditorState((state) => state.content.slides);
  const document = useDocuments().find(({ id }) => id === documentId);
  const content = document ? getDocumentContent(document) : null;
  const manifest = useManifest(content);
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());

  if (!document?.content || !content) {
    return (
      <NotFoundScreen
        title="This document isn’t available"
        message="It may have been deleted. Go back and choose another."
      />
    );
  }

  const { pageIds } = document.content;
  const pages = manifest.data && listManifestPages(manifest.data);
  const chosenIds = pageIds.filter((pageId) => checkedIds.has(pageId));
  const isEveryPageChosen = chosenIds.length === pageIds.length;
  const excessCount = slides.length + chosenIds.length - LIMITS.slideCount;
  const usedIds = new Set(
    slides.flatMap((slide) =>
      !slide.question && slide.documentId === documentId ? slide.pageId : [],
    ),
  );

  function togglePage(pageId: string) {
    haptics.play('selection');
    const nextIds = new Set(checkedIds);
    if (!nextIds.delete(pageId)) nextIds.add(pageId);
    setCheckedIds(nextIds);
  }

  function addChosenPages() {
    // Clearing the selection disables the button, so a double tap adds the pages once.
    setCheckedIds(new Set());
    editor.edit((draft) => appendPages(draft, documentId, chosenIds, () => ids.createId()));
    showToast({ message: `${formatCount(chosenIds.length, 'slide')} added` });
    router.dismissTo(`/presentations/${editor.presentationId}/edit`);
  }

  return (
    <StackScreen
      isWide
      title="Choose pages"
      subtitle={document.title}
      trailing={
        !manifest.error && (
          <Button
            variant="plain"
            label={isEveryPageChosen ? 'Select none' : 'Select all'}
            onPress={() => setCheckedIds(new Set(isEveryPageChosen ? [] : pageIds))}
            style={styles.selectAll}
          />
        )
      }
      onBack={navigateBack}
      primaryAction={
        pages && {
          label:
            chosenIds.length > 0
              ? `Add ${formatCount(chosenIds.length, 'slide')}`
              : 'Select pages to add',
          isDisabled: chosenIds.length === 0,
          disabledReason:
            excessCount > 0
              ? `A presentation can have ${LIMITS.slideCount} slides. Choose ${excessCount} fewer.`
              : undefined,
          onPress: addChosenPages,
        }
      }
    >
      {manifest.error ? (
        <ScreenScrollView>
          <ErrorState
            title="The pages didn’t load"
            errorCode={getErrorCode(manifest.error)}
            onRetry={manifest.refetch}
          />
        </ScreenScrollView>
      ) : (
        <ScreenList
          data={pageIds}
          columnCount={columnCount}
          keyExtractor={(pageId) => pageId}
          renderItem={({ item: pageId, index }) => {
            const page = pages?.[index];
            if (!page) return <Skeleton aspectRatio={TILE_ASPECT_RATIO} radius="card" />;
            return (
              <SelectablePageTile
                content={content}
                page={page}
                pageIndex={index}
                isChecked={checkedIds.has(pageId)}
                isUsed={usedIds.has(pageId)}
                onPress={() => togglePage(pageId)}
              />
            );
          }}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the button's touch target.
  selectAll: { marginVertical: -spacing.sm },
});

import { canManageContent, getErrorCode } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CatalogueLoading } from '@/components/content/catalogue-loading';
import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { ErrorState } from '@/components/ui/error-state';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDrafts, useHasCatalogue } from '@/hooks/use-catalogue';
import { usePublishedVersion } from '@/hooks/use-published-version';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { createDraftSlides, pickDraftContent } from '@/lib/editor/draft-content';
import { DraftEditor } from '@/lib/editor/draft-editor';

import { EditorNavigator } from './editor-navigator';
import { THUMBNAIL_WIDTH } from './slide-row';

/** Opens the draft, or else the published version. Later syncs never replace the open content. */
function EditorLoader({ presentationId }: { presentationId: string }) {
  const { drafts } = useWorkspace();
  const user = useUser();
  const hasCatalogue = useHasCatalogue();
  const draft = useDrafts().find(({ id }) => id === presentationId);
  const { presentation, slides, error, refetch } = usePublishedVersion(presentationId);
  const [editor, setEditor] = useState<DraftEditor | null>(null);

  if (!canManageContent(user) || (presentation && presentation.createdBy !== user.id)) {
    return (
      <NotFoundScreen
        title="You can’t edit this"
        message="Only the manager who owns a presentation can change it."
      />
    );
  }
  if (editor) return <EditorNavigator editor={editor} />;

  if (draft) {
    const content = pickDraftContent(draft);
    setEditor(new DraftEditor(drafts, presentationId, { content, saveStatus: 'saved' }));
  } else if (presentation && slides) {
    const content = pickDraftContent({ ...presentation, slides: createDraftSlides(slides) });
    setEditor(new DraftEditor(drafts, presentationId, { content, saveStatus: 'unchanged' }));
  } else if (hasCatalogue && !presentation) {
    return (
      <NotFoundScreen
        title="There’s nothing to edit"
        message="This presentation or draft is no longer available."
      />
    );
  }

  const skeleton = <RowsSkeleton label="Loading slides" leadingWidth={THUMBNAIL_WIDTH} />;
  return (
    <StackScreen title="Edit presentation" subtitle={presentation?.title} onBack={navigateBack}>
      <ScreenScrollView>
        {error ? (
          <ErrorState
            title="The slides didn’t load"
            errorCode={getErrorCode(error)}
            onRetry={refetch}
          />
        ) : (
          <CatalogueLoading skeleton={skeleton} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

export function EditorLayout() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorLoader key={id} presentationId={id} />;
}

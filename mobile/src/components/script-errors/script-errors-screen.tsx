import { getErrorCode, getUserMessage } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';

import { navigateBack } from '@/components/navigation/navigate-back';
import { PresentationUnavailable } from '@/components/presentations/presentation-unavailable';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PinnedNotice } from '@/components/ui/pinned-notice';
import { RowGroupItem } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { StackScreen } from '@/components/ui/stack-screen';
import { usePresentation } from '@/hooks/use-catalogue';
import { useManifest } from '@/hooks/use-media';
import { useScriptErrors } from '@/hooks/use-script-errors';
import { useUser } from '@/hooks/use-workspace';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getPresentationContent } from '@/lib/content/content-item';

import { ScriptErrorRow, THUMBNAIL_WIDTH } from './script-error-row';

export function ScriptErrorsScreen() {
  const presentation = usePresentation(useLocalSearchParams<{ id: string }>().id);
  const user = useUser();
  if (presentation?.createdBy !== user.id) return <PresentationUnavailable />;
  return <ScriptErrorList presentation={presentation} />;
}

function ScriptErrorList({ presentation }: { presentation: PresentationSummary }) {
  const { data: groups, error, refetch } = useScriptErrors(presentation.id);
  const content = getPresentationContent(presentation);
  const { data: manifest } = useManifest(content);
  const slides = manifest?.kind === 'presentation' ? manifest.slides : [];

  function renderEmptyList() {
    if (error) {
      const errorCode = getErrorCode(error);
      return <ErrorState title="The errors didn’t load" errorCode={errorCode} onRetry={refetch} />;
    }
    if (!groups) return <RowsSkeleton label="Loading errors" leadingWidth={THUMBNAIL_WIDTH} />;
    return (
      <EmptyState
        icon="check-circle"
        tone="success"
        title="No errors reported"
        message="Problems that HTML5 slides have in meetings will show here."
      />
    );
  }

  return (
    <StackScreen title="Slide errors" subtitle={presentation.title} onBack={navigateBack}>
      {error && groups?.length ? (
        <PinnedNotice
          tone="warning"
          message={`Newer errors may be missing. ${getUserMessage(getErrorCode(error))}`}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      ) : null}
      <ScreenList
        data={groups ?? []}
        keyExtractor={({ newest }) => newest.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={item === groups?.at(-1)}>
            <ScriptErrorRow
              group={item}
              content={content}
              thumbnail={slides.find(({ id }) => id === item.newest.slideId)?.page?.thumbnail}
            />
          </RowGroupItem>
        )}
        empty={renderEmptyList()}
      />
    </StackScreen>
  );
}

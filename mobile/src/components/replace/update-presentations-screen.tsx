import { canManageContent, getErrorCode } from '@deckroam/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { AppText } from '@/components/ui/app-text';
import type { ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { ScreenList } from '@/components/ui/screen-list';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDocuments, useHasCatalogue, usePresentations } from '@/hooks/use-catalogue';
import { usePresentationUpdates } from '@/hooks/use-presentation-updates';
import { useIsConnected, useUser } from '@/hooks/use-workspace';
import { formatCount } from '@/lib/format';
import { canApplyUpdate, type PresentationUpdate } from '@/lib/replace/presentation-updates';

import { OtherOwnerList } from './other-owner-list';
import { UpdateCard } from './update-card';
import { useApplyUpdates } from './use-apply-updates';

interface UpdateListProps {
  subtitle: string | undefined;
  ownUpdates: PresentationUpdate[];
  otherUpdates: PresentationUpdate[];
  apply: ReturnType<typeof useApplyUpdates>;
}

const TITLE = 'Update slides';

function UpdateList({ subtitle, ownUpdates, otherUpdates, apply }: UpdateListProps) {
  const isConnected = useIsConnected();
  /** By presentation id. A presentation is chosen unless its value is false. */
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const applicableUpdates = ownUpdates.filter(canApplyUpdate);
  const chosen = applicableUpdates.filter(({ presentation }) => choices[presentation.id] ?? true);
  const removedSlides = formatCount(
    chosen.flatMap(({ plan }) => plan.removedSlides).length,
    'slide',
  );
  const hasRemovals = chosen.some(({ plan }) => plan.removedSlides.length > 0);

  const primaryAction: ButtonProps = {
    label: chosen.length > 0 ? `Update ${formatCount(chosen.length, 'presentation')}` : 'Update',
    icon: 'refresh-cw',
    isLoading: apply.isPending,
    isDisabled: chosen.length === 0,
    disabledReason: isConnected ? undefined : 'You’re offline. Connect to update.',
    onPress: () => (hasRemovals ? setIsDialogVisible(true) : apply.run(chosen)),
  };

  return (
    <StackScreen
      title={TITLE}
      subtitle={subtitle}
      onBack={navigateBack}
      primaryAction={applicableUpdates.length > 0 ? primaryAction : undefined}
    >
      <ScreenList
        data={ownUpdates}
        columnCount={1}
        keyExtractor={({ presentation }) => presentation.id}
        header={
          applicableUpdates.length > 0 && (
            <AppText variant="label" color="textMuted">
              Updating publishes a new version. Your slide order, titles, notes and drafts stay as
              they are.
            </AppText>
          )
        }
        renderItem={({ item }) => (
          <UpdateCard
            update={item}
            isChecked={chosen.includes(item)}
            onChange={(isChecked) => setChoices({ ...choices, [item.presentation.id]: isChecked })}
            errorCode={apply.errorCodes[item.presentation.id]}
          />
        )}
        footer={otherUpdates.length > 0 && <OtherOwnerList updates={otherUpdates} />}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={`Remove ${removedSlides}?`}
        message="Slides that are no longer in the file are left out of the new version. Earlier versions keep them."
        confirmLabel="Remove and update"
        isDestructive
        onConfirm={() => {
          setIsDialogVisible(false);
          apply.run(chosen);
        }}
        onClose={() => setIsDialogVisible(false)}
      />
    </StackScreen>
  );
}

/** Covers the presentations of one document, or the documents of one presentation. */
function UpdateLoader() {
  const { documentId, presentationId } = useLocalSearchParams<{
    documentId?: string;
    presentationId?: string;
  }>();
  const hasCatalogue = useHasCatalogue();
  const documents = useDocuments().filter(({ id }) => id === (documentId ?? id));
  const presentations = usePresentations().filter(({ id }) => id === (presentationId ?? id));
  const { isLoading, error, refetch, ...updates } = usePresentationUpdates(
    presentations,
    documents,
  );
  const apply = useApplyUpdates();
  const subtitle = (documentId ? documents : presentations)[0]?.title;
  const hasUpdates = updates.ownUpdates.length + updates.otherUpdates.length > 0;

  if (hasUpdates && !isLoading && !error) {
    return <UpdateList subtitle={subtitle} apply={apply} {...updates} />;
  }
  return (
    <StackScreen title={TITLE} subtitle={subtitle} onBack={navigateBack}>
      <ScreenScrollView>
        {error ? (
          <ErrorState
            title="The changes didn’t load"
            errorCode={getErrorCode(error)}
            onRetry={refetch}
          />
        ) : isLoading || !hasCatalogue ? (
          <RowsSkeleton label="Comparing slides" />
        ) : (
          <EmptyState
            icon="check-circle"
            tone="success"
            title="Everything is up to date"
            message="These slides already match their files."
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

export function UpdatePresentationsScreen() {
  if (canManageContent(useUser())) return <UpdateLoader />;
  return (
    <NotFoundScreen
      title="Only managers can update"
      message="New versions reach your phone by themselves."
    />
  );
}

import { router } from 'expo-router';

import { ActionPanel } from '@/components/ui/action-panel';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePresentations } from '@/hooks/use-catalogue';
import { useOwnUpdate, usePresentationUpdates } from '@/hooks/use-presentation-updates';
import type { DocumentSummary, PresentationSummary } from '@/lib/content/catalogue-records';
import { formatCount } from '@/lib/format';

function openUpdateScreen(params: { documentId: string } | { presentationId: string }): void {
  router.push({ pathname: '/update-presentations', params });
}

/** Offers to update the presentations that show an earlier file of the document. For managers. */
export function DocumentUpdateNotice({ document }: { document: DocumentSummary }) {
  const { ownUpdates, otherUpdates } = usePresentationUpdates(usePresentations(), [document]);
  const onPress = () => openUpdateScreen({ documentId: document.id });

  if (ownUpdates.length > 0) {
    const subject = ownUpdates.length === 1 ? 'shows' : 'show';
    return (
      <ActionPanel
        title="This file was replaced"
        message={`${ownUpdates.length} of your presentations still ${subject} the old pages.`}
        tone="accent"
        icon="refresh-cw"
      >
        <Button
          label={`Update ${formatCount(ownUpdates.length, 'presentation')}`}
          onPress={onPress}
        />
      </ActionPanel>
    );
  }
  if (otherUpdates.length === 0) return null;
  return (
    <Notice
      icon="flag"
      message={`The old pages are still in ${formatCount(otherUpdates.length, 'presentation')} that you don’t own.`}
      action={{ label: 'View', onPress }}
    />
  );
}

/** Tells the owner that a file behind the presentation's slides was replaced. */
export function PresentationUpdateNotice({ presentation }: { presentation: PresentationSummary }) {
  const update = useOwnUpdate(presentation);
  if (!update) return null;

  const { documents, plan } = update;
  const slideCount = plan.changedSlides.length + plan.removedSlides.length;
  const cause =
    documents.length === 1 ? `“${documents[0]?.title}” was` : `${documents.length} files were`;
  return (
    <Notice
      tone="warning"
      icon="refresh-cw"
      message={`${cause} replaced, which affects ${formatCount(slideCount, 'slide')}.`}
      action={{
        label: 'Review',
        onPress: () => openUpdateScreen({ presentationId: presentation.id }),
      }}
    />
  );
}

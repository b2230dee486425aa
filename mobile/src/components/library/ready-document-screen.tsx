import {
  canManageContent,
  getErrorCode,
  getUserMessage,
  LIMITS,
  listManifestPages,
} from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import type { ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { Thumbnail } from '@/components/ui/thumbnail';
import { useAction } from '@/hooks/use-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDisplayName } from '@/hooks/use-directory';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useManifest, useMediaUri } from '@/hooks/use-media';
import { useServices } from '@/hooks/use-services';
import { useIsConnected, useUser, useWorkspace } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent } from '@/lib/content/content-item';
import { formatBytes, formatCount, formatDayAndTime } from '@/lib/format';
import { createDocumentDraft } from '@/lib/library/document-draft';
import { showErrorToast } from '@/store/show-error-toast';

import { DocumentHeading } from './document-heading';
import { DOCUMENT_KIND_LABELS } from './document-kind-labels';
import { PageTile } from './page-tile';

function OwnerRow({ document }: { document: DocumentSummary }) {
  const ownerName = useDisplayName(document.createdBy) ?? 'A colleague';
  const updatedAt = formatDayAndTime(document.updatedAt, useCurrentTime());
  return (
    <RowGroup>
      <Row
        title={ownerName}
        subtitle={`Owner · ${updatedAt}`}
        leading={<Avatar name={ownerName} />}
      />
    </RowGroup>
  );
}

export function ReadyDocumentScreen({ document }: { document: DocumentSummary }) {
  const { drafts } = useWorkspace();
  const { ids } = useServices();
  const canManage = canManageContent(useUser());
  const isConnected = useIsConnected();
  const { columnCount } = useLayoutMetrics();
  const [isLimitDialogVisible, setIsLimitDialogVisible] = useState(false);
  const content = getDocumentContent(document);
  const manifest = useManifest(content);
  const pages = manifest.data && listManifestPages(manifest.data);
  const coverUri = useMediaUri(content, content?.cover);
  const firstPageUri = useMediaUri(content, pages?.[0]?.image);
  const pageIds = document.content?.pageIds ?? [];

  const createDraft = useAction(() => {
    setIsLimitDialogVisible(false);
    return drafts
      .create(createDocumentDraft(document, ids))
      .then((presentationId) => router.push(`/presentations/${presentationId}/edit`))
      .catch(showErrorToast);
  });
  const createAction: ButtonProps = {
    label: 'Make a presentation',
    icon: 'monitor',
    isLoading: createDraft.isPending,
    onPress:
      pageIds.length > LIMITS.slideCount ? () => setIsLimitDialogVisible(true) : createDraft.run,
  };

  const header = (
    <>
      <Thumbnail uri={firstPageUri ?? coverUri} recyclingKey={document.id} radius="card" />
      <DocumentHeading
        title={document.title}
        details={[
          DOCUMENT_KIND_LABELS[document.kind],
          formatCount(pageIds.length, 'page'),
          formatBytes(document.sizeBytes),
          document.folder,
        ]}
        trailing={canManage && <Badge label="Ready" tone="success" icon="check" />}
      />
      <OwnerRow document={document} />
      <SectionHeader title="Pages" />
    </>
  );
  const pagesError = isConnected ? (
    <Notice
      tone="danger"
      message={getUserMessage(getErrorCode(manifest.error))}
      action={{ label: 'Retry', onPress: () => void manifest.refetch() }}
    />
  ) : (
    <Notice icon="wifi-off" message="You’re offline. The pages appear when you reconnect." />
  );

  return (
    <StackScreen onBack={navigateBack} primaryAction={canManage ? createAction : undefined}>
      <ScreenList
        data={manifest.isError ? [] : pageIds}
        keyExtractor={(pageId) => pageId}
        columnCount={columnCount}
        renderItem={({ index }) => (
          <PageTile content={content} page={pages?.[index]} pageNumber={index + 1} />
        )}
        header={header}
        empty={pagesError}
      />
      <Dialog
        isVisible={isLimitDialogVisible}
        title="Too many pages"
        message={`A presentation can have up to ${LIMITS.slideCount} slides, and this document has ${pageIds.length} pages.`}
        confirmLabel={`Use the first ${LIMITS.slideCount} pages`}
        onConfirm={createDraft.run}
        onClose={() => setIsLimitDialogVisible(false)}
      />
    </StackScreen>
  );
}

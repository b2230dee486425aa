import { canManageContent, listManifestPages } from '@deckroam/domain';
import { useState } from 'react';

import { createShareAction } from '@/components/chat/share-action';
import { DownloadNotice } from '@/components/content/download-notice';
import { ManifestErrorNotice } from '@/components/content/manifest-error-notice';
import { navigateBack } from '@/components/navigation/navigate-back';
import { ReplacementPanel } from '@/components/replace/replacement-panel';
import { DocumentUpdateNotice } from '@/components/replace/update-notices';
import { openComposer } from '@/components/send-email/open-composer';
import { ActionSheet } from '@/components/ui/action-sheet';
import { AppPressable } from '@/components/ui/app-pressable';
import { Badge } from '@/components/ui/badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { Thumbnail } from '@/components/ui/thumbnail';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useReadableContent } from '@/hooks/use-library';
import { useManifest, useMediaUri } from '@/hooks/use-media';
import { useUser } from '@/hooks/use-workspace';
import { getDocumentContent } from '@/lib/content/content-item';
import { formatFileSize, formatCount } from '@/lib/format';
import type { ReadyState } from '@/lib/library/library-item';

import { DocumentDetails } from './document-details';
import { DocumentHeading } from './document-heading';
import { DOCUMENT_KIND_LABELS } from './document-kind-labels';
import { DocumentMenu } from './document-menu';
import { DocumentUsageList } from './document-usage-list';
import { openReader } from './open-reader';
import { PackageReport } from './package-report';
import { PageTile } from './page-tile';
import { QueuedEditNotice } from './queued-edit-notice';
import { useMakePresentation } from './use-make-presentation';

/** A document that has content, whatever the status of a later upload. */
export function ReadyDocumentScreen({ document, replacement }: ReadyState) {
  const canManage = canManageContent(useUser());
  const { columnCount } = useLayoutMetrics();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuProps = { isVisible: isMenuVisible, onClose: () => setIsMenuVisible(false) };
  const makePresentation = useMakePresentation(document);
  const newestContent = getDocumentContent(document);
  const content = useReadableContent(document.id);
  const manifest = useManifest(content);
  const pages = manifest.data && listManifestPages(manifest.data);
  const coverUri = useMediaUri(content, content?.cover);
  const firstPageUri = useMediaUri(content, pages?.[0]?.image);
  const pageIds = pages?.map(({ id }) => id) ?? document.content?.pageIds ?? [];
  const readAction: ButtonProps = {
    label: 'Read',
    icon: 'book-open',
    onPress: () => openReader(document.id),
  };

  const header = (
    <>
      <AppPressable role="button" label={`Read ${document.title}`} onPress={readAction.onPress}>
        <Thumbnail uri={firstPageUri ?? coverUri} recyclingKey={document.id} radius="card" />
      </AppPressable>
      <DocumentHeading
        title={document.title}
        details={[
          DOCUMENT_KIND_LABELS[document.kind],
          formatCount(pageIds.length, 'page'),
          formatFileSize(document.sizeBytes),
          document.folder,
        ]}
        trailing={canManage && <Badge label="Ready" tone="success" icon="check" />}
      />
      <Button
        variant="secondary"
        label="Send by email"
        icon="mail"
        onPress={() => openComposer({ documentId: document.id })}
      />
      {replacement && <ReplacementPanel document={document} state={replacement} />}
      {canManage && !replacement && <DocumentUpdateNotice document={document} />}
      <QueuedEditNotice documentId={document.id} />
      {canManage && document.content?.report && <PackageReport report={document.content.report} />}
      <DocumentDetails document={document} />
      {newestContent && <DownloadNotice content={newestContent} />}
      {canManage && <DocumentUsageList documentId={document.id} />}
      <SectionHeader title="Pages" />
    </>
  );

  return (
    <StackScreen
      onBack={navigateBack}
      primaryAction={canManage ? makePresentation.action : readAction}
      onMore={() => setIsMenuVisible(true)}
    >
      <ScreenList
        data={manifest.isError ? [] : pageIds}
        keyExtractor={(pageId) => pageId}
        columnCount={columnCount}
        renderItem={({ index }) => (
          <PageTile
            content={content}
            page={pages?.[index]}
            pageNumber={index + 1}
            onPress={() => openReader(document.id, index)}
          />
        )}
        header={header}
        empty={<ManifestErrorNotice manifest={manifest} pluralNoun="pages" />}
      />
      {makePresentation.dialog}
      {canManage ? (
        <DocumentMenu document={document} {...menuProps} />
      ) : (
        <ActionSheet
          label="Document options"
          actions={[createShareAction({ kind: 'document', id: document.id })]}
          {...menuProps}
        />
      )}
    </StackScreen>
  );
}

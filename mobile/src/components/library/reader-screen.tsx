import { getErrorCode } from '@deckroam/domain';
import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SLIDE_SCREEN_OPTIONS } from '@/components/slides/slide-stage';
import { VersionViewer } from '@/components/slides/slide-viewer';
import { useDocuments } from '@/hooks/use-catalogue';
import { useInstalledVersion } from '@/hooks/use-download';
import { useReadableContent } from '@/hooks/use-library';
import { useManifest } from '@/hooks/use-media';
import { useTemporaryFile } from '@/hooks/use-temporary-file';
import { useWorkspace } from '@/hooks/use-workspace';
import { getItemId } from '@/lib/content/content-item';
import type { SourcedFile } from '@/lib/downloads/media-fetcher';

import { DocumentUnavailable } from './document-unavailable';
import { PdfReader, type PdfReaderProps } from './pdf-reader';
import { ReaderError, ReaderLoading } from './reader-status';

interface RemotePdfReaderProps extends Omit<PdfReaderProps, 'uri'> {
  sourcedFile: SourcedFile;
  onRetry: () => void;
}

/** Holds the file only while it is mounted. */
function RemotePdfReader({ sourcedFile, onRetry, ...readerProps }: RemotePdfReaderProps) {
  const file = useTemporaryFile(sourcedFile);
  switch (file.status) {
    case 'loading':
      return <ReaderLoading title={readerProps.title} progress={file.progress} />;
    case 'failed':
      return <ReaderError errorCode={file.errorCode} onRetry={onRetry} />;
    case 'loaded':
      return <PdfReader uri={file.uri} {...readerProps} />;
  }
}

/** Opens at the `pageIndex` parameter, or at the first page when the document has no such page. */
export function ReaderScreen() {
  const { id, pageIndex } = useLocalSearchParams<{ id: string; pageIndex?: string }>();
  const { downloads, context } = useWorkspace();
  const [wasMetered] = useState(() => context.network.getState().isMetered);
  const title = useDocuments().find((document) => document.id === id)?.title;
  const installed = useInstalledVersion(getItemId({ kind: 'document', id }));
  const content = useReadableContent(id);
  const { data: manifest, error, refetch } = useManifest(content);
  const [retryCount, setRetryCount] = useState(0);

  if (!content || title === undefined) return <DocumentUnavailable />;
  if (error) return <ReaderError errorCode={getErrorCode(error)} onRetry={() => void refetch()} />;
  if (manifest?.kind !== 'document') return <ReaderLoading title={title} progress={0} />;

  const { source: file, pages } = manifest;
  const initialPageIndex = pages[Number(pageIndex)] ? Number(pageIndex) : 0;
  // Page images load one at a time, which suits mobile data better than a whole PDF.
  if (file.contentType !== 'application/pdf' || (!installed && wasMetered)) {
    return (
      <>
        <Stack.Screen options={SLIDE_SCREEN_OPTIONS} />
        <VersionViewer content={content} initialSlideId={pages[initialPageIndex]?.id} />
      </>
    );
  }

  const readerProps = { title, pageCount: pages.length, initialPageIndex };
  if (installed) {
    return <PdfReader key={file.sha256} uri={downloads.directory.getUri(file)} {...readerProps} />;
  }
  return (
    <RemotePdfReader
      key={`${file.sha256}-${retryCount}`}
      sourcedFile={{ source: content.source, file }}
      onRetry={() => setRetryCount(retryCount + 1)}
      {...readerProps}
    />
  );
}

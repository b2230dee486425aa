import { router } from 'expo-router';
import { useState } from 'react';

import { MediaThumbnail } from '@/components/content/media-thumbnail';
import { navigateBack } from '@/components/navigation/navigate-back';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { RowGroupItem } from '@/components/ui/row-group';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { StackScreen } from '@/components/ui/stack-screen';
import { useDocuments } from '@/hooks/use-catalogue';
import { useDraftEditor } from '@/hooks/use-draft-editor';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { getDocumentContent } from '@/lib/content/content-item';
import { formatCount } from '@/lib/format';
import { createTitleSearch } from '@/lib/search/title-search';

import { THUMBNAIL_WIDTH } from './slide-row';

function DocumentRow({ document }: { document: DocumentSummary }) {
  const { presentationId } = useDraftEditor();
  const content = getDocumentContent(document);
  const pageCount = formatCount(document.content?.pageIds.length ?? 0, 'page');
  return (
    <Row
      leading={<MediaThumbnail content={content} file={content?.cover} width={THUMBNAIL_WIDTH} />}
      title={document.title}
      subtitle={document.folder ? `${pageCount} · ${document.folder}` : pageCount}
      hasChevron
      onPress={() =>
        router.navigate(`/presentations/${presentationId}/edit/documents/${document.id}`)
      }
    />
  );
}

export function ChooseDocumentScreen() {
  const documents = useDocuments()
    .filter((document) => document.content !== null)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const searchDocuments = createTitleSearch(documents, ['title', 'folder']);
  const [query, setQuery] = useState('');
  const matches = searchDocuments(query);
  const hasDocuments = documents.length > 0;

  return (
    <StackScreen title="Add slides" subtitle="Choose a document" onBack={navigateBack}>
      <ScreenList
        data={matches}
        keyExtractor={(document) => document.id}
        header={
          hasDocuments && (
            <SearchField placeholder="Search documents" value={query} onChangeText={setQuery} />
          )
        }
        empty={
          hasDocuments ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title="No matches"
              message={`No document matches “${query.trim()}”. Try its title or folder.`}
            />
          ) : (
            <EmptyState
              icon="file-text"
              title="No documents are ready"
              message="Slides come from the pages of your documents. Upload one, and it appears here once it’s converted."
              action={{
                label: 'Upload a file',
                icon: 'upload',
                onPress: () => router.push('/upload'),
              }}
            />
          )
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <DocumentRow document={item} />
          </RowGroupItem>
        )}
      />
    </StackScreen>
  );
}

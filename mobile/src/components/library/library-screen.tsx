import { canManageContent } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { CatalogueLoading } from '@/components/content/catalogue-loading';
import { PageHits } from '@/components/search/page-hits';
import { SyncBadge } from '@/components/sync/sync-badge';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { TabScreen } from '@/components/ui/tab-screen';
import { useDocuments, useHasCatalogue } from '@/hooks/use-catalogue';
import { useLibraryItems } from '@/hooks/use-library';
import { usePageSearch } from '@/hooks/use-page-search';
import { useTitleSearch } from '@/hooks/use-title-search';
import { useIsConnected, useUser } from '@/hooks/use-workspace';
import { getDocumentContent } from '@/lib/content/content-item';
import { formatCount } from '@/lib/format';
import { listFolders } from '@/lib/library/folders';

import { DocumentList } from './document-list';
import { FolderGrid } from './folder-grid';
import { LibrarySkeleton } from './library-skeleton';

const SEARCH_KEYS = ['title', 'folder'] as const;
const UPLOAD_ACTION = { label: 'Upload a file', onPress: () => router.push('/upload') };

function EmptyLibrary({ canUpload }: { canUpload: boolean }) {
  if (!useHasCatalogue()) return <CatalogueLoading skeleton={<LibrarySkeleton />} />;
  return canUpload ? (
    <EmptyState
      icon="folder-plus"
      title="No documents yet"
      message="Upload PDF, PowerPoint and HTML5 files to keep them here and turn their pages into slides."
      action={{ ...UPLOAD_ACTION, icon: 'upload' }}
    />
  ) : (
    <EmptyState
      icon="folder"
      title="No documents assigned yet"
      message="Brochures and price lists appear here when your manager assigns them to you."
    />
  );
}

export function LibraryScreen() {
  const canUpload = canManageContent(useUser());
  const isConnected = useIsConnected();
  const items = useLibraryItems();
  const [query, setQuery] = useState('');
  const results = useTitleSearch(items, SEARCH_KEYS, query);
  const isSearching = query.trim() !== '';
  const contents = useDocuments().flatMap((document) => getDocumentContent(document) ?? []);
  const pageSearch = usePageSearch(contents, query);
  const hasItems = items.length > 0;

  const header = (
    <>
      <SearchField placeholder="Search documents" value={query} onChangeText={setQuery} />
      {!isConnected && !isSearching && (
        <Notice icon="wifi-off" message="Showing the library as it last synced." />
      )}
      {!isSearching && <FolderGrid folders={listFolders(items)} />}
      {results.length > 0 && (
        <SectionHeader title={isSearching ? formatCount(results.length, 'result') : 'Recent'} />
      )}
    </>
  );
  const noResults = pageSearch.hits.length === 0 && !pageSearch.isLoading && (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No documents found"
      message={`No title, folder or page matches “${query.trim()}”.`}
      action={{ label: 'Show all documents', variant: 'secondary', onPress: () => setQuery('') }}
    />
  );

  return (
    <TabScreen
      title="Library"
      trailing={<SyncBadge />}
      createAction={canUpload && hasItems && !isSearching ? UPLOAD_ACTION : undefined}
    >
      <DocumentList
        items={results}
        header={hasItems && header}
        empty={hasItems ? noResults : <EmptyLibrary canUpload={canUpload} />}
        footer={<PageHits search={pageSearch} query={query} noun="page" />}
      />
    </TabScreen>
  );
}

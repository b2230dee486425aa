import { canManageContent } from '@deckroam/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CatalogueLoading } from '@/components/content/catalogue-loading';
import { PageHits } from '@/components/search/page-hits';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenList } from '@/components/ui/screen-list';
import { SearchField } from '@/components/ui/search-field';
import { sizes } from '@/constants/theme';
import { useDrafts, useHasCatalogue, usePresentations } from '@/hooks/use-catalogue';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { usePageSearch } from '@/hooks/use-page-search';
import { useRefresh } from '@/hooks/use-refresh';
import { useTitleSearch } from '@/hooks/use-title-search';
import { useUser } from '@/hooks/use-workspace';
import { getPresentationContent } from '@/lib/content/content-item';
import {
  hasTag,
  listPresentations,
  listTags,
  type PresentationFilter,
} from '@/lib/content/presentation-list';

import { CardGridSkeleton } from './card-grid-skeleton';
import { OfflineReadiness } from './offline-readiness';
import { DraftCard, PresentationCard } from './presentation-card';
import { EmptyFilter, StatusChips } from './status-filter';

const SEARCH_KEYS = ['title', 'tags'] as const;

/** The items keep their identity while the user types, so that their cards do not re-render. */
function usePresentationItems(filter: PresentationFilter) {
  return listPresentations(usePresentations(), useDrafts(), filter);
}

export function PresentationGrid({ header }: { header: ReactNode }) {
  const { columnCount } = useLayoutMetrics(sizes.maxGridWidth);
  const refreshProps = useRefresh();
  const [query, setQuery] = useState('');
  const [chosenTag, setChosenTag] = useState<string | null>(null);
  const [chosenFilter, setChosenFilter] = useState<PresentationFilter>('published');

  const presentations = usePresentations();
  const drafts = useDrafts();
  const hasContent = presentations.length + drafts.length > 0;
  const hasStatusChips = canManageContent(useUser()) && hasContent;
  const filter = hasStatusChips ? chosenFilter : 'published';
  const items = usePresentationItems(filter);
  const tags = listTags(items);
  // A sync can remove the last presentation that had the chosen tag.
  const selectedTag = chosenTag !== null && tags.includes(chosenTag) ? chosenTag : null;
  const taggedItems = items.filter((item) => selectedTag === null || hasTag(item, selectedTag));
  const matches = useTitleSearch(taggedItems, SEARCH_KEYS, query);
  const pageSearch = usePageSearch(
    taggedItems.flatMap((item) =>
      item.kind === 'presentation' ? [getPresentationContent(item.presentation)] : [],
    ),
    query,
  );

  function clearFilters(): void {
    setQuery('');
    setChosenTag(null);
  }

  return (
    <ScreenList
      {...refreshProps}
      data={matches}
      columnCount={columnCount}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'draft' ? (
          <DraftCard title={item.title} draft={item.draft} />
        ) : (
          <PresentationCard presentation={item.presentation} />
        )
      }
      header={
        <>
          {header}
          {hasContent && (
            <SearchField
              placeholder="Search titles and slides"
              value={query}
              onChangeText={setQuery}
            />
          )}
          {(hasStatusChips || tags.length > 0) && (
            <ChipRow>
              {hasStatusChips ? (
                <StatusChips
                  filter={filter}
                  draftCount={drafts.length}
                  hasDivider={tags.length > 0}
                  onChange={setChosenFilter}
                />
              ) : (
                <Chip
                  label="All"
                  isSelected={selectedTag === null}
                  onPress={() => setChosenTag(null)}
                />
              )}
              {tags.map((tag) => (
                <Chip
                  key={tag}
                  label={tag}
                  isSelected={tag === selectedTag}
                  onPress={() => setChosenTag(tag === selectedTag ? null : tag)}
                />
              ))}
            </ChipRow>
          )}
          {query === '' && filter === 'published' && <OfflineReadiness />}
        </>
      }
      footer={<PageHits search={pageSearch} query={query} noun="slide" />}
      empty={
        !hasContent ? (
          <NoPresentations columnCount={columnCount} />
        ) : items.length === 0 ? (
          <EmptyFilter filter={filter} />
        ) : pageSearch.hits.length > 0 || pageSearch.isLoading ? null : (
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Try another word or tag."
            action={{ label: 'Show all', variant: 'secondary', onPress: clearFilters }}
          />
        )
      }
    />
  );
}

function NoPresentations({ columnCount }: { columnCount: number }) {
  const hasCatalogue = useHasCatalogue();
  const user = useUser();
  if (!hasCatalogue) {
    return <CatalogueLoading skeleton={<CardGridSkeleton columnCount={columnCount} />} />;
  }
  if (canManageContent(user)) {
    return (
      <EmptyState
        icon="upload"
        title="No presentations yet"
        message="Upload a PDF, PowerPoint or HTML5 file to make your first one."
        action={{ label: 'Upload a file', icon: 'upload', onPress: () => router.push('/upload') }}
      />
    );
  }
  return (
    <EmptyState
      icon="monitor"
      title="No presentations assigned yet"
      message="When your manager assigns one, it downloads here, ready to present offline."
    />
  );
}

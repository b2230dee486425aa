import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { PageSearch } from '@/hooks/use-page-search';
import { formatCount } from '@/lib/format';
import type { PageHit } from '@/lib/search/page-index';
import { createSnippet, parseQuery } from '@/lib/search/search-text';

const MAXIMUM_HIT_COUNT = 20;
const THUMBNAIL_WIDTH = 96;

interface PageHitsProps {
  search: PageSearch;
  query: string;
  noun: 'slide' | 'page';
}

/** The slides or pages whose words match a search. */
export function PageHits({
  search: { hits, isLoading, skippedCount },
  query,
  noun,
}: PageHitsProps) {
  const notes = [
    isLoading && `Searching every ${noun}…`,
    hits.length > MAXIMUM_HIT_COUNT &&
      `Showing the first ${MAXIMUM_HIT_COUNT}. Add a word to narrow the search.`,
    skippedCount > 0 &&
      `Only titles were searched in ${formatCount(skippedCount, 'item')} not on this phone.`,
  ].filter(Boolean);

  return (
    <>
      {hits.length > 0 && (
        <>
          <SectionHeader title={`Found on ${formatCount(hits.length, noun)}`} />
          <RowGroup>
            {hits.slice(0, MAXIMUM_HIT_COUNT).map((hit) => (
              <PageHitRow key={`${hit.content.itemId} ${hit.page.id}`} hit={hit} query={query} />
            ))}
          </RowGroup>
        </>
      )}
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted" isCentered>
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
}

function openHit({ content: { source }, page }: PageHit): void {
  router.push(
    source.kind === 'presentation'
      ? `/presentations/${source.id}/slides?slideId=${page.id}`
      : `/documents/${source.id}/read?pageIndex=${page.index}`,
  );
}

function PageHitRow({ hit, query }: { hit: PageHit; query: string }) {
  const { content, page } = hit;
  const position = `${content.source.kind === 'presentation' ? 'Slide' : 'Page'} ${page.index + 1}`;
  const snippet = createSnippet(page, parseQuery(query));
  return (
    <AppPressable
      role="button"
      label={`${position} of ${content.title}: ${snippet}`}
      feedback="highlight"
      onPress={() => openHit(hit)}
      style={styles.row}
    >
      <SlideThumbnail slide={{ ...page.slide, content }} width={THUMBNAIL_WIDTH} />
      <View style={styles.text}>
        <AppText variant="labelStrong" numberOfLines={1}>
          {page.title || position}
        </AppText>
        <AppText variant="caption" color="accent" numberOfLines={1}>
          {position} · {content.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {snippet}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});

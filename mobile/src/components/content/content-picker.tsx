import { useState } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { EmptyState } from '@/components/ui/empty-state';
import type { ModalProps } from '@/components/ui/modal-frame';
import { RowGroup } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { useHasCatalogue } from '@/hooks/use-catalogue';
import { useInstalledVersion } from '@/hooks/use-download';
import { useUser, useWorkspace } from '@/hooks/use-workspace';
import { type ContentVersion, listAvailableContent } from '@/lib/content/content-item';
import { createTitleSearch } from '@/lib/search/title-search';

import { CatalogueLoading } from './catalogue-loading';
import { MediaThumbnail } from './media-thumbnail';

const THUMBNAIL_WIDTH = 64;

/** A sheet is not virtualised, so search finds the rest. */
const ROWS_PER_SECTION = 20;

const SECTIONS = [
  { kind: 'presentation', title: 'Presentations' },
  { kind: 'document', title: 'Documents' },
];

interface Selection {
  selectedItemIds: string[];
  maximumCount: number;
  onToggle: (content: ContentVersion) => void;
}

interface ContentPickerProps extends ModalProps {
  title: string;
  selection: Selection;
}

/** Chooses among the published presentations and converted documents that the user may see. */
export function ContentPicker({ selection, ...sheetProps }: ContentPickerProps) {
  const { selectedItemIds, maximumCount } = selection;
  const footer = (
    <>
      {selectedItemIds.length >= maximumCount && (
        <AppText variant="caption" color="textMuted" isCentered>
          You can choose up to {maximumCount}.
        </AppText>
      )}
      <Button label="Done" icon="check" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <ContentChoices selection={selection} />
    </Sheet>
  );
}

function ContentChoices({ selection }: { selection: Selection }) {
  const catalogue = useStore(useWorkspace().catalogue.state.store);
  const available = listAvailableContent(catalogue, useUser());
  const hasCatalogue = useHasCatalogue();
  const [query, setQuery] = useState('');
  const matches = createTitleSearch(available, ['title'])(query).sort((first, second) =>
    first.title.localeCompare(second.title),
  );

  if (!hasCatalogue)
    return <CatalogueLoading skeleton={<RowsSkeleton label="Loading your content" />} />;
  if (available.length === 0) {
    return (
      <EmptyState
        icon="folder"
        title="Nothing to choose yet"
        message="Presentations and documents appear here once they’re assigned to you."
      />
    );
  }
  return (
    <>
      <SearchField placeholder="Search by title" value={query} onChangeText={setQuery} />
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No matches"
          message="Try another word from the title."
        />
      )}
      {SECTIONS.map(({ kind, title }) => (
        <ContentSection
          key={kind}
          title={title}
          contents={matches.filter(({ source }) => source.kind === kind)}
          selection={selection}
        />
      ))}
    </>
  );
}

interface ContentSectionProps {
  title: string;
  contents: ContentVersion[];
  selection: Selection;
}

function ContentSection({ title, contents, selection }: ContentSectionProps) {
  if (contents.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {contents.slice(0, ROWS_PER_SECTION).map((content) => (
          <ContentRow key={content.itemId} content={content} selection={selection} />
        ))}
      </RowGroup>
      {contents.length > ROWS_PER_SECTION && (
        <AppText variant="caption" color="textMuted" isCentered>
          Search to find the other {contents.length - ROWS_PER_SECTION}.
        </AppText>
      )}
    </>
  );
}

function ContentRow({ content, selection }: { content: ContentVersion; selection: Selection }) {
  const { selectedItemIds, maximumCount, onToggle } = selection;
  const shownContent = useInstalledVersion(content.itemId) ?? content;
  const isChecked = selectedItemIds.includes(content.itemId);
  return (
    <CheckboxRow
      title={content.title}
      leading={
        <MediaThumbnail content={shownContent} file={shownContent.cover} width={THUMBNAIL_WIDTH} />
      }
      isChecked={isChecked}
      isDisabled={!isChecked && selectedItemIds.length >= maximumCount}
      onChange={() => onToggle(content)}
    />
  );
}

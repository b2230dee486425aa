import { getErrorCode, getUserMessage } from '@deckroam/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Notice } from '@/components/ui/notice';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { RowsSkeleton } from '@/components/ui/rows-skeleton';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useReportView } from '@/hooks/use-report';
import { useWorkspace } from '@/hooks/use-workspace';
import { FILTER_LABELS, type FilterName, type FilterOption } from '@/lib/reports/report-selection';
import { createTitleSearch } from '@/lib/search/title-search';

/** A sheet is not virtualised. Search reaches the other options. */
const VISIBLE_OPTION_COUNT = 40;

interface OptionSheetProps extends ModalProps {
  /** Undefined until they have loaded. */
  options: FilterOption[] | undefined;
  /** The query that reads `options`, unless they are on the phone. */
  query?: Pick<UseQueryResult, 'error' | 'refetch'>;
  name: FilterName;
}

interface OptionPickerProps extends OptionSheetProps {
  selectedId: string | undefined;
  onSelect: (option: FilterOption | null) => void;
}

/** Sets one filter of the report. */
export function OptionSheet(props: OptionSheetProps) {
  const { reports } = useWorkspace();
  const selectedId = useReportView().selection[props.name]?.id;
  const onSelect = (option: FilterOption | null) => reports.select({ [props.name]: option });
  return <OptionPicker {...props} selectedId={selectedId} onSelect={onSelect} />;
}

export function OptionPicker({
  name,
  options,
  query,
  selectedId,
  onSelect,
  ...modalProps
}: OptionPickerProps) {
  const { title, pluralNoun } = FILTER_LABELS[name];
  const [searchText, setSearchText] = useState('');
  const sortedOptions = [...(options ?? [])].sort((a, b) => a.label.localeCompare(b.label));
  const searchOptions = createTitleSearch(sortedOptions, ['label']);
  const matches = searchOptions(searchText);

  function selectOption(option: FilterOption | null) {
    onSelect(option);
    modalProps.onClose();
  }

  return (
    <Sheet title={title} {...modalProps}>
      <SearchField
        placeholder={`Search ${pluralNoun}`}
        value={searchText}
        onChangeText={setSearchText}
      />
      <RowGroup>
        <RadioRow
          title={`All ${pluralNoun}`}
          isChecked={selectedId === undefined}
          onChange={() => selectOption(null)}
        />
        {matches.slice(0, VISIBLE_OPTION_COUNT).map((option) => (
          <RadioRow
            key={option.id}
            title={option.label}
            isChecked={option.id === selectedId}
            onChange={() => selectOption(option)}
          />
        ))}
      </RowGroup>
      {!options && !query?.error && <RowsSkeleton label={`Loading ${pluralNoun}`} />}
      {!options && query?.error && (
        <Notice
          tone="warning"
          message={getUserMessage(getErrorCode(query.error))}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {options && matches.length === 0 && (
        <AppText variant="label" color="textMuted" isCentered>
          {options.length === 0 ? `There are no ${pluralNoun} yet.` : `No ${pluralNoun} found.`}
        </AppText>
      )}
      {matches.length > VISIBLE_OPTION_COUNT && (
        <AppText variant="label" color="textMuted" isCentered>
          Search to find {matches.length - VISIBLE_OPTION_COUNT} more.
        </AppText>
      )}
    </Sheet>
  );
}

import { truncateText } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useReportView } from '@/hooks/use-report';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatRange } from '@/lib/reports/date-range';
import {
  DEFAULT_SELECTION,
  FILTER_LABELS,
  FILTER_NAMES,
  type FilterName,
  isDefaultSelection,
} from '@/lib/reports/report-selection';

import { FILTER_SHEETS } from './filter-sheets';

const OWN_FILTER_NAMES: FilterName[] = ['presentation', 'tag'];
const MAX_CHIP_LABEL_LENGTH = 24;

type SheetName = keyof typeof FILTER_SHEETS;

function shortenLabel(label: string): string {
  const shortLabel = truncateText(label, MAX_CHIP_LABEL_LENGTH);
  return shortLabel === label ? label : `${shortLabel.trimEnd()}…`;
}

export function FilterBar() {
  const { reports } = useWorkspace();
  const { scope, selection } = useReportView();
  const { paddingHorizontal } = useContentPadding();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const FilterSheet = sheetName && FILTER_SHEETS[sheetName];
  const { range } = selection;
  const rangeLabel = typeof range === 'string' ? range : formatRange(range);
  const names = scope === 'own' ? OWN_FILTER_NAMES : FILTER_NAMES;
  const activeNames = names.filter((name) => selection[name]);

  function openSheet(name: SheetName) {
    setSheetName(name);
    setIsSheetVisible(true);
  }

  function renderChip(name: FilterName) {
    const { title, pluralNoun } = FILTER_LABELS[name];
    const label = selection[name]?.label ?? `All ${pluralNoun}`;
    return (
      <Chip
        key={name}
        label={shortenLabel(label)}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={selection[name] !== null}
        onPress={() => openSheet(name)}
      />
    );
  }

  return (
    <View style={[styles.bar, { paddingHorizontal }]}>
      {/* The active filters come first, and the key scrolls back to them. */}
      <ChipRow key={activeNames.join()}>
        {!isDefaultSelection(selection) && (
          <Chip
            icon="x"
            label="Clear"
            accessibilityLabel="Clear filters"
            onPress={() => reports.select(DEFAULT_SELECTION)}
          />
        )}
        <Chip
          icon="calendar"
          label={rangeLabel}
          accessibilityLabel={`Dates: ${rangeLabel}`}
          isSelected
          onPress={() => openSheet('range')}
        />
        {activeNames.map(renderChip)}
        {names.filter((name) => !selection[name]).map(renderChip)}
      </ChipRow>
      {FilterSheet && (
        <FilterSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          onClosed={() => setSheetName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm },
});

import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { borderWidths, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { PresentationFilter } from '@/lib/content/presentation-list';

const EMPTY_STATES: Record<PresentationFilter, ComponentProps<typeof EmptyState>> = {
  published: {
    icon: 'upload-cloud',
    title: 'Nothing is published',
    message: 'Publish a draft, or unarchive a presentation, and it appears here.',
  },
  drafts: {
    icon: 'edit-2',
    title: 'No drafts',
    message: 'New presentations and unpublished changes wait here, where only you can see them.',
  },
  archived: {
    icon: 'archive',
    title: 'Nothing is archived',
    message: 'Archived and expired presentations are kept here, off your team’s phones.',
  },
};

interface StatusChipsProps {
  filter: PresentationFilter;
  draftCount: number;
  /** Separates these chips from the tags that follow. */
  hasDivider: boolean;
  onChange: (filter: PresentationFilter) => void;
}

/** A manager's filters. They go at the start of a ChipRow. */
export function StatusChips({ filter, draftCount, hasDivider, onChange }: StatusChipsProps) {
  const { colors } = useTheme();
  const options = [
    { value: 'published', label: 'Published' },
    { value: 'drafts', label: draftCount > 0 ? `Drafts · ${draftCount}` : 'Drafts' },
    { value: 'archived', label: 'Archived' },
  ] as const;

  return (
    <>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </>
  );
}

export function EmptyFilter({ filter }: { filter: PresentationFilter }) {
  return <EmptyState {...EMPTY_STATES[filter]} />;
}

const styles = StyleSheet.create({
  divider: { width: borderWidths.hairline, marginVertical: spacing.md },
});

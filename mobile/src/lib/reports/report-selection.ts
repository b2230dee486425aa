import type { ReportFilter } from '@deckroam/domain';

import { formatRange, type RangeChoice, resolveRange } from './date-range';

/** The label is kept with the id, so that a stored report names its filter offline. */
export interface FilterOption {
  id: string;
  label: string;
}

export const FILTER_NAMES = ['presentation', 'team', 'rep', 'tag'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const FILTER_LABELS: Record<FilterName, { title: string; pluralNoun: string }> = {
  presentation: { title: 'Presentation', pluralNoun: 'presentations' },
  team: { title: 'Team', pluralNoun: 'teams' },
  rep: { title: 'Rep', pluralNoun: 'reps' },
  tag: { title: 'Tag', pluralNoun: 'tags' },
};

/** What the user chose. A preset range moves with the current day. */
export type ReportSelection = { range: RangeChoice } & Record<FilterName, FilterOption | null>;

export const DEFAULT_SELECTION: ReportSelection = {
  range: 'Last 30 days',
  presentation: null,
  team: null,
  rep: null,
  tag: null,
};

export function isDefaultSelection(selection: ReportSelection): boolean {
  return (
    selection.range === DEFAULT_SELECTION.range && FILTER_NAMES.every((name) => !selection[name])
  );
}

export function createFilter(selection: ReportSelection, today: string): ReportFilter {
  return {
    ...resolveRange(selection.range, today),
    presentationId: selection.presentation?.id ?? null,
    teamId: selection.team?.id ?? null,
    userId: selection.rep?.id ?? null,
    tag: selection.tag?.id ?? null,
  };
}

export function describeFilter(selection: ReportSelection, filter: ReportFilter): string {
  const labels = FILTER_NAMES.flatMap((name) => selection[name]?.label ?? []);
  return [formatRange(filter), ...labels].join(' · ');
}

import type { ComponentType } from 'react';

import type { ModalProps } from '@/components/ui/modal-frame';
import { usePresentations } from '@/hooks/use-catalogue';
import { useActiveUsers, useTeams } from '@/hooks/use-directory';
import type { FilterName } from '@/lib/reports/report-selection';

import { OptionSheet } from './option-sheet';
import { RangeSheet } from './range-sheet';

function PresentationSheet(modalProps: ModalProps) {
  const options = usePresentations().map(({ id, title }) => ({ id, label: title }));
  return <OptionSheet name="presentation" options={options} {...modalProps} />;
}

function TagSheet(modalProps: ModalProps) {
  const tags = new Set(usePresentations().flatMap((presentation) => presentation.tags));
  const options = [...tags].map((tag) => ({ id: tag, label: tag }));
  return <OptionSheet name="tag" options={options} {...modalProps} />;
}

function TeamSheet(modalProps: ModalProps) {
  const query = useTeams();
  const options = query.data?.map(({ id, name }) => ({ id, label: name }));
  return <OptionSheet name="team" options={options} query={query} {...modalProps} />;
}

function RepSheet(modalProps: ModalProps) {
  const query = useActiveUsers();
  const options = query.data?.map(({ id, displayName }) => ({ id, label: displayName }));
  return <OptionSheet name="rep" options={options} query={query} {...modalProps} />;
}

/** Mount one only while it shows: some read their options from the server. */
export const FILTER_SHEETS: Record<FilterName | 'range', ComponentType<ModalProps>> = {
  range: RangeSheet,
  presentation: PresentationSheet,
  tag: TagSheet,
  team: TeamSheet,
  rep: RepSheet,
};

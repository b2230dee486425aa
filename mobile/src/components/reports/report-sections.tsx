import { calculateAverageDwellMs, type Report, type ReportGroup } from '@deckroam/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MeterRow } from '@/components/ui/meter-row';
import { Row } from '@/components/ui/row';
import { formatCount, formatDuration } from '@/lib/format';
import { formatTotal, getPresentationName, getRepName } from '@/lib/reports/figures';
import type { ReportSelection } from '@/lib/reports/report-selection';

import { OutcomeRow } from './outcome-row';
import { SlideRow } from './slide-row';

export type SelectFilter = (change: Partial<ReportSelection>) => void;

interface SectionDefinition {
  title: string;
  emptyText: string;
  /** Names the count of rows before the server's limit. */
  rowCountName?: keyof Report['rowCounts'];
  renderRows: (report: Report, onSelect: SelectFilter) => ReactElement[];
}

export type SectionName = 'days' | 'slides' | 'answers' | 'presentations' | 'reps' | 'stops';

const NO_MEETINGS_TEXT = 'No meetings in these dates.';

/** Returns a function that gives a value's fraction of the largest of `values`. */
function createScale(values: number[]): (value: number) => number {
  const maximum = Math.max(...values, 1);
  return (value) => value / maximum;
}

function renderGroups(name: 'presentation' | 'rep', groups: ReportGroup[], onSelect: SelectFilter) {
  return groups.map((group) => {
    const label = name === 'rep' ? getRepName(group.name) : getPresentationName(group.name);
    return (
      <OutcomeRow
        key={group.id}
        name={label}
        totals={group}
        onPress={() => onSelect({ [name]: { id: group.id, label } })}
      />
    );
  });
}

/** The lists of a report. The tab shows the first rows of each, and a screen shows them all. */
export const REPORT_SECTIONS: Record<SectionName, SectionDefinition> = {
  days: {
    title: 'Meetings per day',
    emptyText: NO_MEETINGS_TEXT,
    renderRows({ days }) {
      const getFraction = createScale(days.map(({ sessionCount }) => sessionCount));
      return [...days]
        .reverse()
        .map(({ day, sessionCount }) => (
          <MeterRow
            key={day}
            title={format(parseISO(day), 'EEE d MMM yyyy')}
            value={formatCount(sessionCount, 'meeting')}
            fraction={getFraction(sessionCount)}
          />
        ));
    },
  },
  slides: {
    title: 'Average time per slide',
    emptyText: 'No slides were shown in these dates.',
    rowCountName: 'slides',
    renderRows({ slides }) {
      const getFraction = createScale(slides.map(calculateAverageDwellMs));
      return slides.map((slide) => (
        <SlideRow
          key={`${slide.presentationId}/${slide.slideId}`}
          slide={slide}
          value={formatDuration(calculateAverageDwellMs(slide))}
          fraction={getFraction(calculateAverageDwellMs(slide))}
        />
      ));
    },
  },
  answers: {
    title: 'Answers captured',
    emptyText: 'No answers yet. Question slides and interactive slides capture them.',
    rowCountName: 'answerKeys',
    renderRows({ answerKeys }) {
      const getFraction = createScale(answerKeys.map(({ sessionCount }) => sessionCount));
      return answerKeys.map(({ key, sessionCount }) => (
        <Row
          key={key}
          title={key}
          value={formatTotal(sessionCount)}
          isValueStrong
          progress={getFraction(sessionCount)}
          hasChevron
          onPress={() => router.push({ pathname: '/report/answer', params: { answerKey: key } })}
        />
      ));
    },
  },
  presentations: {
    title: 'Outcomes by presentation',
    emptyText: NO_MEETINGS_TEXT,
    rowCountName: 'presentations',
    renderRows: ({ presentations }, onSelect) =>
      renderGroups('presentation', presentations, onSelect),
  },
  reps: {
    title: 'Outcomes by rep',
    emptyText: NO_MEETINGS_TEXT,
    rowCountName: 'reps',
    renderRows: ({ reps }, onSelect) => renderGroups('rep', reps, onSelect),
  },
  stops: {
    title: 'Where meetings stop',
    emptyText: NO_MEETINGS_TEXT,
    renderRows({ lastSlides }) {
      const getFraction = createScale(lastSlides.map(({ stopCount }) => stopCount));
      return lastSlides.map((slide) => (
        <SlideRow
          key={`${slide.presentationId}/${slide.slideId}`}
          slide={slide}
          value={formatCount(slide.stopCount, 'meeting')}
          fraction={getFraction(slide.stopCount)}
        />
      ));
    },
  },
};

export function openSection(section: SectionName): void {
  router.push({ pathname: '/report/[section]', params: { section } });
}

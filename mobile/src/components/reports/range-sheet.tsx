import { countDays, type DayRange, REPORT_LIMITS } from '@deckroam/domain';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { useReportView } from '@/hooks/use-report';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { useWorkspace } from '@/hooks/use-workspace';
import { formatDate } from '@/lib/format';
import {
  formatIsoDay,
  RANGE_PRESETS,
  type RangeChoice,
  type RangePreset,
  resolveRange,
} from '@/lib/reports/date-range';

const PRESET_NAMES = Object.keys(RANGE_PRESETS) as RangePreset[];

const EARLIEST_DATE = parseISO('2020-01-01');

const RANGE_BOUNDS = [
  { name: 'fromDay', title: 'From' },
  { name: 'toDay', title: 'To' },
] as const;

function getRangeError(range: DayRange): string | undefined {
  const dayCount = countDays(range);
  if (dayCount < 1) return 'The first day must not be after the last.';
  if (dayCount > REPORT_LIMITS.dayCount) return `Choose up to ${REPORT_LIMITS.dayCount} days.`;
  return undefined;
}

export function RangeSheet(modalProps: ModalProps) {
  const { DatePicker } = useServices();
  const { scheme, colors } = useTheme();
  const { reports, context } = useWorkspace();
  const { selection } = useReportView();
  const [today] = useState(() => reports.getToday());
  const [range, setRange] = useState(() => resolveRange(selection.range, today));
  const [editedEnd, setEditedEnd] = useState<keyof DayRange | null>(null);
  const { timeZone } = context.profile.getState().organisation;

  function selectRange(choice: RangeChoice) {
    reports.select({ range: choice });
    modalProps.onClose();
  }

  return (
    <Sheet
      title="Dates"
      {...modalProps}
      footer={
        <Button
          label="Show these dates"
          disabledReason={getRangeError(range)}
          onPress={() => selectRange(range)}
        />
      }
    >
      <View style={styles.presets}>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === selection.range}
            onPress={() => selectRange(name)}
          />
        ))}
      </View>
      <SectionHeader title="Or choose dates" />
      <RowGroup>
        {RANGE_BOUNDS.map(({ name, title }) => (
          <Row
            key={name}
            leading={<IconTile icon="calendar" />}
            title={title}
            titleColor={name === editedEnd ? 'accent' : 'text'}
            value={formatDate(parseISO(range[name]).getTime())}
            hasChevron
            onPress={() => setEditedEnd(name === editedEnd ? null : name)}
          />
        ))}
      </RowGroup>
      {editedEnd && (
        <DatePicker
          key={editedEnd}
          value={parseISO(range[editedEnd])}
          minimumDate={EARLIEST_DATE}
          maximumDate={parseISO(today)}
          colorScheme={scheme}
          accentColor={colors.accent}
          onChange={(date) => setRange({ ...range, [editedEnd]: formatIsoDay(date) })}
          onClose={() => setEditedEnd(null)}
        />
      )}
      <AppText variant="caption" color="textMuted">
        Days follow your organisation’s time zone, {timeZone.replaceAll('_', ' ')}.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import { endOfDay } from 'date-fns/endOfDay';
import { useState } from 'react';

import { OptionPicker } from '@/components/reports/option-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { useActiveUsers, useDisplayName } from '@/hooks/use-directory';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { useUser } from '@/hooks/use-workspace';
import { formatDate } from '@/lib/format';

export interface MeetingFilter {
  userId: string | null;
  latestStartedAt: number | null;
}

interface MeetingFiltersProps {
  filter: MeetingFilter;
  onChange: (filter: MeetingFilter) => void;
}

export function MeetingFilters({ filter, onChange }: MeetingFiltersProps) {
  const { userId, latestStartedAt } = filter;
  const { DatePicker, clock } = useServices();
  const { scheme, colors } = useTheme();
  const users = useActiveUsers();
  const currentUser = useUser();
  const repName = useDisplayName(userId ?? currentUser.id) ?? 'One rep';
  const [openPicker, setOpenPicker] = useState<'rep' | 'date' | null>(null);
  // Android's open dialog resets its selection whenever `value` changes, so the time is read once.
  const [today] = useState(() => new Date(clock.getTime()));
  const closePicker = () => setOpenPicker(null);

  function chooseLastDay(day: Date | null) {
    closePicker();
    onChange({ userId, latestStartedAt: day && endOfDay(day).getTime() });
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="user"
          label={userId === null ? 'All reps' : repName}
          isSelected={userId !== null}
          onPress={() => setOpenPicker('rep')}
        />
        {latestStartedAt === null ? (
          <Chip
            icon="calendar"
            label="Any date"
            onPress={() => setOpenPicker(openPicker === 'date' ? null : 'date')}
          />
        ) : (
          <Chip
            icon="x"
            label={`Up to ${formatDate(latestStartedAt)}`}
            accessibilityLabel={`Clear the date, up to ${formatDate(latestStartedAt)}`}
            isSelected
            onPress={() => chooseLastDay(null)}
          />
        )}
      </ChipRow>
      {openPicker === 'date' && (
        <DatePicker
          value={today}
          maximumDate={today}
          colorScheme={scheme}
          accentColor={colors.accent}
          onChange={chooseLastDay}
          onClose={closePicker}
        />
      )}
      <OptionPicker
        name="rep"
        options={users.data?.map(({ id, displayName }) => ({ id, label: displayName }))}
        query={users}
        selectedId={userId ?? undefined}
        onSelect={(option) => onChange({ latestStartedAt, userId: option?.id ?? null })}
        isVisible={openPicker === 'rep'}
        onClose={closePicker}
      />
    </>
  );
}

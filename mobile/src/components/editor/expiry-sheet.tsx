import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { setLastDay } from '@/lib/editor/draft-content';
import { formatDate } from '@/lib/format';

const PRESETS = [
  { label: 'Month end', getLastDay: endOfMonth },
  { label: 'Quarter end', getLastDay: endOfQuarter },
  { label: 'Year end', getLastDay: endOfYear },
];

export function ExpirySheet({ isVisible, onClose }: ModalProps) {
  const { DatePicker, clock } = useServices();
  const { scheme, colors } = useTheme();
  const editor = useDraftEditor();
  const expiresAt = useDraftEditorState((state) => state.content.expiresAt);
  // Android's open dialog resets its selection whenever `value` changes, so the time is read once.
  const [currentTime] = useState(() => clock.getTime());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chooseLastDay = (day: Date | null) => editor.edit((content) => setLastDay(content, day));

  return (
    <Sheet
      title="Expiry date"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setIsPickerOpen(false)}
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          {expiresAt !== null && (
            <Button
              variant="secondary"
              label="Remove date"
              onPress={() => {
                chooseLastDay(null);
                onClose();
              }}
            />
          )}
        </>
      }
    >
      <AppText variant="label" color="textMuted">
        After its last day, no one can present it and it leaves your team’s phones, even offline.
      </AppText>
      <ChipRow>
        {PRESETS.map(({ label, getLastDay }) => {
          const lastDay = getLastDay(currentTime);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={expiresAt === lastDay.getTime()}
              onPress={() => {
                setIsPickerOpen(false);
                chooseLastDay(lastDay);
              }}
            />
          );
        })}
      </ChipRow>
      <RowGroup>
        <Row
          leading={<IconTile icon="calendar" />}
          title="Last day"
          value={expiresAt === null ? 'Choose' : formatDate(expiresAt)}
          hasChevron
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DatePicker
          value={new Date(Math.max(expiresAt ?? 0, currentTime))}
          minimumDate={new Date(currentTime)}
          colorScheme={scheme}
          accentColor={colors.accent}
          onChange={chooseLastDay}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

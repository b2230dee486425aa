import { useState } from 'react';

import { ErrorNotice } from '@/components/ui/error-notice';
import { IconTile } from '@/components/ui/icon-tile';
import { RadioRow } from '@/components/ui/radio-row';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useAppearance } from '@/hooks/use-appearance';

const OPTIONS = [
  { value: 'system', label: 'System', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function AppearanceRow() {
  const { appearance, setAppearance } = useAppearance();
  const [isChoosing, setIsChoosing] = useState(false);
  const saveAppearance = useAction(setAppearance);
  return (
    <>
      <Row
        leading={<IconTile icon="moon" />}
        title="Appearance"
        value={OPTIONS.find(({ value }) => value === appearance)?.label}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <Sheet title="Appearance" isVisible={isChoosing} onClose={() => setIsChoosing(false)}>
        <RowGroup>
          {OPTIONS.map(({ value, label, icon }) => (
            <RadioRow
              key={value}
              leading={<IconTile icon={icon} />}
              title={label}
              isChecked={value === appearance}
              onChange={() => saveAppearance.run(value)}
            />
          ))}
        </RowGroup>
        <ErrorNotice errorCode={saveAppearance.errorCode} />
      </Sheet>
    </>
  );
}

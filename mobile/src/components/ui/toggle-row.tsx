import type { ReactNode } from 'react';

import { useServices } from '@/hooks/use-services';

import { AppPressable } from './app-pressable';
import { getRowLabel, RowContent, type RowContentProps } from './row-content';

export interface ToggleRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Give the reason in `subtitle`. */
  isDisabled?: boolean;
}

/** The behaviour that switch, checkbox and radio rows share: the whole row is the control. */
export function ToggleRow({
  role,
  indicator,
  isChecked,
  onChange,
  isDisabled,
  ...contentProps
}: ToggleRowProps & { role: 'switch' | 'checkbox' | 'radio'; indicator: ReactNode }) {
  const { haptics } = useServices();
  return (
    <AppPressable
      role={role}
      label={getRowLabel(contentProps.title, contentProps.subtitle)}
      aria-checked={isChecked}
      disabled={isDisabled}
      feedback="highlight"
      onPress={() => {
        haptics.play('selection');
        onChange(!isChecked);
      }}
    >
      <RowContent titleColor={isDisabled ? 'textMuted' : 'text'} {...contentProps}>
        {indicator}
      </RowContent>
    </AppPressable>
  );
}

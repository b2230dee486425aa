import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getCornerStyle, spacing } from '@/constants/theme';

import { type Action, AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { ModalFrame, type ModalProps } from './modal-frame';

export interface SheetAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
  /** Disables the action, and is shown under its label. */
  disabledReason?: string;
}

interface ActionSheetProps extends Omit<ModalProps, 'onClosed'> {
  /** Names the sheet for screen readers. */
  label: string;
  actions: readonly SheetAction[];
}

function ActionRow({ label, icon, isDestructive, disabledReason, onPress }: SheetAction) {
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = disabledReason ? 'textMuted' : enabledColor;
  return (
    <AppPressable
      role="button"
      label={label}
      accessibilityHint={disabledReason}
      disabled={Boolean(disabledReason)}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {label}
        </AppText>
        {disabledReason ? (
          <AppText variant="caption" color="textMuted">
            {disabledReason}
          </AppText>
        ) : null}
      </View>
    </AppPressable>
  );
}

/** Runs the chosen action after closing, because iOS cannot present two modals at once. */
export function ActionSheet({ label, actions, isVisible, onClose }: ActionSheetProps) {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <ModalFrame
      kind="sheet"
      label={label}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={runChosenAction}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => chooseAction(action)} />
        ))}
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.sm },
  row: {
    ...getCornerStyle('card'),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

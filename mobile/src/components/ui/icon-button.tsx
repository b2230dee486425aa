import { StyleSheet } from 'react-native';

import { type ColorToken, getCornerStyle, sizes } from '@/constants/theme';

import { type Action, AppPressable } from './app-pressable';
import { Icon, type IconName } from './icon';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorToken;
  isDisabled?: boolean;
}

/** A bare icon with a full touch target, for rows, fields and toolbars. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  isDisabled,
}: IconButtonProps) {
  return (
    <AppPressable
      role="button"
      label={label}
      feedback="highlight"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...getCornerStyle('card'),
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});

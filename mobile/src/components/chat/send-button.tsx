import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { Icon } from '@/components/ui/icon';
import { getCornerStyle, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function SendButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <AppPressable
      role="button"
      label="Send"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: isDisabled ? colors.surface : colors.accent }]}
    >
      <Icon name="arrow-up" size={22} color={isDisabled ? 'textMuted' : 'onAccent'} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...getCornerStyle('card'),
    borderBottomRightRadius: radii.leaf,
    width: sizes.floatingControl,
    height: sizes.floatingControl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

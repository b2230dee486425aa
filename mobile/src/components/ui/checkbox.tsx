import { StyleSheet, View } from 'react-native';

import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

/** The indicator alone. The control around it has the role, label and state. */
export function Checkbox({ isChecked, isDisabled }: { isChecked: boolean; isDisabled?: boolean }) {
  const { colors } = useTheme();
  const color = isChecked && !isDisabled ? colors.accent : colors.textMuted;
  return (
    <View style={[styles.box, { borderColor: color }, isChecked && { backgroundColor: color }]}>
      {isChecked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...getCornerStyle('chip'),
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.hairline,
  },
});

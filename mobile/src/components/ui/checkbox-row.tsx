import { StyleSheet, View } from 'react-native';

import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { ToggleRow, type ToggleRowProps } from './toggle-row';

export function CheckboxRow(props: ToggleRowProps) {
  const { isChecked, isDisabled } = props;
  const { colors } = useTheme();
  const color = isChecked && !isDisabled ? colors.accent : colors.textMuted;

  const indicator = (
    <View style={[styles.box, { borderColor: color }, isChecked && { backgroundColor: color }]}>
      {isChecked && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
  return <ToggleRow role="checkbox" indicator={indicator} {...props} />;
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

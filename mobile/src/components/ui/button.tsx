import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorToken, getCornerStyle, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { type Action, AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANTS: Record<ButtonVariant, { fill?: ColorToken; color: ColorToken; minHeight: number }> =
  {
    primary: { fill: 'accent', color: 'onAccent', minHeight: sizes.floatingControl },
    danger: { fill: 'danger', color: 'onAccent', minHeight: sizes.floatingControl },
    secondary: { fill: 'surface', color: 'text', minHeight: sizes.field },
    plain: { color: 'accent', minHeight: sizes.touchTarget },
  };

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { fill, color: enabledColor, minHeight } = VARIANTS[variant];
  const color = isUnavailable ? 'textMuted' : enabledColor;

  return (
    <View style={[styles.container, style]}>
      <AppPressable
        role="button"
        label={accessibilityLabel}
        accessibilityHint={disabledReason}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          { minHeight },
          fill && [styles.filled, { backgroundColor: colors[isUnavailable ? 'surface' : fill] }],
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <AppText variant={fill ? 'heading' : 'labelStrong'} color={color} isCentered>
          {label}
        </AppText>
      </AppPressable>
      {disabledReason ? (
        <AppText variant="caption" color="textMuted" isCentered>
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
  filled: { ...getCornerStyle('card'), paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});

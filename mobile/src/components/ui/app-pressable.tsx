import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A labelled command, as buttons, notices and empty states take it. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface AppPressableProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
  role: Role;
  label: string;
  /** `highlight` suits controls with no fill of their own, such as rows. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  role,
  label,
  feedback = 'dim',
  style,
  ...pressableProps
}: AppPressableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'dim'
      ? { opacity: motion.pressedOpacity }
      : { backgroundColor: colors.neutralTint };

  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

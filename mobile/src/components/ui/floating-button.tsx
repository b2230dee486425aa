import { StyleSheet } from 'react-native';

import { getCornerStyle, radii, sizes } from '@/constants/theme';

import { type Action, AppPressable } from './app-pressable';
import { FrostedPanel } from './frosted-panel';
import { Icon } from './icon';

const LEADING_CORNERS = { ...getCornerStyle('card'), borderTopLeftRadius: radii.leaf };
const TRAILING_CORNERS = { ...getCornerStyle('card'), borderBottomRightRadius: radii.leaf };

const KINDS = {
  back: { icon: 'chevron-left', color: 'text', cornerStyle: LEADING_CORNERS },
  more: { icon: 'more-horizontal', color: 'text', cornerStyle: TRAILING_CORNERS },
  create: { icon: 'plus', color: 'accent', cornerStyle: TRAILING_CORNERS },
} as const;

export function FloatingButton({ kind, label, onPress }: Action & { kind: keyof typeof KINDS }) {
  const { icon, color, cornerStyle } = KINDS[kind];
  return (
    <FrostedPanel cornerStyle={cornerStyle}>
      <AppPressable
        role="button"
        label={label}
        feedback="highlight"
        onPress={() => onPress()}
        style={[styles.button, cornerStyle]}
      >
        <Icon name={icon} size={24} color={color} />
      </AppPressable>
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.floatingControl,
    height: sizes.floatingControl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface StatusLabelProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small icon and text in one tone, with no background. */
export function StatusLabel({ label, tone = 'neutral', icon }: StatusLabelProps) {
  const { color } = tones[tone];
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

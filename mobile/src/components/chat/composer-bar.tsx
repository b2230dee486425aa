import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { FloatingButton } from '@/components/ui/floating-button';
import { spacing } from '@/constants/theme';

/** The bottom row of a thread: Back, `children` and `trailing`. */
export function ComposerBar({ children, trailing }: { children: ReactNode; trailing?: ReactNode }) {
  return (
    <View style={styles.bar}>
      <FloatingButton kind="back" label="Back" onPress={navigateBack} />
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  content: { flex: 1 },
});

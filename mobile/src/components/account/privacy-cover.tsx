import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/brand-mark';
import { useTheme } from '@/hooks/use-theme';

/** What the app switcher shows in place of the user's content. */
export function PrivacyCover() {
  const { colors } = useTheme();
  return (
    <View style={[styles.cover, { backgroundColor: colors.background }]}>
      <BrandMark />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BrandMark } from '@/components/ui/brand-mark';
import { spacing } from '@/constants/theme';

const TOP_MARGIN_FRACTION = 0.11;

/** The brand mark, heading and explanation that open each sign-in step. */
export function AccountIntro({ title, children }: { title: string; children: ReactNode }) {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.intro, { marginTop: height * TOP_MARGIN_FRACTION }]}>
      <BrandMark />
      <AppText role="heading" variant="display" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.lg },
  title: { marginTop: spacing.lg },
});

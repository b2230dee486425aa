import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

interface DocumentHeadingProps {
  title: string;
  details: (string | null)[];
  trailing?: ReactNode;
}

export function DocumentHeading({ title, details, trailing }: DocumentHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs },
});

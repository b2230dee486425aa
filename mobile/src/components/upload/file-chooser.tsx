import { LIMITS } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatFileSize } from '@/lib/format';

const LABEL = 'Add PDF, PowerPoint or HTML5 files';
const HINT = `PDF, PPT, PPTX, PPSX, or a ZIP with index.html\nEach up to ${formatFileSize(LIMITS.fileSizeBytes)} and ${LIMITS.pageCount} pages`;

export function FileChooser({ onChoose }: { onChoose: () => void }) {
  const { colors } = useTheme();
  return (
    <AppPressable
      role="button"
      label={LABEL}
      accessibilityHint={HINT}
      onPress={() => onChoose()}
      style={[styles.target, { backgroundColor: colors.accentTint, borderColor: colors.accent }]}
    >
      <Icon name="file-plus" size={40} color="accent" />
      <AppText variant="heading" color="accent" isCentered style={styles.title}>
        {LABEL}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {HINT}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    ...getCornerStyle('card'),
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    flexGrow: 1,
    minHeight: 200,
    maxHeight: 560,
    padding: spacing.md,
    borderWidth: borderWidths.hairline,
    borderStyle: 'dashed',
  },
  title: { marginTop: spacing.md },
});

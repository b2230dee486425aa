import { getUserMessage, LIMITS } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatBytes } from '@/lib/format';
import { getFileErrorCode } from '@/lib/library/picked-file';
import type { PickedFile } from '@/services/device';

const FILE_HINT = `Up to ${formatBytes(LIMITS.fileSizeBytes)} and ${LIMITS.pageCount} pages`;

interface FileChooserProps {
  file: PickedFile | undefined;
  onChoose: () => void;
}

export function FileChooser({ file, onChoose }: FileChooserProps) {
  const { colors } = useTheme();
  if (!file) {
    return (
      <AppPressable
        role="button"
        label="Choose a PDF"
        accessibilityHint={FILE_HINT}
        onPress={() => onChoose()}
        style={[styles.target, { backgroundColor: colors.accentTint, borderColor: colors.accent }]}
      >
        <Icon name="file-plus" size={32} color="accent" />
        <AppText variant="heading" color="accent" isCentered style={styles.targetTitle}>
          Choose a PDF
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {FILE_HINT}
        </AppText>
      </AppPressable>
    );
  }

  const errorCode = getFileErrorCode(file);
  return (
    <View style={styles.field}>
      <RowGroup>
        <Row
          title={file.name}
          subtitle={formatBytes(file.sizeBytes)}
          leading={<IconTile icon="file-text" tone={errorCode ? 'danger' : 'accent'} />}
          trailing={
            <Button
              variant="plain"
              label="Change"
              accessibilityLabel="Change file"
              onPress={onChoose}
            />
          }
        />
      </RowGroup>
      {errorCode && <FieldError message={getUserMessage(errorCode)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  target: {
    ...getCornerStyle('card'),
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 200,
    padding: spacing.lg,
    borderWidth: borderWidths.hairline,
    borderStyle: 'dashed',
  },
  targetTitle: { marginTop: spacing.md },
});

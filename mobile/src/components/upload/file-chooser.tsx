import { getUserMessage, LIMITS } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatBytes } from '@/lib/format';
import { getFileErrorCode } from '@/lib/library/picked-file';
import type { PickedFile } from '@/services/device';

import { UploadStatusPanel } from './upload-status-panel';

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
        <Icon name="file-plus" size={40} color="accent" />
        <AppText variant="title" color="accent" isCentered style={styles.targetTitle}>
          Choose a PDF
        </AppText>
        <AppText variant="label" color="textMuted" isCentered>
          {FILE_HINT}
        </AppText>
      </AppPressable>
    );
  }

  const errorCode = getFileErrorCode(file);
  if (errorCode) {
    return (
      <UploadStatusPanel
        heading={`“${file.name}” can’t be uploaded`}
        detail={getUserMessage(errorCode)}
        tone="danger"
        icon="alert-triangle"
      />
    );
  }

  return (
    <RowGroup>
      <Row
        title={file.name}
        subtitle={formatBytes(file.sizeBytes)}
        leading={<IconTile icon="file-text" />}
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
    padding: spacing.lg,
    borderWidth: borderWidths.hairline,
    borderStyle: 'dashed',
  },
  targetTitle: { marginTop: spacing.md },
});

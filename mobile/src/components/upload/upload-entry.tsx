import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FolderSheet } from '@/components/library/folder-sheet';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { borderWidths, getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatFileSize } from '@/lib/format';
import type { UploadFormValues } from '@/lib/library/upload-form-values';
import type { PickedFile } from '@/services/device';

interface EntryFieldProps {
  control: Control<UploadFormValues>;
  index: number;
  file: PickedFile;
}

function EntryFolder({ control, index, file }: EntryFieldProps) {
  const [sharedFolder, entries] = useWatch({ control, name: ['folder', 'entries'] });
  const { field } = useController({ control, name: `entries.${index}.folder` });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const folder = field.value ?? sharedFolder.trim();
  const label = folder || 'No folder';

  return (
    <View style={styles.folder}>
      <Chip
        label={label}
        icon="folder"
        accessibilityLabel={`Folder for ${file.name}: ${label}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <FolderSheet
        title="Folder for this file"
        confirmLabel="Done"
        folder={folder}
        extraFolderNames={entries.map((entry) => entry.folder ?? sharedFolder.trim())}
        onSave={field.onChange}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

interface UploadEntryProps extends EntryFieldProps {
  canChooseFolder: boolean;
  isDisabled: boolean;
  onRemove: () => void;
}

/** One chosen file, with its title. */
export function UploadEntry({ canChooseFolder, isDisabled, onRemove, ...props }: UploadEntryProps) {
  const { control, index, file } = props;
  const { colors } = useTheme();
  const ownFolder = useWatch({ control, name: `entries.${index}.folder` });
  return (
    <View style={[styles.entry, { borderColor: colors.surfaceStrong }]}>
      <View style={styles.file}>
        <IconTile icon="file-text" />
        <View style={styles.fileText}>
          <AppText variant="labelStrong" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatFileSize(file.sizeBytes)}
          </AppText>
        </View>
        <IconButton
          icon="x"
          label={`Remove ${file.name}`}
          isDisabled={isDisabled}
          onPress={onRemove}
        />
      </View>
      <FormTextField
        control={control}
        name={`entries.${index}.title`}
        label="Title"
        enterKeyHint="done"
      />
      {(canChooseFolder || ownFolder !== null) && <EntryFolder {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    ...getCornerStyle('card'),
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: borderWidths.hairline,
  },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.xs },
  fileText: { flex: 1 },
  folder: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -spacing.xs },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';

interface FolderFieldProps {
  label?: string;
  folderNames: string[];
  /** The empty string selects no folder. */
  value: string;
  error: string | undefined;
  onChange: (folderName: string) => void;
}

export function FolderField({ label, folderNames, value, error, onChange }: FolderFieldProps) {
  const [isNew, setIsNew] = useState(value !== '' && !folderNames.includes(value));

  function selectFolder(folderName: string) {
    setIsNew(false);
    onChange(folderName);
  }

  function startNewFolder() {
    if (!isNew) onChange('');
    setIsNew(true);
  }

  return (
    <View>
      {label ? (
        <AppText variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      ) : null}
      <View style={styles.chips}>
        {['', ...folderNames].map((name) => (
          <View key={name} style={styles.chip}>
            <Chip
              label={name || 'No folder'}
              icon={name ? 'folder' : undefined}
              isSelected={!isNew && name === value}
              onPress={() => selectFolder(name)}
            />
          </View>
        ))}
        <Chip label="New folder" icon="plus" isSelected={isNew} onPress={startNewFolder} />
      </View>
      {isNew && (
        <TextField
          label="Folder name"
          placeholder="Brochures"
          value={value}
          error={error}
          onChangeText={onChange}
          autoFocus
          enterKeyHint="done"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: spacing.sm,
  },
  chip: { maxWidth: '100%' },
});

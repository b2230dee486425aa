import { StyleSheet, View } from 'react-native';

import { getCornerStyle, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppTextInput } from './app-text-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={18} color="textMuted" />
      <AppTextInput
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...getCornerStyle('card'),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, padding: spacing.sm },
});

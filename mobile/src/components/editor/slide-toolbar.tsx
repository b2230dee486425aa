import { StyleSheet, View } from 'react-native';

import { type Action, AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { getCornerStyle, sizes, spacing } from '@/constants/theme';

interface ToolProps extends Action {
  /** The short visible text. `label` is for screen readers. */
  caption: string;
  icon: IconName;
  color?: 'accent' | 'danger';
  isDisabled?: boolean;
}

function Tool({ label, caption, icon, color = 'accent', isDisabled, onPress }: ToolProps) {
  return (
    <AppPressable
      role="button"
      label={label}
      feedback="highlight"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tool, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="badge" color={color}>
        {caption}
      </AppText>
    </AppPressable>
  );
}

interface SlideToolbarProps {
  index: number;
  slideCount: number;
  onEdit: () => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function SlideToolbar({ index, slideCount, onEdit, onMove, onRemove }: SlideToolbarProps) {
  const lastIndex = slideCount - 1;
  const moves = [
    { label: 'Move to first', caption: 'First', icon: 'chevrons-up', targetIndex: 0 },
    { label: 'Move up', caption: 'Up', icon: 'arrow-up', targetIndex: Math.max(index - 1, 0) },
    {
      label: 'Move down',
      caption: 'Down',
      icon: 'arrow-down',
      targetIndex: Math.min(index + 1, lastIndex),
    },
    { label: 'Move to last', caption: 'Last', icon: 'chevrons-down', targetIndex: lastIndex },
  ] as const;

  return (
    <View style={styles.toolbar}>
      <Tool label="Edit title and notes" caption="Edit" icon="edit-2" onPress={onEdit} />
      {moves.map(({ targetIndex, ...tool }) => (
        <Tool
          key={tool.label}
          {...tool}
          isDisabled={targetIndex === index}
          onPress={() => onMove(targetIndex)}
        />
      ))}
      <Tool
        label="Remove slide"
        caption="Remove"
        icon="trash-2"
        color="danger"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, paddingTop: 0 },
  tool: {
    ...getCornerStyle('tile'),
    flexGrow: 1,
    minWidth: sizes.floatingControl,
    minHeight: sizes.floatingControl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  disabled: { opacity: 0.35 },
});

import type { TextBox } from '@deckroam/domain';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { borderWidths, getCornerStyle, sizes, spacing, textBoxColors } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { moveTextBox, resizeTextBox, stepFontSize } from '@/lib/editor/text-boxes';

/** A fraction of the page. */
const STEP = 0.02;

const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

interface Adjustment {
  label: string;
  icon: IconName;
  apply: (box: TextBox) => TextBox;
}

const formatPercentage = (fraction: number) => `${Math.round(fraction * 100)}%`;

/** Everything that dragging does is also here, for screen readers and for precision. */
const ADJUSTMENT_ROWS: {
  title: string;
  describe: (box: TextBox) => string;
  adjustments: Adjustment[];
}[] = [
  {
    title: 'Text size',
    // In points of a 960-point page, which is PowerPoint's default.
    describe: ({ fontSize }) => `${Math.round(fontSize * 960)} pt`,
    adjustments: [
      { label: 'Smaller text', icon: 'minus', apply: (box) => stepFontSize(box, -1) },
      { label: 'Larger text', icon: 'plus', apply: (box) => stepFontSize(box, 1) },
    ],
  },
  {
    title: 'Position',
    describe: ({ x, y }) => `${formatPercentage(x)} across, ${formatPercentage(y)} down`,
    adjustments: [
      { label: 'Move text left', icon: 'arrow-left', apply: (box) => moveTextBox(box, -STEP, 0) },
      { label: 'Move text right', icon: 'arrow-right', apply: (box) => moveTextBox(box, STEP, 0) },
      { label: 'Move text up', icon: 'arrow-up', apply: (box) => moveTextBox(box, 0, -STEP) },
      { label: 'Move text down', icon: 'arrow-down', apply: (box) => moveTextBox(box, 0, STEP) },
    ],
  },
  {
    title: 'Box size',
    describe: (box) => `${formatPercentage(box.width)} wide, ${formatPercentage(box.height)} tall`,
    adjustments: [
      { label: 'Narrower', icon: 'chevron-left', apply: (box) => resizeTextBox(box, -STEP, 0) },
      { label: 'Wider', icon: 'chevron-right', apply: (box) => resizeTextBox(box, STEP, 0) },
      { label: 'Shorter', icon: 'chevron-up', apply: (box) => resizeTextBox(box, 0, -STEP) },
      { label: 'Taller', icon: 'chevron-down', apply: (box) => resizeTextBox(box, 0, STEP) },
    ],
  },
];

interface TextBoxControlsProps {
  box: TextBox;
  onChange: (box: TextBox) => void;
}

function TextColorSwatches({ box, onChange }: TextBoxControlsProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {Object.entries(textBoxColors).map(([name, color]) => (
        <AppPressable
          key={name}
          role="radio"
          label={name}
          aria-checked={color === box.color}
          onPress={() => onChange({ ...box, color })}
          style={[
            styles.ring,
            { borderColor: color === box.color ? colors.accent : colors.backgroundClear },
          ]}
        >
          <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.border }]} />
        </AppPressable>
      ))}
    </View>
  );
}

export function TextBoxControls({ box, onChange }: TextBoxControlsProps) {
  return (
    <>
      <TextColorSwatches box={box} onChange={onChange} />
      <SegmentedControl
        label="Alignment"
        options={ALIGNMENTS}
        value={box.alignment}
        onChange={(alignment) => onChange({ ...box, alignment })}
      />
      <RowGroup>
        {ADJUSTMENT_ROWS.map(({ title, describe, adjustments }) => (
          <View key={title} style={styles.row}>
            <View accessible>
              <AppText>{title}</AppText>
              <AppText variant="caption" color="textMuted" isTabular>
                {describe(box)}
              </AppText>
            </View>
            <View style={styles.buttons}>
              {adjustments.map(({ apply, ...button }) => (
                <IconButton
                  key={button.label}
                  {...button}
                  color="accent"
                  onPress={() => {
                    const nextBox = apply(box);
                    onChange(nextBox);
                    AccessibilityInfo.announceForAccessibility(describe(nextBox));
                  }}
                />
              ))}
            </View>
          </View>
        ))}
        <SwitchRow
          title="Bold"
          isChecked={box.isBold}
          onChange={(isBold) => onChange({ ...box, isBold })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: sizes.maxFloatingWidth,
  },
  ring: {
    ...getCornerStyle('card'),
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: borderWidths.focus,
  },
  swatch: { ...getCornerStyle('tile'), flex: 1, borderWidth: borderWidths.hairline },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  buttons: { flexDirection: 'row' },
});

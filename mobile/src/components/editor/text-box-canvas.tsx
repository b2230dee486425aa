import { type Page, type TextBox } from '@deckroam/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getBoxFrame, TextBoxText } from '@/components/slides/text-box-layer';
import { borderWidths, getCornerStyle, shadows, sizes, spacing } from '@/constants/theme';
import { useDraftPersonalFields } from '@/hooks/use-draft-editor';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useMediaUri } from '@/hooks/use-media';
import { useTheme } from '@/hooks/use-theme';
import type { VersionReference } from '@/lib/content/content-item';
import { formatTemplate, moveTextBox, resizeTextBox } from '@/lib/editor/text-boxes';
import { fitSize, type Size } from '@/lib/slides/geometry';

const MAXIMUM_HEIGHT = 360;

interface TextBoxCanvasProps {
  page: Page;
  content: VersionReference | null;
  boxes: TextBox[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onChange: (index: number, box: TextBox) => void;
}

/** The page with its draggable boxes. Screen readers use the controls under it instead. */
export function TextBoxCanvas({
  page,
  content,
  boxes,
  selectedIndex,
  onSelect,
  onChange,
}: TextBoxCanvasProps) {
  const { colors } = useTheme();
  const imageUri = useMediaUri(content, page.image);
  const thumbnailUri = useMediaUri(content, page.thumbnail);
  const pageSize = fitSize(page, {
    width: useLayoutMetrics().contentWidth,
    height: MAXIMUM_HEIGHT,
  });

  return (
    <View aria-hidden style={[styles.canvas, pageSize]}>
      <Image
        source={imageUri ?? thumbnailUri}
        cachePolicy="memory"
        accessibilityLabel=""
        style={[styles.page, { backgroundColor: colors.surfaceStrong, borderColor: colors.border }]}
      />
      {boxes.map((box, index) => (
        <DraggableBox
          key={index}
          box={box}
          pageSize={pageSize}
          isSelected={index === selectedIndex}
          onSelect={() => onSelect(index)}
          onChange={(nextBox) => onChange(index, nextBox)}
        />
      ))}
    </View>
  );
}

interface DraggableBoxProps {
  box: TextBox;
  pageSize: Size;
  isSelected: boolean;
  onSelect: () => void;
  onChange: (box: TextBox) => void;
}

function DraggableBox({ box, pageSize, isSelected, onSelect, onChange }: DraggableBoxProps) {
  const { colors } = useTheme();
  const fields = useDraftPersonalFields();
  // The draft changes once, when the drag ends.
  const [draggedBox, setDraggedBox] = useState<TextBox | null>(null);
  const shownBox = draggedBox ?? box;
  const frame = getBoxFrame(shownBox, pageSize);
  const handlePosition = {
    left: frame.left + frame.width - sizes.touchTarget / 2,
    top: frame.top + frame.height - sizes.touchTarget / 2,
  };

  function createDrag(changeBox: typeof moveTextBox) {
    const applyDrag = (drag: { translationX: number; translationY: number }) =>
      changeBox(box, drag.translationX / pageSize.width, drag.translationY / pageSize.height);
    return (
      Gesture.Pan()
        .runOnJS(true)
        // Starts before the screen's scroll view can.
        .minDistance(1)
        .onBegin(onSelect)
        .onUpdate((drag) => setDraggedBox(applyDrag(drag)))
        .onEnd((drag, isSuccess) => isSuccess && onChange(applyDrag(drag)))
        .onFinalize(() => setDraggedBox(null))
    );
  }

  return (
    <>
      <GestureDetector gesture={createDrag(moveTextBox)}>
        <View testID="text-box" collapsable={false} hitSlop={spacing.sm} style={frame}>
          <View
            style={[
              styles.outline,
              { borderColor: colors.switchThumb, outlineColor: colors.accent },
              isSelected ? styles.selectedOutline : styles.idleOutline,
            ]}
          />
          <TextBoxText
            box={shownBox}
            text={formatTemplate(box.template, fields)}
            pageSize={pageSize}
          />
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={createDrag(resizeTextBox)}>
          <View collapsable={false} style={[styles.handle, handlePosition]}>
            <View
              style={[
                styles.knob,
                { backgroundColor: colors.switchThumb, borderColor: colors.accent },
              ]}
            />
          </View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', userSelect: 'none' },
  page: {
    ...getCornerStyle('chip'),
    flex: 1,
    borderWidth: borderWidths.hairline,
    pointerEvents: 'none',
  },
  // Two colours, so that it shows on any page.
  outline: {
    position: 'absolute',
    inset: -spacing.xxs,
    borderWidth: borderWidths.hairline,
    outlineWidth: borderWidths.hairline,
  },
  selectedOutline: { outlineStyle: 'solid' },
  idleOutline: { outlineStyle: 'dashed', borderStyle: 'dashed', opacity: 0.6 },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    ...getCornerStyle('chip'),
    width: spacing.lg,
    height: spacing.lg,
    borderWidth: borderWidths.focus,
    boxShadow: shadows.thumb,
  },
});
